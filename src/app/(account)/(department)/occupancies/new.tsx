import { RequirePermission } from '@/components/common/require-permission';
import { NewOccupancyScreen } from '@/components/occupancies/new-occupancy-screen';

export default function NewOccupancyRoute() {
  return (
    <RequirePermission permission="manage_occupancies">
      <NewOccupancyScreen />
    </RequirePermission>
  );
}
