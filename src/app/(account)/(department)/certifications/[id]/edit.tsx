import { EditCertificationScreen } from '@/components/certifications/edit-certification-screen';
import { RequirePermission } from '@/components/common/require-permission';
import { useRouteId } from '@/hooks/common/use-route-id';

export default function EditCertificationRoute() {
  return (
    <RequirePermission permission="manage_training">
      <EditCertificationScreen id={useRouteId()} />
    </RequirePermission>
  );
}
