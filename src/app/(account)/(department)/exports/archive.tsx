import { RequirePermission } from '@/components/common/require-permission';
import { ArchiveScreen } from '@/components/exports/archive-screen';

export default function ArchiveRoute() {
  return (
    <RequirePermission permission="manage_department">
      <ArchiveScreen />
    </RequirePermission>
  );
}
