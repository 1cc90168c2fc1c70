import { RequirePermission } from '@/components/common/require-permission';
import { TargetsScreen } from '@/components/training/targets-screen';

export default function TargetsRoute() {
  return (
    <RequirePermission permission="manage_training">
      <TargetsScreen />
    </RequirePermission>
  );
}
