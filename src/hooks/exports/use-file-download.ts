import { useMutation } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { useState } from 'react';

import type { StoredFile } from '@/adapters/files';
import { useAbortSignal } from '@/hooks/common/use-abort-signal';
import { useDepartmentServices } from '@/hooks/departments/use-department';
import { describeError, NetworkError } from '@/lib/errors';
import {
  DOWNLOAD_MIME_TYPES,
  downloadToFile,
  type FileDownload,
} from '@/services/exports/file-downloads';
import { showToast } from '@/stores/toasts';
import { t } from '@/translations';

export function describeDownloadError(error: unknown): string {
  return error instanceof NetworkError ? t('exports.interrupted') : describeError(error);
}

export function showDownloadError(error: unknown): void {
  showToast(describeDownloadError(error), 'danger');
}

/** Downloads a file and then opens the share sheet. Unmounting cancels the download. */
export function useFileDownload(download: FileDownload, onError?: (error: unknown) => void) {
  const services = useDepartmentServices();
  const navigation = useNavigation();
  const { createSignal, abortTransfer } = useAbortSignal();
  const [receivedBytes, setReceivedBytes] = useState(0);
  const { mutate, reset, data, error, isPending } = useMutation({
    mutationFn: (signal: AbortSignal) =>
      downloadToFile(services, download, { signal, onProgress: setReceivedBytes }),
  });

  function shareFile(file: StoredFile) {
    const mimeType = DOWNLOAD_MIME_TYPES[download.extension];
    services.device.adapters.files.shareFile(file, mimeType).catch(showDownloadError);
  }

  return {
    file: data,
    error,
    isDownloading: isPending,
    receivedBytes,
    shareFile,

    startDownload() {
      if (isPending) return;
      setReceivedBytes(0);
      // The share sheet must not cover an incident that the member has opened in the meantime.
      const onSuccess = (file: StoredFile) => navigation.isFocused() && shareFile(file);
      mutate(createSignal(), { onSuccess, onError });
    },

    cancelDownload() {
      reset();
      abortTransfer();
    },
  };
}
