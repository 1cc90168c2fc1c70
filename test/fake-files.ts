import type { DownloadRequest, FilesAdapter, FileStore, StoredFile } from '@/adapters/files';

/** A file system in memory. A URI is `documents/<path>` or `cache/<path>`. */
export class FakeFiles implements FilesAdapter {
  readonly contentsByUri = new Map<string, ArrayBuffer>();
  readonly documents = this.createFileStore('documents');
  readonly cache = this.createFileStore('cache');
  readonly shareFile = jest.fn(async () => {});
  /** Returns the response body of each `downloadFile` call. */
  readonly fetchDownload = jest.fn(async (_request: DownloadRequest) => new ArrayBuffer(64));

  readonly pickFile = jest.fn<ReturnType<FilesAdapter['pickFile']>, []>(() =>
    this.cache.writeFile('picker/Call log.csv', new ArrayBuffer(64)),
  );

  async createFormPart({ uri }: StoredFile, type: string) {
    return new Blob([this.readFile(uri)], { type });
  }

  readFile(uri: string): ArrayBuffer {
    const content = this.contentsByUri.get(uri);
    if (!content) throw new Error(`${uri} does not exist`);
    return content;
  }

  listUris(directoryUri: string): string[] {
    return [...this.contentsByUri.keys()].filter((uri) => uri.startsWith(`${directoryUri}/`));
  }

  clearDirectory(directoryUri: string): void {
    this.listUris(directoryUri).forEach((uri) => this.contentsByUri.delete(uri));
  }

  private describeFile(uri: string): StoredFile {
    const name = uri.slice(uri.lastIndexOf('/') + 1);
    return { name, uri, sizeBytes: this.readFile(uri).byteLength };
  }

  private createFileStore(root: string): FileStore {
    const getUri = (path: string) => `${root}/${path}`;
    const writeFile = async (path: string, content: ArrayBuffer) => {
      this.contentsByUri.set(getUri(path), content);
      return this.describeFile(getUri(path));
    };
    return {
      writeFile,
      downloadFile: async (request, path) => writeFile(path, await this.fetchDownload(request)),
      findFile: async (path) =>
        this.contentsByUri.has(getUri(path)) ? this.describeFile(getUri(path)) : null,
      listFiles: async (path) => this.listUris(getUri(path)).map((uri) => this.describeFile(uri)),
      importFile: async (sourceUri, path) => {
        const content = this.readFile(sourceUri);
        this.contentsByUri.delete(sourceUri);
        return writeFile(path, content);
      },
      deleteFile: async (path) => void this.contentsByUri.delete(getUri(path)),
      deleteDirectory: async (path) => this.clearDirectory(getUri(path)),
    };
  }
}
