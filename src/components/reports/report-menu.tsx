import { router } from 'expo-router';
import FileClock from 'lucide-react-native/icons/file-clock';
import FilePen from 'lucide-react-native/icons/file-pen';
import Landmark from 'lucide-react-native/icons/landmark';
import Printer from 'lucide-react-native/icons/printer';
import Siren from 'lucide-react-native/icons/siren';
import Trash from 'lucide-react-native/icons/trash';
import UserPen from 'lucide-react-native/icons/user-pen';

import type { Report } from '@/api/schema';
import { ActionMenu } from '@/components/common/action-menu';
import { DeleteRecordSheet } from '@/components/common/delete-record-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { useDisclosure } from '@/hooks/common/use-disclosure';
import { useMembership, usePermission } from '@/hooks/departments/use-department';
import { useNerisSettings } from '@/hooks/neris/use-neris';
import { useNerisReportExport } from '@/hooks/neris/use-neris-export';
import { useReportActions } from '@/hooks/reports/use-report-actions';
import { useDraftState } from '@/hooks/reports/use-report-drafts';
import { findConflictCode } from '@/lib/report-conflicts';
import { canEditReport } from '@/lib/reports';
import { t } from '@/translations';

import { PrintReportSheet } from './print-report-sheet';
import { ReassignReportSheets } from './reassign-report-sheets';

interface ReportMenuProps {
  incidentId: string;
  /** Undefined until the server has the report. */
  report: Report | undefined;
}

/** The header actions of the editor and of the readable view. */
export function ReportMenu({ incidentId, report }: ReportMenuProps) {
  const membership = useMembership();
  const canReview = usePermission('review_reports');
  const { hasDraft, rejection } = useDraftState(incidentId);
  const { discardDraft } = useReportActions();
  const nerisSettings = useNerisSettings();
  const nerisExport = useNerisReportExport(report);
  const printSheet = useDisclosure();
  const reassignSheet = useDisclosure();
  const discardSheet = useDisclosure();

  // In a conflict, `report` is no longer the report that these actions would change.
  if (findConflictCode(rejection?.code)) return null;
  const canEdit = report ? canEditReport(membership, report) : hasDraft;
  const wasApproved = (report?.revisionCount ?? 0) > 0;

  return (
    <>
      {report && !canEdit && (
        <IconButton icon={Printer} label={t('reports.print.action')} onPress={printSheet.open} />
      )}
      <ActionMenu
        title={t('reports.title')}
        actions={[
          {
            label: t('reports.viewIncident'),
            icon: Siren,
            onPress: () => router.navigate(`/incidents/${incidentId}`),
          },
          {
            label: t('reports.print.action'),
            icon: Printer,
            isHidden: !report || !canEdit,
            onPress: printSheet.open,
          },
          {
            label: t('neris.export.title'),
            icon: Landmark,
            isHidden: !nerisSettings || report?.status !== 'approved',
            onPress: nerisExport.startDownload,
          },
          {
            label: t('reports.revisions.title'),
            icon: FileClock,
            isHidden: !wasApproved,
            onPress: () => router.navigate(`/reports/${report?.id}/revisions`),
          },
          {
            label: t('reports.amend.title'),
            icon: FilePen,
            isHidden: !canReview || report?.status !== 'approved',
            onPress: () => router.navigate(`/reports/${report?.id}/amend`),
          },
          {
            label: t('reports.reassign.action'),
            icon: UserPen,
            isHidden: !report || !canEdit,
            onPress: reassignSheet.open,
          },
          {
            label: t('reports.discard.action'),
            icon: Trash,
            isDestructive: true,
            isHidden: !canEdit || wasApproved,
            onPress: discardSheet.open,
          },
        ]}
      />
      {report && <PrintReportSheet report={report} {...printSheet.props} />}
      {report && <ReassignReportSheets report={report} {...reassignSheet.props} />}
      <DeleteRecordSheet
        title={t('reports.discard.title')}
        message={t('reports.discard.message')}
        label={t('reports.discard.action')}
        successMessage={t('reports.discard.done')}
        onDelete={() => discardDraft(incidentId, report)}
        {...discardSheet.props}
      />
    </>
  );
}
