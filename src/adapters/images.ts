export type ImageSource = 'camera' | 'library';

export class CameraPermissionError extends Error {}

export interface ImagesAdapter {
  /**
   * Returns the URIs of temporary files, or none if the member cancels. Some pickers ignore
   * `maxCount`. It rejects with `CameraPermissionError` when camera access is denied.
   */
  pickImages: (source: ImageSource, maxCount: number) => Promise<string[]>;
  /** Returns, once, the result of a `pickImages` during which Android stopped the app. */
  recoverImages: () => Promise<string[]>;
  /** Replaces a picked file with an upright JPEG of at most `maxEdgePx`, and returns its URI. */
  resizeImage: (uri: string, maxEdgePx: number) => Promise<string>;
}
