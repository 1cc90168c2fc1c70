import { FormProvider } from 'react-hook-form';

import type { IncidentDetail, Report } from '@/api/schema';
import { ApparatusSectionField } from '@/components/apparatus/apparatus-section-field';
import { Screen } from '@/components/common/screen';
import { GroupHeading, Section } from '@/components/common/section';
import { FormLayout } from '@/components/forms/form-layout';
import { ResponseTimeFields } from '@/components/forms/response-time-fields';
import { TextField } from '@/components/forms/text-field';
import { MoneyField } from '@/components/forms/typed-text-fields';
import { PhotoField } from '@/components/media/photo-field';
import { MembersSectionField } from '@/components/members/members-section-field';
import { NerisEditor } from '@/components/neris/neris-editor';
import { Text } from '@/components/ui/text';
import { useMembership } from '@/hooks/departments/use-department';
import { useDraftState } from '@/hooks/reports/use-report-drafts';
import { useReportEditor } from '@/hooks/reports/use-report-editor';
import { usePendingPayloads } from '@/hooks/sync/use-queued-mutations';
import { buildPrefilledValues } from '@/lib/report-form';
import type { ReportedIncident } from '@/lib/reports';
import { t } from '@/translations';

import { ConflictCopies } from './conflict-copies';
import { ReportEditorFooter } from './report-editor-footer';
import { ReportMenu } from './report-menu';
import { ReviewNotices } from './review-notices';
import { AttendanceSuggestion, TimesSuggestion } from './timeline-suggestions';

interface ReportEditorProps {
  incident: ReportedIncident;
  detail: IncidentDetail | undefined;
  report: Report | undefined;
}

export function ReportEditor({ incident, detail, report }: ReportEditorProps) {
  const { member } = useMembership();
  const pendingEntries = usePendingPayloads('statusChange');
  const timeline =
    detail?.timeline ?? pendingEntries.filter(({ incidentId }) => incidentId === incident.id);
  const prefilledValues = buildPrefilledValues(incident, timeline);
  const editor = useReportEditor(incident, report, prefilledValues);
  const { isDirty } = useDraftState(incident.id);
  const { control } = editor.form;
  const cleanState = report ? 'synced' : 'new';
  const suggestionProps = { incident, editor, prefilledValues };

  return (
    <Screen
      title={t('reports.titleWithNumber', { number: incident.number })}
      subtitle={t(`reports.editor.saveStates.${isDirty ? 'local' : cleanState}`)}
      actions={<ReportMenu incidentId={incident.id} report={report} />}
    >
      <FormLayout
        footer={
          <ReportEditorFooter
            incidentId={incident.id}
            authorName={detail?.report?.authorName}
            editor={editor}
          />
        }
      >
        <GroupHeading title={incident.address} detail={t(`incidents.types.${incident.type}`)} />
        {report && <ReviewNotices report={report} />}
        <ConflictCopies incidentId={incident.id} onReuse={editor.addValues} />
        <Section
          title={t('reports.fields.narrative')}
          accessory={
            report &&
            report.authorId !== member.id && (
              <Text variant="caption">{t('reports.byAuthor', { name: report.author.name })}</Text>
            )
          }
        >
          <TextField
            multiline
            isLabelHidden
            control={control}
            name="narrative"
            label={t('reports.fields.narrative')}
            placeholder={t('reports.editor.narrativePlaceholder')}
            className="min-h-32"
          />
          <TextField
            multiline
            control={control}
            name="actionsTaken"
            label={t('reports.fields.actionsTaken')}
            className="min-h-20"
          />
        </Section>
        <Section
          title={t('reports.sections.times')}
          accessory={
            timeline.length > 0 && <Text variant="caption">{t('reports.editor.prefilled')}</Text>
          }
        >
          <FormProvider {...editor.form}>
            <ResponseTimeFields />
          </FormProvider>
          <TimesSuggestion {...suggestionProps} />
        </Section>
        <ApparatusSectionField
          control={control}
          name="apparatusIds"
          label={t('reports.fields.apparatusIds')}
          referencedApparatus={[...incident.apparatus, ...(report?.apparatus ?? [])]}
        />
        <MembersSectionField
          control={control}
          name="personnelIds"
          label={t('reports.fields.personnelIds')}
        />
        <AttendanceSuggestion {...suggestionProps} />
        <Section title={t('reports.sections.losses')}>
          <MoneyField
            control={control}
            name="propertyLoss"
            label={t('reports.fields.propertyLoss')}
            hint={t('reports.editor.propertyLossHint')}
          />
          <TextField
            control={control}
            name="injuries"
            label={t('reports.fields.injuries')}
            inputMode="numeric"
            selectTextOnFocus
          />
        </Section>
        <PhotoField control={control} name="photoKeys" label={t('reports.fields.photoKeys')} />
        <NerisEditor form={editor.form} incident={incident} report={report} />
      </FormLayout>
    </Screen>
  );
}
