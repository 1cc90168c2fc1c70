import { useMutation } from '@tanstack/react-query';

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
  const { mutate, isPending } = useMutation({
    mutationFn: async ({ documentName, fetchHtml }: PrintJob) =>
      device.adapters.printing.sharePdf(await fetchHtml(client), documentName),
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
