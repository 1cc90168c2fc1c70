import {
  downloadStatisticsCsv,
  type StatisticsScope,
  type StatisticsTable,
} from '@/api/statistics';
import { showDownloadError, useFileDownload } from '@/hooks/exports/use-file-download';

/** Downloads one table, or all of them, and opens the share sheet. A failure shows as a toast. */
export function useStatisticsCsv(scope: StatisticsScope, table?: StatisticsTable) {
  return useFileDownload(
    {
      baseName: ['statistics', table, scope.from, 'to', scope.to].filter(Boolean).join('-'),
      extension: 'csv',
      sendRequest: (client, overrides) =>
        downloadStatisticsCsv(client, { ...scope, table }, overrides),
    },
    showDownloadError,
  );
}
