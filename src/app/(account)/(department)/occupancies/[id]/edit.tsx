import { RequirePermission } from '@/components/common/require-permission';
import { EditOccupancyScreen } from '@/components/occupancies/edit-occupancy-screen';
import { useRouteId } from '@/hooks/common/use-route-id';

export default function EditOccupancyRoute() {
  return (
    <RequirePermission permission="manage_occupancies">
      <EditOccupancyScreen id={useRouteId()} />
    </RequirePermission>
  );
}
