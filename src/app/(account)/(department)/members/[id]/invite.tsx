import { RequirePermission } from '@/components/common/require-permission';
import { MemberInviteScreen } from '@/components/invites/invite-screen';
import { useRouteId } from '@/hooks/common/use-route-id';

export default function MemberInviteRoute() {
  return (
    <RequirePermission permission="manage_members">
      <MemberInviteScreen id={useRouteId()} />
    </RequirePermission>
  );
}
