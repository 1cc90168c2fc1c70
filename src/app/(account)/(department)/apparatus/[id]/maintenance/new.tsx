import { RequirePermission } from '@/components/common/require-permission';
import { NewMaintenanceScreen } from '@/components/maintenance/maintenance-screens';
import { useRouteId } from '@/hooks/common/use-route-id';

export default function NewMaintenanceRoute() {
  return (
    <RequirePermission permission="manage_apparatus">
      <NewMaintenanceScreen apparatusId={useRouteId()} />
    </RequirePermission>
  );
}
