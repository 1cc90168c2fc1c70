import { RequirePermission } from '@/components/common/require-permission';
import { StationFormScreen } from '@/components/stations/station-form-screens';

export default function NewStationRoute() {
  return (
    <RequirePermission permission="manage_department">
      <StationFormScreen />
    </RequirePermission>
  );
}
