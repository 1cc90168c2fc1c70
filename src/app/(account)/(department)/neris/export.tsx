import { RequirePermission } from '@/components/common/require-permission';
import { NerisExportScreen } from '@/components/neris/neris-export-screen';

export default function NerisExportRoute() {
  return (
    <RequirePermission permission="manage_department">
      <NerisExportScreen />
    </RequirePermission>
  );
}
