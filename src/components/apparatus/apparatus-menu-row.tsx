import Truck from 'lucide-react-native/icons/truck';

import { DepartmentMenuRow } from '@/components/departments/department-menu-row';
import { Badge } from '@/components/ui/badge';
import { useFleet } from '@/hooks/apparatus/use-apparatus';
import { filterFleet, isActiveApparatus } from '@/lib/apparatus';
import { t } from '@/translations';

export function ApparatusMenuRow() {
  const { data: fleet } = useFleet();
  const count = filterFleet(fleet ?? [], 'out_of_service').length;
  return (
    <DepartmentMenuRow
      icon={Truck}
      title={t('apparatus.title')}
      subtitle={fleet && t('apparatus.count', { count: fleet.filter(isActiveApparatus).length })}
      trailing={
        count > 0 && <Badge tone="danger" label={t('apparatus.outOfServiceCount', { count })} />
      }
      href="/apparatus"
    />
  );
}
