import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useDepartmentServices } from '@/hooks/departments/use-department';
import type { MediaUpload } from '@/stores/media-uploads';

/** Returns the uploads among `keys` that the server has not acknowledged. */
export function useMediaUploads(keys: readonly string[]): MediaUpload[] {
  return useStore(
    useDepartmentServices().mediaUploads.store,
    useShallow(({ uploads }) => uploads.filter(({ key }) => keys.includes(key))),
  );
}

export function useUploadProgress(key: string) {
  return useStore(useDepartmentServices().mediaUploads.progressStore, (state) => state[key]);
}
