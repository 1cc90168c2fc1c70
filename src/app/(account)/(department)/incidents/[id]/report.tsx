import { ReportScreen } from '@/components/reports/report-screen';
import { useRouteId } from '@/hooks/common/use-route-id';

export default function ReportRoute() {
  return <ReportScreen incidentId={useRouteId()} />;
}
