import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import {
  DownloadStatusError,
  type FilesAdapter,
  type FileStore,
  type StoredFile,
} from '@/adapters/files';

function describeFile({ name, uri, size }: File): StoredFile {
  return { name, uri, sizeBytes: size };
}

function deleteIfPresent(entry: File | Directory) {
  if (entry.exists) entry.delete();
}

/** Both platforms report an error status only in the error's message. */
function parseDownloadError(error: unknown): unknown {
  const status = /\bHTTP (\d{3})\b/.exec(String(error))?.[1];
  return status ? new DownloadStatusError(Number(status)) : error;
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error('the download was aborted')));
  });
}

/** A path contains ids and media keys that a server chose. */
function validatePath(path: string): string {
  if (/(^|\/)\.\.(\/|$)|[%\\]/.test(path)) throw new Error(`path ${path} is not within its root`);
  return path;
}

function createFileStore(root: Directory): FileStore {
  const getFile = (path: string) => new File(root, validatePath(path));
  const getDirectory = (path: string) => new Directory(root, validatePath(path));

  function prepareDestination(path: string) {
    const destination = getFile(path);
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    return destination;
  }

  async function moveFile(source: File, path: string) {
    const destination = prepareDestination(path);
    await source.move(destination, { overwrite: true });
    return describeFile(destination);
  }

  return {
    async findFile(path) {
      const file = getFile(path);
      return file.exists ? describeFile(file) : null;
    },

    async listFiles(directoryPath) {
      const directory = getDirectory(directoryPath);
      const entries = directory.exists ? directory.list() : [];
      return entries.filter((entry) => entry instanceof File).map(describeFile);
    },

    async writeFile(path, content) {
      // An interrupted write must not leave a truncated file at `path`.
      const temporaryFile = new File(Paths.cache, randomUUID());
      temporaryFile.create();
      temporaryFile.write(new Uint8Array(content));
      return moveFile(temporaryFile, path);
    },

    async downloadFile({ url, headers, signal, isBackground, onProgress }, path) {
      const destination = prepareDestination(path);
      const task = File.createDownloadTask(url, destination, {
        headers,
        signal,
        sessionType: isBackground ? 'background' : 'foreground',
        onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
      });
      try {
        // On Android, a task that is aborted between two reads never settles.
        await Promise.race([task.downloadAsync(), rejectOnAbort(signal)]);
        return describeFile(destination);
      } catch (error) {
        // Android writes to the destination as the bytes arrive.
        deleteIfPresent(destination);
        throw parseDownloadError(error);
      }
    },

    importFile: async (sourceUri, path) => moveFile(new File(sourceUri), path),
    deleteFile: async (path) => deleteIfPresent(getFile(path)),
    deleteDirectory: async (directoryPath) => deleteIfPresent(getDirectory(directoryPath)),
  };
}

export const nativeFiles: FilesAdapter = {
  documents: createFileStore(Paths.document),
  cache: createFileStore(Paths.cache),
  // React Native's FormData takes this descriptor in place of a Blob, and reads the file natively.
  createFormPart: async ({ uri, name }, type) => ({ uri, name, type }) as unknown as Blob,
  shareFile: ({ uri }, mimeType) => shareAsync(uri, { mimeType }),

  async pickFile(mimeTypes) {
    const { assets } = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true });
    return assets?.[0] ?? null;
  },
};
