import { useEffect, useReducer, useState } from 'react';

import { useDepartmentServices } from '@/hooks/departments/use-department';
import type { MediaSize } from '@/lib/media';

import { useUploadProgress } from './use-media-uploads';

/** Loads an image into a local file. It is not a query, because a file URI must not be persisted. */
export function useMediaFile(key: string, size: MediaSize) {
  const { mediaDownloads, device } = useDepartmentServices();
  const progress = useUploadProgress(key);
  const isResizing = progress === 'resizing';
  const isUploading = typeof progress === 'number';
  const [attemptCount, retryLoading] = useReducer((count: number) => count + 1, 0);
  const [result, setResult] = useState<{ key: string; uri?: string; failedAttempt?: number }>();
  const current = result?.key === key ? result : undefined;
  const hasFailed = current?.failedAttempt === attemptCount;

  // `isUploading` is a dependency because a finished upload moves its file.
  useEffect(() => {
    if (isResizing) return;
    let isCurrent = true;
    mediaDownloads.loadMedia(key, size).then(
      ({ uri }) => isCurrent && setResult({ key, uri }),
      () => isCurrent && setResult({ key, failedAttempt: attemptCount }),
    );
    return () => {
      isCurrent = false;
    };
  }, [mediaDownloads, key, size, isResizing, isUploading, attemptCount]);

  useEffect(() => {
    if (hasFailed) return device.connectivity.addRetryListener(retryLoading);
  }, [device, hasFailed]);

  return { uri: current?.uri, hasFailed, retryLoading };
}
