import Truck from 'lucide-react-native/icons/truck';

import { DepartmentMenuRow } from '@/components/departments/department-menu-row';
import { useFleet } from '@/hooks/apparatus/use-apparatus';
import { filterFleet, isActiveApparatus } from '@/lib/apparatus';
import { t } from '@/translations';

export function ApparatusMenuRow() {
  const { data: fleet } = useFleet();
  const activeFleet = fleet?.filter(isActiveApparatus) ?? [];
  const outOfServiceCount = filterFleet(activeFleet, 'out_of_service').length;
  const defectCount = activeFleet.reduce((sum, { openDefectCount }) => sum + openDefectCount, 0);
  return (
    <DepartmentMenuRow
      icon={Truck}
      title={t('apparatus.title')}
      subtitle={fleet && t('apparatus.count', { count: activeFleet.length })}
      badges={[
        {
          count: outOfServiceCount,
          tone: 'danger',
          label: t('apparatus.outOfServiceCount', { count: outOfServiceCount }),
        },
        {
          count: defectCount,
          tone: 'danger',
          label: t('apparatus.defects.count', { count: defectCount }),
        },
      ]}
      href="/apparatus"
    />
  );
}
