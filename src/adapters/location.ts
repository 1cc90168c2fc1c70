import type { Position } from '@/lib/location';

export type LocationAccess = 'granted' | 'undetermined' | 'denied' | 'servicesDisabled';

/** `position` is null when the system reports an error in place of an update. */
export type LocationTask = (position: Position | null) => Promise<void>;

/** Needs the foreground ("while using") permission only. */
export interface LocationAdapter {
  /** Sets the receiver of updates. The system can start the process only to run it. */
  defineTask: (task: LocationTask) => void;
  getAccess: () => Promise<LocationAccess>;
  /** Shows the permission prompt, if the system still allows one. */
  requestAccess: () => Promise<LocationAccess>;
  /** Updates continue in the background, under the system's indicator. Android rejects a start there. */
  startUpdates: () => Promise<void>;
  /** Also stops updates that an earlier process started. */
  stopUpdates: () => Promise<void>;
  getCurrentPosition: () => Promise<Position>;
  /** Opens the system settings that can grant access. */
  openSettings: () => Promise<void>;
}
