import { RequirePermission } from '@/components/common/require-permission';
import { NewItemScreen } from '@/components/equipment/item-form-screen';
import { useRouteId } from '@/hooks/common/use-route-id';

export default function NewItemRoute() {
  return (
    <RequirePermission permission="manage_apparatus">
      <NewItemScreen apparatusId={useRouteId()} />
    </RequirePermission>
  );
}
