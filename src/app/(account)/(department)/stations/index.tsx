import { RequirePermission } from '@/components/common/require-permission';
import { StationsScreen } from '@/components/stations/stations-screen';

export default function StationsRoute() {
  return (
    <RequirePermission permission="manage_department">
      <StationsScreen />
    </RequirePermission>
  );
}
