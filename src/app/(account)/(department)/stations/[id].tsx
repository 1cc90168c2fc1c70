import { RequirePermission } from '@/components/common/require-permission';
import { RenameStationScreen } from '@/components/stations/station-form-screens';
import { useRouteId } from '@/hooks/common/use-route-id';

export default function RenameStationRoute() {
  return (
    <RequirePermission permission="manage_department">
      <RenameStationScreen id={useRouteId()} />
    </RequirePermission>
  );
}
