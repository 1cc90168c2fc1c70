import { RequirePermission } from '@/components/common/require-permission';
import { LinkOccupancyScreen } from '@/components/occupancies/link-occupancy-screen';
import { useRouteId } from '@/hooks/common/use-route-id';

export default function LinkOccupancyRoute() {
  return (
    <RequirePermission permission="dispatch_incidents">
      <LinkOccupancyScreen incidentId={useRouteId()} />
    </RequirePermission>
  );
}
