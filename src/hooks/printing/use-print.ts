import { useMutation } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';

import type { ApiClient } from '@/api/client';
import { useDepartmentServices } from '@/hooks/departments/use-department';
import { describeError, NetworkError } from '@/lib/errors';
import { showToast } from '@/stores/toasts';
import { t } from '@/translations';

interface PrintJob {
  /** The PDF's file name, without an extension. */
  documentName: string;
  fetchHtml: (client: ApiClient) => Promise<string>;
}

/** Makes a PDF of a server-rendered page and opens the share sheet. A failure shows as a toast. */
export function usePrint() {
  const { client, device } = useDepartmentServices();
  const navigation = useNavigation();
  const { mutate, isPending } = useMutation({
    async mutationFn({ documentName, fetchHtml }: PrintJob) {
      const html = await fetchHtml(client);
      // The share sheet must not cover an incident that the member has opened in the meantime.
      if (navigation.isFocused()) await device.adapters.printing.sharePdf(html, documentName);
    },
    onError: (error) =>
      showToast(
        error instanceof NetworkError ? t('media.printOffline') : describeError(error),
        'danger',
      ),
  });

  return {
    isPrinting: isPending,
    printPage(job: PrintJob, onSuccess?: () => void) {
      if (!isPending) mutate(job, { onSuccess });
    },
  };
}
