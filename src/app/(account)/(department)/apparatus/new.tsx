import { NewApparatusScreen } from '@/components/apparatus/apparatus-form-screen';
import { RequirePermission } from '@/components/common/require-permission';

export default function NewApparatusRoute() {
  return (
    <RequirePermission permission="manage_apparatus">
      <NewApparatusScreen />
    </RequirePermission>
  );
}
