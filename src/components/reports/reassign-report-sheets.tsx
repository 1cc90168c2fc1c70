import { useState } from 'react';

import type { Member, Report } from '@/api/schema';
import { ConfirmSheet } from '@/components/common/confirm-sheet';
import { useLeaveScreen } from '@/components/common/navigation';
import { SingleMemberPicker } from '@/components/members/member-picker';
import type { SheetControlProps } from '@/components/ui/sheet';
import { useReportActions } from '@/hooks/reports/use-report-actions';
import { useDraftState } from '@/hooks/reports/use-report-drafts';
import { showToast } from '@/stores/toasts';
import { t } from '@/translations';

/** Picks the new author, and then asks for confirmation. */
export function ReassignReportSheets({
  report,
  ...pickerProps
}: SheetControlProps & { report: Report }) {
  const leaveScreen = useLeaveScreen();
  const { reassignReport } = useReportActions();
  const { isDirty } = useDraftState(report.incidentId);
  const [newAuthor, setNewAuthor] = useState<Member>();

  async function confirmReassignment({ id, name }: Member) {
    // A former author can no longer send the edits that are still on their phone.
    if (isDirty) return showToast(t('reports.reassign.hasPendingEdits'), 'danger');
    await reassignReport(report, id);
    showToast(t('reports.reassign.done', { name }));
    leaveScreen();
  }

  return (
    <>
      <SingleMemberPicker
        title={t('reports.reassign.action')}
        isEligible={({ id, userId }) => userId !== null && id !== report.authorId}
        onSelect={setNewAuthor}
        {...pickerProps}
      />
      {newAuthor && (
        <ConfirmSheet
          isOpen
          onClose={() => setNewAuthor(undefined)}
          title={t('reports.reassign.title', { name: newAuthor.name })}
          message={t('reports.reassign.message')}
          confirmLabel={t('reports.reassign.confirm')}
          onConfirm={() => confirmReassignment(newAuthor)}
        />
      )}
    </>
  );
}
