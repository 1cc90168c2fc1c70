import { RequirePermission } from '@/components/common/require-permission';
import { EditDepartmentScreen } from '@/components/departments/edit-department-screen';

export default function EditDepartmentRoute() {
  return (
    <RequirePermission permission="manage_department">
      <EditDepartmentScreen />
    </RequirePermission>
  );
}
