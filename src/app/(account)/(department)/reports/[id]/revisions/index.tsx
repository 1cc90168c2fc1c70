import { ReportRevisionsScreen } from '@/components/reports/report-revisions-screen';
import { useRouteId } from '@/hooks/common/use-route-id';

export default function ReportRevisionsRoute() {
  return <ReportRevisionsScreen id={useRouteId()} />;
}
