import { t } from '@/translations';

import type { Coordinates } from './coordinates';
import { MINUTE_MS, SECOND_MS } from './instants';

export const PING_INTERVAL_MS = 15 * SECOND_MS;
export const MAX_SHARING_DURATION_MS = 60 * MINUTE_MS;

const PING_DISTANCE_M = 50;
const EARTH_RADIUS_M = 6_371_000;
const METERS_PER_MILE = 1609.344;
const METERS_PER_FOOT = 0.3048;

export interface Position extends Coordinates {
  accuracyM: number;
  heading: number | null;
  /** Milliseconds since the epoch, on the phone's clock. */
  measuredAt: number;
}

export interface PingAttempt {
  position: Position;
  startedAt: number;
  status: 'sending' | 'acknowledged' | 'failed';
}

/** Returns the great-circle distance, by the haversine formula. */
export function getDistanceM(from: Coordinates, to: Coordinates): number {
  const toRadians = (degrees: number) => (degrees * Math.PI) / 180;
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export function formatDistance(distanceM: number): string {
  const miles = distanceM / METERS_PER_MILE;
  return miles < 0.1
    ? t('location.feet', { distance: Math.round(distanceM / METERS_PER_FOOT / 10) * 10 })
    : t('location.miles', { distance: miles.toFixed(miles < 10 ? 1 : 0) });
}

/** Applies "every 15 s or 50 m, whichever comes first", which neither platform can be set to do. */
export function isPingDue(previous: PingAttempt | undefined, position: Position, now: number) {
  if (!previous) return true;
  if (previous.status === 'sending') return false;
  if (previous.status === 'acknowledged' && previous.position === position) return false;
  return (
    now - previous.startedAt >= PING_INTERVAL_MS ||
    getDistanceM(previous.position, position) >= PING_DISTANCE_M
  );
}
