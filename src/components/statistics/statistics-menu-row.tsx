import ChartColumn from 'lucide-react-native/icons/chart-column';

import { DepartmentMenuRow } from '@/components/departments/department-menu-row';
import { t } from '@/translations';

export function StatisticsMenuRow() {
  return (
    <DepartmentMenuRow
      icon={ChartColumn}
      tone="neutral"
      title={t('statistics.title')}
      subtitle={t('statistics.menuSubtitle')}
      href="/statistics"
    />
  );
}
