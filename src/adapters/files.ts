export interface StoredFile {
  name: string;
  /** Valid until the app restarts: iOS can move the app's directory, so store the path instead. */
  uri: string;
  sizeBytes: number;
}

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  /** On iOS, continues while the app is suspended, and waits for a network instead of failing. */
  isBackground: boolean;
  onProgress: (receivedBytes: number) => void;
}

/** A download's response had an error status. The system does not expose its body. */
export class DownloadStatusError extends Error {
  constructor(readonly status: number) {
    super(`the download's response has status ${status}`);
  }
}

/** A directory tree. Every `path` is relative to its root, and missing parents are created. */
export interface FileStore {
  findFile: (path: string) => Promise<StoredFile | null>;
  listFiles: (directoryPath: string) => Promise<StoredFile[]>;
  writeFile: (path: string, content: ArrayBuffer) => Promise<StoredFile>;
  /** Moves the file at `sourceUri` to `path`. */
  importFile: (sourceUri: string, path: string) => Promise<StoredFile>;
  /** Streams a response body to `path`. A failed or aborted download leaves no file. */
  downloadFile: (request: DownloadRequest, path: string) => Promise<StoredFile>;
  deleteFile: (path: string) => Promise<void>;
  deleteDirectory: (directoryPath: string) => Promise<void>;
}

export interface FilesAdapter {
  /** Files that stay until the app deletes them. */
  documents: FileStore;
  /** Files that the system may delete at any time. */
  cache: FileStore;
  /** Opens the system file picker. Returns a temporary copy of the file, or null on cancel. */
  pickFile: (mimeTypes: string[]) => Promise<Pick<StoredFile, 'name' | 'uri'> | null>;
  /** Returns the value that `FormData.append` takes for `file`. */
  createFormPart: (file: StoredFile, mimeType: string) => Promise<Blob>;
  /** Opens the system share sheet. */
  shareFile: (file: StoredFile, mimeType: string) => Promise<void>;
}

/** The directory of `cache` that holds the files given to the share sheet. */
export const SHARED_DIRECTORY = 'shared';

/** The recipient sees `fileName`, without the characters that a path or a URI reserves. */
export function getSharedFilePath(fileName: string, directory = SHARED_DIRECTORY): string {
  return `${directory}/${fileName.replace(/[^\p{L}\p{N}._-]+/gu, '-')}`;
}
