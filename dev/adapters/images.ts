import type { ImagesAdapter } from '@/adapters/images';

import { pickBrowserFiles } from './file-input';
import { readBlob } from './files';

export const browserImages: ImagesAdapter = {
  async pickImages(source, maxCount) {
    const multiple = source === 'library' && maxCount > 1;
    const files = await pickBrowserFiles({ accept: 'image/*', multiple });
    return files.map((file) => URL.createObjectURL(file));
  },

  recoverImages: async () => [],

  async resizeImage(uri, maxEdgePx) {
    const bitmap = await createImageBitmap(await readBlob(uri));
    const scale = Math.min(1, maxEdgePx / Math.max(bitmap.width, bitmap.height));
    const canvas = new OffscreenCanvas(
      Math.round(bitmap.width * scale),
      Math.round(bitmap.height * scale),
    );
    canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
    return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg' }));
  },
};
