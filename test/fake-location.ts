import type { LocationAccess, LocationAdapter, LocationTask } from '@/adapters/location';
import type { Position } from '@/lib/location';

function buildPosition(overrides: Partial<Position> = {}): Position {
  return {
    lat: 44.53,
    lng: -89.58,
    accuracyM: 10,
    heading: null,
    measuredAt: Date.now(),
    ...overrides,
  };
}

/** The system's location service. Like a registered task, its subscription outlives the process. */
export class FakeLocation implements LocationAdapter {
  access: LocationAccess = 'granted';
  isSubscribed = false;
  private task?: LocationTask;

  defineTask = (task: LocationTask) => void (this.task = task);
  getAccess = async () => this.access;
  requestAccess = jest.fn(async () => this.access);
  startUpdates = jest.fn(async () => void (this.isSubscribed = true));
  stopUpdates = async () => void (this.isSubscribed = false);
  getCurrentPosition = async () => buildPosition();
  openSettings = jest.fn(async () => {});

  /** Delivers an update, if the app is subscribed. */
  async emitPosition(overrides: Partial<Position> = {}) {
    if (this.isSubscribed) await this.task?.(buildPosition(overrides));
  }
}
