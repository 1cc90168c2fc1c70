import { RequirePermission } from '@/components/common/require-permission';
import { NewImportScreen } from '@/components/imports/new-import-screen';

export default function NewImportRoute() {
  return (
    <RequirePermission permission="manage_department">
      <NewImportScreen />
    </RequirePermission>
  );
}
