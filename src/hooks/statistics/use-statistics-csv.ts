import { useMutation } from '@tanstack/react-query';

import { fetchStatisticsCsv, type StatisticsScope, type StatisticsTable } from '@/api/statistics';
import { useDepartmentServices } from '@/hooks/departments/use-department';
import { describeError, NetworkError } from '@/lib/errors';
import { shareDownload } from '@/services/media/media-downloads';
import { showToast } from '@/stores/toasts';
import { t } from '@/translations';

/** Downloads one table, or all of them, and opens the share sheet. A failure shows as a toast. */
export function useStatisticsCsv(scope: StatisticsScope, table?: StatisticsTable) {
  const { client, device } = useDepartmentServices();
  return useMutation({
    mutationFn: async () =>
      shareDownload(device.adapters.files, {
        fileName: `${['statistics', table, scope.from, 'to', scope.to].filter(Boolean).join('-')}.csv`,
        mimeType: 'text/csv',
        content: await fetchStatisticsCsv(client, { ...scope, table }),
      }),
    onError: (error) =>
      showToast(
        error instanceof NetworkError ? t('statistics.share.offline') : describeError(error),
        'danger',
      ),
  });
}
