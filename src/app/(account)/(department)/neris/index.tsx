import { RequirePermission } from '@/components/common/require-permission';
import { NerisSettingsScreen } from '@/components/neris/neris-settings-screen';

export default function NerisSettingsRoute() {
  return (
    <RequirePermission permission="manage_department">
      <NerisSettingsScreen />
    </RequirePermission>
  );
}
