import { RequirePermission } from '@/components/common/require-permission';
import { NewMemberScreen } from '@/components/members/member-form-screens';

export default function NewMemberRoute() {
  return (
    <RequirePermission permission="manage_members">
      <NewMemberScreen />
    </RequirePermission>
  );
}
