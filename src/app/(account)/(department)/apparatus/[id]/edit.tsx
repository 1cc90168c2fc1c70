import { EditApparatusScreen } from '@/components/apparatus/apparatus-form-screen';
import { RequirePermission } from '@/components/common/require-permission';
import { useRouteId } from '@/hooks/common/use-route-id';

export default function EditApparatusRoute() {
  return (
    <RequirePermission permission="manage_apparatus">
      <EditApparatusScreen id={useRouteId()} />
    </RequirePermission>
  );
}
