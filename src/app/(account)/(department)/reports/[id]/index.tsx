import { ReportRedirectScreen } from '@/components/reports/report-redirect-screen';
import { useRouteId } from '@/hooks/common/use-route-id';

export default function ReportRedirectRoute() {
  return <ReportRedirectScreen id={useRouteId()} />;
}
