import { RenewCertificationScreen } from '@/components/certifications/renew-certification-screen';
import { RequirePermission } from '@/components/common/require-permission';
import { useRouteId } from '@/hooks/common/use-route-id';

export default function RenewCertificationRoute() {
  return (
    <RequirePermission permission="manage_training">
      <RenewCertificationScreen id={useRouteId()} />
    </RequirePermission>
  );
}
