import { ApiError, NetworkError } from './errors';

export const MAX_PHOTO_COUNT = 20;
export const MAX_PHOTO_EDGE_PX = 1600;

export type MediaSize = 'full' | 'thumbnail';

export type UploadFailure =
  | 'missingFile'
  | 'invalidImage'
  | 'imageTooLarge'
  | 'storageFull'
  | 'quotaExceeded'
  | 'serverError';

export class MissingFileError extends Error {}

/** Returns undefined for an error that says nothing about the photo, such as being offline. */
export function classifyUploadError(error: unknown): UploadFailure | undefined {
  if (error instanceof MissingFileError) return 'missingFile';
  if (error instanceof NetworkError) return undefined;
  if (!(error instanceof ApiError)) return 'serverError';
  if ([401, 408, 429, 503].includes(error.status)) return undefined;

  switch (error.fieldErrors[0]?.code ?? error.code) {
    case 'invalid_image':
      return 'invalidImage';
    case 'image_too_large':
    case 'payload_too_large':
      return 'imageTooLarge';
    case 'storage_full':
      return 'storageFull';
    case 'media_quota_exceeded':
      return 'quotaExceeded';
    default:
      return 'serverError';
  }
}

/** Returns whether the file itself is at fault, so that no retry can succeed. */
export function isPermanentFailure(failure: UploadFailure | undefined): boolean {
  return failure === 'missingFile' || failure === 'invalidImage' || failure === 'imageTooLarge';
}
