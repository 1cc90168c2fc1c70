import { RequirePermission } from '@/components/common/require-permission';
import { InviteDetailScreen } from '@/components/invites/invite-detail-screen';
import { useRouteId } from '@/hooks/common/use-route-id';

export default function InviteDetailRoute() {
  return (
    <RequirePermission permission="manage_members">
      <InviteDetailScreen id={useRouteId()} />
    </RequirePermission>
  );
}
