import { RequirePermission } from '@/components/common/require-permission';
import { NewIncidentScreen } from '@/components/incidents/new-incident-screen';

export default function NewIncidentRoute() {
  return (
    <RequirePermission permission="dispatch_incidents">
      <NewIncidentScreen />
    </RequirePermission>
  );
}
