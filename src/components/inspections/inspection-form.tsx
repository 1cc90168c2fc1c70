import { DeleteRecordButton } from '@/components/common/delete-record-button';
import { navigateAfterSave } from '@/components/common/navigation';
import { Screen } from '@/components/common/screen';
import { Section } from '@/components/common/section';
import { TileChoiceField } from '@/components/forms/choice-fields';
import { DateField } from '@/components/forms/date-fields';
import { FormLayout } from '@/components/forms/form-layout';
import { SubmitButton } from '@/components/forms/form-screen';
import { TextField } from '@/components/forms/text-field';
import { PhotoField } from '@/components/media/photo-field';
import { MemberField } from '@/components/members/member-field';
import { useFormSubmit } from '@/hooks/common/use-form-submit';
import { useInspectionEditor } from '@/hooks/inspections/use-inspection-editor';
import { formatDate } from '@/lib/dates';
import { INSPECTION_RESULTS } from '@/lib/inspections';
import { joinDetails } from '@/lib/text';
import type { InspectionDraft } from '@/stores/inspection-drafts';
import { showToast } from '@/stores/toasts';
import { t } from '@/translations';

import { FollowUpDateField } from './follow-up-date-field';

const RESULT_OPTIONS = INSPECTION_RESULTS.map((value) => ({
  value,
  label: t(`inspections.results.${value}`),
}));

/** Every edit is stored on the phone, so leaving the form loses nothing and asks nothing. */
export function InspectionForm({ baseDraft }: { baseDraft: InspectionDraft }) {
  const editor = useInspectionEditor(baseDraft);
  const { form, draft, previous, isUnfinished } = editor;
  const { control } = form;
  const newTitle = t(
    draft.record.previousInspectionId ? 'inspections.followUp.title' : 'inspections.new',
  );

  const submitForm = useFormSubmit(form, (content) => {
    editor.saveInspection(content);
    showToast(t('inspections.saved'));
    navigateAfterSave();
  });

  return (
    <Screen
      title={draft.edit ? t('inspections.edit') : newTitle}
      subtitle={joinDetails(
        draft.record.occupancyName,
        isUnfinished && t('inspections.draft.status'),
      )}
      actions={
        isUnfinished && (
          <DeleteRecordButton
            label={t('inspections.draft.discard')}
            title={t('inspections.draft.discardTitle')}
            message={t('inspections.draft.discardMessage')}
            successMessage={t('inspections.draft.discarded')}
            onDelete={editor.discardDraft}
          />
        )
      }
    >
      <FormLayout
        footer={
          <SubmitButton
            control={control}
            submitLabel={t('inspections.form.submit')}
            onSubmit={submitForm}
          />
        }
      >
        <Section>
          <DateField control={control} name="date" label={t('inspections.form.date')} />
          <MemberField
            control={control}
            name="inspectorId"
            label={t('inspections.form.inspector')}
            fallbackName={draft.record.inspectorName}
          />
        </Section>
        <Section>
          <TileChoiceField
            control={control}
            name="result"
            label={t('inspections.form.result')}
            options={RESULT_OPTIONS}
          />
          <TextField
            multiline
            className="min-h-32"
            control={control}
            name="violations"
            label={t('inspections.form.violations')}
            placeholder={t('inspections.form.violationsPlaceholder')}
            hint={
              previous &&
              t('inspections.form.violationsCopied', { date: formatDate(previous.date) })
            }
          />
          <FollowUpDateField control={control} />
        </Section>
        <PhotoField control={control} name="photoKeys" label={t('inspections.form.photos')} />
      </FormLayout>
    </Screen>
  );
}
