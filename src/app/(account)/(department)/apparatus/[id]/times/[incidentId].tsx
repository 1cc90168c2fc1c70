import { useLocalSearchParams } from 'expo-router';

import { ApparatusTimesScreen } from '@/components/apparatus/apparatus-times-screen';
import { RequirePermission } from '@/components/common/require-permission';

export default function ApparatusTimesRoute() {
  const { id, incidentId } = useLocalSearchParams<{ id: string; incidentId: string }>();
  return (
    <RequirePermission permission="dispatch_incidents">
      <ApparatusTimesScreen apparatusId={id} incidentId={incidentId} />
    </RequirePermission>
  );
}
