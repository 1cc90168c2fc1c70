import { create } from 'axios';

import {
  DownloadStatusError,
  type FilesAdapter,
  type FileStore,
  type StoredFile,
} from '@/adapters/files';

import { pickBrowserFiles } from './file-input';

export function downloadFile({ name, uri }: Pick<StoredFile, 'name' | 'uri'>): void {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
}

export async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

/** Keeps files in the browser's Cache Storage, which survives a reload. */
function createFileStore(cacheName: string): FileStore {
  // A file keeps one URI, as on a phone. An image would reload with each new object URL.
  const filesByPath = new Map<string, StoredFile>();

  async function findFile(path: string) {
    const blob = await (await caches.match(`/${path}`, { cacheName }))?.blob();
    if (!blob) return null;
    return filesByPath.get(path) ?? registerBlob(path, blob);
  }

  function registerBlob(path: string, blob: Blob): StoredFile {
    const name = path.slice(path.lastIndexOf('/') + 1);
    const file = { name, uri: URL.createObjectURL(blob), sizeBytes: blob.size };
    filesByPath.set(path, file);
    return file;
  }

  async function writeBlob(path: string, blob: Blob) {
    await (await caches.open(cacheName)).put(`/${path}`, new Response(blob));
    return registerBlob(path, blob);
  }

  async function deleteFile(path: string) {
    await (await caches.open(cacheName)).delete(`/${path}`);
  }

  async function listPaths(directoryPath: string) {
    const requests = await (await caches.open(cacheName)).keys();
    return requests
      .map(({ url }) => decodeURI(new URL(url).pathname.slice(1)))
      .filter((path) => path.startsWith(`${directoryPath}/`));
  }

  return {
    findFile,
    deleteFile,
    writeFile: (path, content) => writeBlob(path, new Blob([content])),
    importFile: async (sourceUri, path) => writeBlob(path, await readBlob(sourceUri)),

    async downloadFile({ url, headers, signal, onProgress }, path) {
      const { status, data } = await create().request<Blob>({
        url,
        headers,
        signal,
        responseType: 'blob',
        validateStatus: null,
        onDownloadProgress: ({ loaded }) => onProgress(loaded),
      });
      if (status !== 200) throw new DownloadStatusError(status);
      return writeBlob(path, data);
    },

    async listFiles(directoryPath) {
      const files = await Promise.all((await listPaths(directoryPath)).map(findFile));
      return files.filter((file) => file !== null);
    },

    async deleteDirectory(directoryPath) {
      await Promise.all((await listPaths(directoryPath)).map(deleteFile));
    },
  };
}

export const browserFiles: FilesAdapter = {
  documents: createFileStore('documents'),
  cache: createFileStore('cache'),
  createFormPart: async ({ uri, name }, type) => new File([await readBlob(uri)], name, { type }),
  shareFile: async (file) => downloadFile(file),

  async pickFile(mimeTypes) {
    const [file] = await pickBrowserFiles({ accept: mimeTypes.join() });
    return file ? { name: file.name, uri: URL.createObjectURL(file) } : null;
  },
};
