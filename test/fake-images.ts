import type { ImagesAdapter } from '@/adapters/images';

import type { FakeFiles } from './fake-files';

/** A picker that returns `pickedCount` images. Like the real ones, its results are cache files. */
export class FakeImages implements ImagesAdapter {
  pickedCount = 1;
  private fileCount = 0;

  constructor(private readonly files: FakeFiles) {}

  readonly pickImages = jest.fn(() =>
    Promise.all(Array.from({ length: this.pickedCount }, () => this.writeImage())),
  );

  readonly recoverImages = jest.fn(async () => [await this.writeImage()]);

  readonly resizeImage = jest.fn(
    async (uri: string) => (await this.files.cache.importFile(uri, this.createPath())).uri,
  );

  private async writeImage() {
    return (await this.files.cache.writeFile(this.createPath(), new ArrayBuffer(64))).uri;
  }

  private createPath() {
    return `picker/${++this.fileCount}.jpg`;
  }
}
