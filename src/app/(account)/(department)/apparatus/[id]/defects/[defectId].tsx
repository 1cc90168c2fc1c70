import { useLocalSearchParams } from 'expo-router';

import { RequirePermission } from '@/components/common/require-permission';
import { ResolveDefectScreen } from '@/components/maintenance/maintenance-screens';

export default function ResolveDefectRoute() {
  const { id, defectId } = useLocalSearchParams<{ id: string; defectId: string }>();
  return (
    <RequirePermission permission="manage_apparatus">
      <ResolveDefectScreen apparatusId={id} defectId={defectId} />
    </RequirePermission>
  );
}
