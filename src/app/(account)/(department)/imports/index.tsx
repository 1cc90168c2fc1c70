import { RequirePermission } from '@/components/common/require-permission';
import { ImportExportScreen } from '@/components/imports/import-export-screen';

export default function ImportExportRoute() {
  return (
    <RequirePermission permission="manage_department">
      <ImportExportScreen />
    </RequirePermission>
  );
}
