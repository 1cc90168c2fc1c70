import { NewCertificationScreen } from '@/components/certifications/new-certification-screen';
import { RequirePermission } from '@/components/common/require-permission';

export default function NewCertificationRoute() {
  return (
    <RequirePermission permission="manage_training">
      <NewCertificationScreen />
    </RequirePermission>
  );
}
