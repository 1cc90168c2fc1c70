import { useQuery } from '@tanstack/react-query';

import { downloadNerisArchive, downloadNerisReport, fetchNerisExportPreview } from '@/api/neris';
import type { Report } from '@/api/schema';
import { useDepartmentServices } from '@/hooks/departments/use-department';
import { showDownloadError, useFileDownload } from '@/hooks/exports/use-file-download';
import type { DateRange } from '@/lib/dates';
import { reportKeys } from '@/services/reports/report-cache';

export function useNerisExportPreview(range: DateRange) {
  const { client } = useDepartmentServices();
  return useQuery({
    queryKey: [...reportKeys.list('neris-export'), range],
    queryFn: () => fetchNerisExportPreview(client, range),
  });
}

/** Downloads one approved report and opens the share sheet. */
export function useNerisReportExport(report: Report | undefined) {
  return useFileDownload(
    {
      baseName: `neris-${report?.incident.number}`,
      extension: 'json',
      sendRequest(client, overrides) {
        if (!report) throw new Error('report must be loaded before startDownload is called');
        return downloadNerisReport(client, report.id, overrides);
      },
    },
    showDownloadError,
  );
}

/** Downloads the reports of a date range and opens the share sheet. */
export function useNerisArchiveExport(range: DateRange) {
  return useFileDownload(
    {
      baseName: `neris-${range.from}-to-${range.to}`,
      extension: 'zip',
      sendRequest: (client, overrides) => downloadNerisArchive(client, range, overrides),
    },
    showDownloadError,
  );
}
