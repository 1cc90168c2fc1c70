import { useLocalSearchParams } from 'expo-router';

import { RequirePermission } from '@/components/common/require-permission';
import { EditItemScreen } from '@/components/equipment/item-form-screen';

export default function EditItemRoute() {
  const { id, itemId } = useLocalSearchParams<{ id: string; itemId: string }>();
  return (
    <RequirePermission permission="manage_apparatus">
      <EditItemScreen apparatusId={id} itemId={itemId} />
    </RequirePermission>
  );
}
