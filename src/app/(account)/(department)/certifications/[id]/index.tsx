import { CertificationDetailScreen } from '@/components/certifications/certification-detail-screen';
import { useRouteId } from '@/hooks/common/use-route-id';

export default function CertificationRoute() {
  return <CertificationDetailScreen id={useRouteId()} />;
}
