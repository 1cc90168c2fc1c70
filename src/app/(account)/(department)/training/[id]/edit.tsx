import { RequirePermission } from '@/components/common/require-permission';
import { EditSessionScreen } from '@/components/training/edit-session-screen';
import { useRouteId } from '@/hooks/common/use-route-id';

export default function EditSessionRoute() {
  return (
    <RequirePermission permission="manage_training">
      <EditSessionScreen id={useRouteId()} />
    </RequirePermission>
  );
}
