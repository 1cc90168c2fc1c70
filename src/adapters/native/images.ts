import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { CameraPermissionError, type ImagesAdapter } from '@/adapters/images';

const JPEG_QUALITY = 0.8;

async function launchCamera() {
  const { granted, status } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) throw new CameraPermissionError(`the camera permission is ${status}`);
  try {
    return await ImagePicker.launchCameraAsync({ mediaTypes: 'images' });
  } catch (error) {
    // Up to Android 9, `launchCameraAsync` also requests `WRITE_EXTERNAL_STORAGE`.
    if ((error as { code?: string }).code !== 'ERR_USER_REJECTED_PERMISSIONS') throw error;
    throw new CameraPermissionError('the storage permission is denied');
  }
}

/** The system's photo picker needs no permission. */
function launchLibrary(maxCount: number) {
  return ImagePicker.launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
    orderedSelection: true,
  });
}

/** The picker's copy has the photo's metadata, and sign-out would not delete it. */
function deletePickerCopy(uri: string) {
  if (!uri.startsWith(Paths.cache.uri)) return;
  const file = new File(uri);
  if (file.exists) file.delete();
}

const listUris = ({ assets }: ImagePicker.ImagePickerResult) => assets?.map(({ uri }) => uri) ?? [];

export const nativeImages: ImagesAdapter = {
  async pickImages(source, maxCount) {
    return listUris(await (source === 'camera' ? launchCamera() : launchLibrary(maxCount)));
  },

  async recoverImages() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? listUris(result) : [];
  },

  async resizeImage(uri, maxEdgePx) {
    const context = ImageManipulator.manipulate(uri);
    // Decoded bitmaps are native memory, which the garbage collector frees too late.
    const nativeObjects: { release: () => void }[] = [context];
    try {
      // The picker can report dimensions of 0, so they are read from the decoded image.
      let image = await context.renderAsync();
      nativeObjects.push(image);
      if (Math.max(image.width, image.height) > maxEdgePx) {
        context.resize(image.width >= image.height ? { width: maxEdgePx } : { height: maxEdgePx });
        image = await context.renderAsync();
        nativeObjects.push(image);
      }
      return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
    } finally {
      nativeObjects.forEach((object) => object.release());
      deletePickerCopy(uri);
    }
  },
};
