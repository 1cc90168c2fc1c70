import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';

import { DepartmentMenuRow } from '@/components/departments/department-menu-row';
import { t } from '@/translations';

export function ImportExportMenuRow() {
  return (
    <DepartmentMenuRow
      icon={ArrowDownUp}
      tone="neutral"
      title={t('imports.overview.title')}
      subtitle={t('imports.overview.summary')}
      href="/imports"
    />
  );
}
