import { RequirePermission } from '@/components/common/require-permission';
import { EditPrePlanScreen } from '@/components/pre-plans/edit-pre-plan-screen';
import { useRouteId } from '@/hooks/common/use-route-id';

export default function EditPrePlanRoute() {
  return (
    <RequirePermission permission="manage_occupancies">
      <EditPrePlanScreen occupancyId={useRouteId()} />
    </RequirePermission>
  );
}
