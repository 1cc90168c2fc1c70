import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { CameraPermissionError } from '@/adapters/images';

import { nativeImages } from '../images';

jest.mock('expo-file-system', () => ({
  Paths: { cache: { uri: 'file:///cache/' } },
  File: jest.fn(() => ({ exists: true, delete: jest.fn() })),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

function stubDecodedImage(width, height) {
  const image = { width, height, release: jest.fn(), saveAsync: async () => ({ uri: 'resized' }) };
  const context = { resize: jest.fn(), release: jest.fn(), renderAsync: async () => image };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

test.each([
  [4000, 3000, [[{ width: 1600 }]]],
  [3000, 4000, [[{ height: 1600 }]]],
  [800, 600, []],
])('a %i by %i image is limited on its long edge only', async (width, height, expectedCalls) => {
  const context = stubDecodedImage(width, height);

  await nativeImages.resizeImage('file:///cache/picked.jpg', 1600);

  expect(context.resize.mock.calls).toEqual(expectedCalls);
});

test('resizing deletes a source only if it is in the cache directory', async () => {
  stubDecodedImage(800, 600);

  await nativeImages.resizeImage('file:///cache/picked.jpg', 1600);
  await nativeImages.resizeImage('content://media/original.jpg', 1600);

  expect(File.mock.calls).toEqual([['file:///cache/picked.jpg']]);
  expect(File.mock.results[0].value.delete).toHaveBeenCalled();
});

test('a denied camera permission rejects with CameraPermissionError', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false, status: 'denied' });

  await expect(nativeImages.pickImages('camera', 20)).rejects.toBeInstanceOf(CameraPermissionError);
});

test('a storage permission denied on Android 9 rejects with CameraPermissionError', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });

  await expect(nativeImages.pickImages('camera', 20)).rejects.toBeInstanceOf(CameraPermissionError);
});

test('a canceled picker returns no images', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await nativeImages.pickImages('library', 20)).toEqual([]);
});

test.each([
  [{ canceled: false, assets: [{ uri: 'file:///cache/a.jpg' }] }, ['file:///cache/a.jpg']],
  [{ code: 'ERR_FAILED', message: 'failed' }, []],
  [null, []],
])('the pending result %j is recovered as %j', async (result, expectedUris) => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(result);

  expect(await nativeImages.recoverImages()).toEqual(expectedUris);
});
