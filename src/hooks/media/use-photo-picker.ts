import { useIsFocused, useLocalSearchParams, usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { CameraPermissionError, type ImageSource } from '@/adapters/images';
import { useDepartmentServices } from '@/hooks/departments/use-department';

interface PhotoPickerOptions {
  photoKeys: string[];
  /** With 1, a new photo replaces the current one. */
  maxCount: number;
  onChange: (photoKeys: string[]) => void;
}

type PickerError = 'tooMany' | 'cameraDenied' | 'unavailable';

/** Adds photos to a list of media keys, and starts their uploads. */
export function usePhotoPicker({ photoKeys, maxCount, onChange }: PhotoPickerOptions) {
  const { device, mediaUploads, photoPicker } = useDepartmentServices();
  const { pickImages, recoverImages } = device.adapters.images;
  const routeKey = JSON.stringify([usePathname(), useLocalSearchParams()]);
  const isFocused = useIsFocused();
  const [pickerError, setPickerError] = useState<PickerError>();
  const addedKeysRef = useRef(new Set<string>());
  const isPickingRef = useRef(false);
  const retainedKeys = maxCount === 1 ? [] : photoKeys;
  const remainingCount = maxCount - retainedKeys.length;

  function changeKeys(newKeys: string[]) {
    onChange(newKeys);
    // A queued mutation can refer to a key that the form started with, so that upload continues.
    photoKeys
      .filter((key) => addedKeysRef.current.has(key) && !newKeys.includes(key))
      .forEach((key) => void mediaUploads.cancelUpload(key));
  }

  function addImages(uris: string[]) {
    setPickerError(uris.length > remainingCount ? 'tooMany' : undefined);
    const addedKeys = uris.slice(0, remainingCount).map(mediaUploads.addUpload);
    addedKeys.forEach((key) => addedKeysRef.current.add(key));
    if (addedKeys.length > 0) changeKeys([...retainedKeys, ...addedKeys]);
  }

  const handlePickerResult = (result: Promise<string[]>) =>
    result
      .then(addImages)
      .catch((error) =>
        setPickerError(error instanceof CameraPermissionError ? 'cameraDenied' : 'unavailable'),
      )
      .finally(() => photoPicker.setState({ routeKey: null }));

  async function addPhotos(source: ImageSource) {
    if (remainingCount <= 0) return setPickerError('tooMany');
    if (isPickingRef.current) return;
    isPickingRef.current = true;
    photoPicker.setState({ routeKey });
    await handlePickerResult(pickImages(source, remainingCount));
    isPickingRef.current = false;
  }

  // Android can stop the app while the camera is open. The photo is added when its form reopens.
  const recoverPhotos = useEffectEvent(() => handlePickerResult(recoverImages()));
  useEffect(() => {
    if (isFocused && photoPicker.getState().routeKey === routeKey) void recoverPhotos();
  }, [isFocused, routeKey, photoPicker]);

  function removePhoto(key: string) {
    setPickerError(undefined);
    changeKeys(photoKeys.filter((other) => other !== key));
  }

  return { pickerError, addPhotos, removePhoto };
}
