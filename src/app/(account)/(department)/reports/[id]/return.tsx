import { RequirePermission } from '@/components/common/require-permission';
import { ReportCommentScreen } from '@/components/reports/report-comment-screen';
import { useRouteId } from '@/hooks/common/use-route-id';

export default function ReturnReportRoute() {
  return (
    <RequirePermission permission="review_reports">
      <ReportCommentScreen id={useRouteId()} action="return" />
    </RequirePermission>
  );
}
