import { RequirePermission } from '@/components/common/require-permission';
import { PendingInvitesScreen } from '@/components/invites/pending-invites-screen';

export default function PendingInvitesRoute() {
  return (
    <RequirePermission permission="manage_members">
      <PendingInvitesScreen />
    </RequirePermission>
  );
}
