import { RequirePermission } from '@/components/common/require-permission';
import { EditMemberScreen } from '@/components/members/member-form-screens';
import { useRouteId } from '@/hooks/common/use-route-id';

export default function EditMemberRoute() {
  return (
    <RequirePermission permission="manage_members">
      <EditMemberScreen id={useRouteId()} />
    </RequirePermission>
  );
}
