import { RequirePermission } from '@/components/common/require-permission';
import { ImportDetailScreen } from '@/components/imports/import-detail-screen';
import { useRouteId } from '@/hooks/common/use-route-id';

export default function ImportDetailRoute() {
  return (
    <RequirePermission permission="manage_department">
      <ImportDetailScreen id={useRouteId()} />
    </RequirePermission>
  );
}
