import { RequirePermission } from '@/components/common/require-permission';
import { ReportCommentScreen } from '@/components/reports/report-comment-screen';
import { useRouteId } from '@/hooks/common/use-route-id';

export default function AmendReportRoute() {
  return (
    <RequirePermission permission="review_reports">
      <ReportCommentScreen id={useRouteId()} action="amend" />
    </RequirePermission>
  );
}
