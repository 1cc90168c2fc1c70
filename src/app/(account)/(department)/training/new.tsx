import { RequirePermission } from '@/components/common/require-permission';
import { NewSessionScreen } from '@/components/training/new-session-screen';

export default function NewSessionRoute() {
  return (
    <RequirePermission permission="manage_training">
      <NewSessionScreen />
    </RequirePermission>
  );
}
