import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';

import { DepartmentMenuRow } from '@/components/departments/department-menu-row';
import { useOccupancyCounts } from '@/hooks/occupancies/use-occupancies';
import { joinDetails } from '@/lib/text';
import { t } from '@/translations';

export function OccupanciesMenuRow() {
  const { data: counts } = useOccupancyCounts();
  return (
    <DepartmentMenuRow
      icon={ClipboardCheck}
      title={t('occupancies.title')}
      subtitle={
        counts &&
        joinDetails(
          t('occupancies.count', { count: counts.totalCount }),
          counts.followUpDueCount > 0 &&
            t('occupancies.dueCount', { count: counts.followUpDueCount }),
        )
      }
      href="/occupancies"
    />
  );
}
