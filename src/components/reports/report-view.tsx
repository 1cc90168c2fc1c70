import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { View } from 'react-native';

import type { Report } from '@/api/schema';
import { ConfirmSheet } from '@/components/common/confirm-sheet';
import { Notice } from '@/components/common/notice';
import { Screen, ScreenFooter } from '@/components/common/screen';
import { ScrollContent } from '@/components/common/scroll-content';
import { Button } from '@/components/ui/button';
import { useDisclosure } from '@/hooks/common/use-disclosure';
import { usePermission } from '@/hooks/departments/use-department';
import { useReportActions } from '@/hooks/reports/use-report-actions';
import type { ReportedIncident } from '@/lib/reports';
import { joinDetails } from '@/lib/text';
import { showToast } from '@/stores/toasts';
import { t } from '@/translations';

import { ConflictCopies } from './conflict-copies';
import { ReportDocument } from './report-document';
import { ReportMenu } from './report-menu';

interface ReportProps {
  incident: ReportedIncident;
  report: Report;
}

export function ReportView({
  incident,
  report,
  onRefresh,
}: ReportProps & { onRefresh: () => Promise<unknown> }) {
  const canReview = usePermission('review_reports');
  const isAmended = report.status === 'approved' && report.revisionCount > 1;

  return (
    <Screen
      title={incident.number}
      subtitle={joinDetails(
        t('reports.title'),
        isAmended && t('reports.revisions.number', { number: report.revisionCount }),
      )}
      actions={<ReportMenu incidentId={incident.id} report={report} />}
    >
      <ScrollContent onRefresh={onRefresh}>
        <ConflictCopies incidentId={incident.id} />
        <ReportDocument report={report} />
      </ScrollContent>
      {canReview && report.status === 'submitted' && (
        <ReviewFooter incident={incident} report={report} />
      )}
    </Screen>
  );
}

function ReviewFooter({ incident, report }: ReportProps) {
  const { approveReport } = useReportActions();
  const approveSheet = useDisclosure();
  const isClosed = incident.status === 'closed';
  const nerisWarning = report.nerisChecklist?.length ? t('neris.checklist.approvalWarning') : '';

  async function confirmApproval() {
    await approveReport(report);
    showToast(t('reports.approve.done'));
  }

  return (
    <ScreenFooter>
      {!isClosed && (
        <Notice
          title={t('reports.approve.needsClosedIncident')}
          onPress={() => router.navigate(`/incidents/${incident.id}`)}
        />
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="outline"
          icon={Undo2}
          className="grow"
          label={t('reports.return.action')}
          onPress={() => router.navigate(`/reports/${report.id}/return`)}
        />
        <Button
          icon={Check}
          className="grow"
          label={t('reports.approve.action')}
          isDisabled={!isClosed}
          onPress={approveSheet.open}
        />
      </View>
      <ConfirmSheet
        title={t('reports.approve.title')}
        message={`${t('reports.approve.message')} ${nerisWarning}`.trim()}
        confirmLabel={t('reports.approve.confirm')}
        onConfirm={confirmApproval}
        {...approveSheet.props}
      />
    </ScreenFooter>
  );
}
