import { RequirePermission } from '@/components/common/require-permission';
import { InviteScreen } from '@/components/invites/invite-screen';

export default function InviteRoute() {
  return (
    <RequirePermission permission="manage_members">
      <InviteScreen />
    </RequirePermission>
  );
}
