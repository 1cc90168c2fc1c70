import { useRef, useState } from 'react';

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
  const { device, mediaUploads } = useDepartmentServices();
  const [pickerError, setPickerError] = useState<PickerError>();
  const addedKeysRef = useRef(new Set<string>());

  function changeKeys(newKeys: string[]) {
    onChange(newKeys);
    // A queued mutation can refer to a key that the form started with, so that upload continues.
    photoKeys
      .filter((key) => addedKeysRef.current.has(key) && !newKeys.includes(key))
      .forEach((key) => void mediaUploads.cancelUpload(key));
  }

  async function addPhotos(source: ImageSource) {
    const retainedKeys = maxCount === 1 ? [] : photoKeys;
    const remainingCount = maxCount - retainedKeys.length;
    if (remainingCount <= 0) return setPickerError('tooMany');

    try {
      const uris = await device.adapters.images.pickImages(source, remainingCount);
      setPickerError(uris.length > remainingCount ? 'tooMany' : undefined);
      const addedKeys = uris.slice(0, remainingCount).map(mediaUploads.addUpload);
      addedKeys.forEach((key) => addedKeysRef.current.add(key));
      if (addedKeys.length > 0) changeKeys([...retainedKeys, ...addedKeys]);
    } catch (error) {
      setPickerError(error instanceof CameraPermissionError ? 'cameraDenied' : 'unavailable');
    }
  }

  function removePhoto(key: string) {
    setPickerError(undefined);
    changeKeys(photoKeys.filter((other) => other !== key));
  }

  return { pickerError, addPhotos, removePhoto };
}
