import type { MediaSize } from '@/lib/media';

/** In `cache`: images that were shown or uploaded. */
export const CACHED_MEDIA_DIRECTORY = 'media';

/** In `documents`: images that must be available offline. */
export const PINNED_MEDIA_DIRECTORY = 'pinned-media';

export function getMediaFileName(key: string): string {
  return `${key}.jpg`;
}

/** In `documents`. Like a draft, the file stays through a sign-out. */
export function getUploadPath(key: string): string {
  return `uploads/${getMediaFileName(key)}`;
}

export function getCachedMediaPath(departmentId: string, key: string, size: MediaSize): string {
  return `${CACHED_MEDIA_DIRECTORY}/${departmentId}/${size}/${getMediaFileName(key)}`;
}
