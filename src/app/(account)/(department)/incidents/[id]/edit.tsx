import { RequirePermission } from '@/components/common/require-permission';
import { EditIncidentScreen } from '@/components/incidents/edit-incident-screen';
import { useRouteId } from '@/hooks/common/use-route-id';

export default function EditIncidentRoute() {
  return (
    <RequirePermission permission="dispatch_incidents">
      <EditIncidentScreen id={useRouteId()} />
    </RequirePermission>
  );
}
