import type { ImagesAdapter } from '@/adapters/images';

export const browserImages: ImagesAdapter = {
  pickImages(source, maxCount) {
    return new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), {
        type: 'file',
        accept: 'image/*',
        multiple: source === 'library' && maxCount > 1,
      });
      input.onchange = () => resolve(Array.from(input.files ?? [], URL.createObjectURL));
      input.oncancel = () => resolve([]);
      input.click();
    });
  },

  recoverImages: async () => [],

  async resizeImage(uri, maxEdgePx) {
    const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
    const scale = Math.min(1, maxEdgePx / Math.max(bitmap.width, bitmap.height));
    const canvas = new OffscreenCanvas(
      Math.round(bitmap.width * scale),
      Math.round(bitmap.height * scale),
    );
    canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
    return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg' }));
  },
};
