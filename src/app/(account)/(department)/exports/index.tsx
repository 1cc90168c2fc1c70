import { RequirePermission } from '@/components/common/require-permission';
import { ListExportsScreen } from '@/components/exports/list-exports-screen';

export default function ListExportsRoute() {
  return (
    <RequirePermission permission="manage_department">
      <ListExportsScreen />
    </RequirePermission>
  );
}
