import type { LocationAccess, LocationAdapter, LocationTask } from '@/adapters/location';
import type { Position } from '@/lib/location';

const UPDATE_INTERVAL_MS = 1000;
const ACCESS_BY_PERMISSION: Record<PermissionState, LocationAccess> = {
  granted: 'granted',
  denied: 'denied',
  prompt: 'undetermined',
};

let task: LocationTask | undefined;
let stopWatching: (() => void) | undefined;

function toPosition({ coords }: GeolocationPosition): Position {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    heading: null,
    measuredAt: Date.now(),
  };
}

function readPosition() {
  return new Promise<GeolocationPosition>((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(resolve, reject, {
      maximumAge: 60_000,
      timeout: 10_000,
    }),
  );
}

async function getAccess() {
  return ACCESS_BY_PERMISSION[(await navigator.permissions.query({ name: 'geolocation' })).state];
}

export const browserLocation: LocationAdapter = {
  defineTask(definedTask) {
    task = definedTask;
  },

  getAccess,

  async requestAccess() {
    // A browser prompts on the first read, and reports the answer through `getAccess`.
    if ((await getAccess()) === 'undetermined') await readPosition().catch(() => {});
    return getAccess();
  },

  async startUpdates() {
    stopWatching?.();
    let latest: GeolocationPosition | undefined;
    const emitPosition = () => void (latest && task?.(toPosition(latest)));
    const watchId = navigator.geolocation.watchPosition(
      (position) => {
        latest = position;
        emitPosition();
      },
      () => void task?.(null),
    );
    // A browser reports only changes, where a phone also reports while it is stationary.
    const timer = setInterval(emitPosition, UPDATE_INTERVAL_MS);
    stopWatching = () => {
      navigator.geolocation.clearWatch(watchId);
      clearInterval(timer);
    };
  },

  stopUpdates: async () => stopWatching?.(),
  getCurrentPosition: async () => toPosition(await readPosition()),
  openSettings: async () =>
    window.alert(
      "On a phone this opens Settings. Here, allow location in the browser's site settings.",
    ),
};
