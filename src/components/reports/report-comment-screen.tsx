import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';

import type { Report } from '@/api/schema';
import { useLeaveScreen } from '@/components/common/navigation';
import { QueryFormScreen } from '@/components/common/query-content';
import { Section } from '@/components/common/section';
import { FormScreen } from '@/components/forms/form-screen';
import { TextField } from '@/components/forms/text-field';
import { useFormSubmit } from '@/hooks/common/use-form-submit';
import { useReport } from '@/hooks/reports/use-report';
import { useReportActions } from '@/hooks/reports/use-report-actions';
import { reviewCommentSchema } from '@/lib/report-form';
import { joinDetails } from '@/lib/text';
import { showToast } from '@/stores/toasts';
import { t } from '@/translations';

type CommentAction = 'return' | 'amend';

/** Takes the comment that returning a report, or amending an approved one, requires. */
export function ReportCommentScreen({ id, action }: { id: string; action: CommentAction }) {
  return (
    <QueryFormScreen title={t(`reports.${action}.title`)} query={useReport(id)}>
      {(report) => <CommentForm report={report} action={action} />}
    </QueryFormScreen>
  );
}

function CommentForm({ report, action }: { report: Report; action: CommentAction }) {
  const leaveScreen = useLeaveScreen();
  const { returnReport, amendReport } = useReportActions();
  const form = useForm({
    resolver: zodResolver(reviewCommentSchema),
    defaultValues: { comment: '' },
  });
  const { name } = report.author;

  const submitForm = useFormSubmit(form, async ({ comment }) => {
    await (action === 'return' ? returnReport : amendReport)(report, comment);
    showToast(t(`reports.${action}.done`, { name }));
    // The report's screen would show a returned report in its author's editor.
    if (action === 'return') leaveScreen(() => router.dismiss(2));
    else leaveScreen();
  });

  return (
    <FormScreen
      title={t(`reports.${action}.title`)}
      subtitle={joinDetails(report.incident.number, report.incident.address)}
      control={form.control}
      submitLabel={t(`reports.${action}.confirm`)}
      onSubmit={submitForm}
    >
      <Section>
        <TextField
          multiline
          autoFocus
          control={form.control}
          name="comment"
          label={t(`reports.${action}.label`)}
          hint={t(`reports.${action}.hint`, { name })}
          className="min-h-32"
        />
      </Section>
    </FormScreen>
  );
}
