import { useLocalSearchParams } from 'expo-router';

import { RequirePermission } from '@/components/common/require-permission';
import { EditMaintenanceScreen } from '@/components/maintenance/maintenance-screens';

export default function EditMaintenanceRoute() {
  const { id, entryId } = useLocalSearchParams<{ id: string; entryId: string }>();
  return (
    <RequirePermission permission="manage_apparatus">
      <EditMaintenanceScreen apparatusId={id} entryId={entryId} />
    </RequirePermission>
  );
}
