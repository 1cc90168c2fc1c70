import { useMutation, useQuery } from '@tanstack/react-query';

import { fetchNerisArchive, fetchNerisExportPreview, fetchNerisReportFile } from '@/api/neris';
import type { Report } from '@/api/schema';
import { useDepartmentServices } from '@/hooks/departments/use-department';
import type { DateRange } from '@/lib/dates';
import { describeError, NetworkError } from '@/lib/errors';
import { shareDownload } from '@/services/media/media-downloads';
import { reportKeys } from '@/services/reports/report-cache';
import { showToast } from '@/stores/toasts';
import { t } from '@/translations';

export function useNerisExportPreview(range: DateRange) {
  const { client } = useDepartmentServices();
  return useQuery({
    queryKey: [...reportKeys.list('neris-export'), range],
    queryFn: () => fetchNerisExportPreview(client, range),
  });
}

function showExportError(error: unknown) {
  const message = error instanceof NetworkError ? t('neris.export.offline') : describeError(error);
  showToast(message, 'danger');
}

/** Downloads one approved report and opens the share sheet. */
export function useNerisReportExport() {
  const { client, device } = useDepartmentServices();
  return useMutation({
    mutationFn: async ({ id, incident }: Report) =>
      shareDownload(device.adapters.files, {
        fileName: `neris-${incident.number}.json`,
        mimeType: 'application/json',
        content: await fetchNerisReportFile(client, id),
      }),
    onError: showExportError,
  });
}

/** Downloads the reports of a date range and opens the share sheet. */
export function useNerisArchiveExport() {
  const { client, device } = useDepartmentServices();
  return useMutation({
    mutationFn: async (range: DateRange) =>
      shareDownload(device.adapters.files, {
        fileName: `neris-${range.from}-to-${range.to}.zip`,
        mimeType: 'application/zip',
        content: await fetchNerisArchive(client, range),
      }),
    onError: showExportError,
  });
}
