import type { OccupancyDetail } from '@/api/schema';
import { ConfirmSheet } from '@/components/common/confirm-sheet';
import { useLeaveScreen } from '@/components/common/navigation';
import { QueryFormScreen } from '@/components/common/query-content';
import { Section } from '@/components/common/section';
import { FormScreen } from '@/components/forms/form-screen';
import { TextField } from '@/components/forms/text-field';
import { PhotoField } from '@/components/media/photo-field';
import { useDisclosure } from '@/hooks/common/use-disclosure';
import { useFormSubmit } from '@/hooks/common/use-form-submit';
import { useOccupancy } from '@/hooks/occupancies/use-occupancies';
import { usePrePlanEditor } from '@/hooks/pre-plans/use-pre-plan-editor';
import { showToast } from '@/stores/toasts';
import { t } from '@/translations';

import { MergeNotice } from './merge-notice';
import { NfpaField } from './nfpa-field';

export function EditPrePlanScreen({ occupancyId }: { occupancyId: string }) {
  const { query } = useOccupancy(occupancyId);
  return (
    <QueryFormScreen title={t('prePlans.title')} query={query}>
      {(occupancy) => <PrePlanForm occupancy={occupancy} />}
    </QueryFormScreen>
  );
}

function PrePlanForm({ occupancy }: { occupancy: OccupancyDetail }) {
  const leaveScreen = useLeaveScreen();
  const conflictSheet = useDisclosure();
  const { form, base, conflictingFields, savePrePlan, reloadPrePlan } = usePrePlanEditor(
    occupancy,
    conflictSheet.open,
  );
  const { control } = form;
  const submitForm = useFormSubmit(form, async (content) => {
    await savePrePlan(content);
    showToast(t('prePlans.saved'));
    leaveScreen();
  });

  return (
    <FormScreen
      title={t(base ? 'prePlans.edit' : 'prePlans.create')}
      subtitle={occupancy.name}
      control={control}
      submitLabel={t('prePlans.form.submit')}
      onSubmit={submitForm}
    >
      {conflictingFields && <MergeNotice latest={base} conflictingFields={conflictingFields} />}
      <Section>
        <TextField
          multiline
          className="min-h-32"
          control={control}
          name="hazards"
          label={t('prePlans.fields.hazards')}
          placeholder={t('prePlans.form.hazardsPlaceholder')}
          hint={t('prePlans.form.hazardsHint')}
        />
        <TextField
          control={control}
          name="hydrantNote"
          label={t('prePlans.fields.hydrantNote')}
          placeholder={t('prePlans.form.hydrantPlaceholder')}
        />
        <TextField
          multiline
          control={control}
          name="accessNotes"
          label={t('prePlans.fields.accessNotes')}
          placeholder={t('prePlans.form.accessPlaceholder')}
        />
      </Section>
      <NfpaField control={control} />
      <Section>
        <TextField
          control={control}
          name="contactRole"
          label={t('prePlans.fields.contactRole')}
          placeholder={t('prePlans.form.contactRolePlaceholder')}
        />
        {/* A phone pad has no letters for an extension. */}
        <TextField
          control={control}
          name="contactPhone"
          label={t('prePlans.fields.contactPhone')}
          placeholder={t('prePlans.form.optional')}
          keyboardType="numbers-and-punctuation"
          autoComplete="off"
          autoCorrect={false}
        />
      </Section>
      <PhotoField control={control} name="floorPlanKey" label={t('prePlans.fields.floorPlanKey')} />
      <ConfirmSheet
        title={t('errors.codes.version_conflict')}
        message={t('prePlans.conflict.message')}
        confirmLabel={t('prePlans.conflict.reload')}
        onConfirm={reloadPrePlan}
        {...conflictSheet.props}
      />
    </FormScreen>
  );
}
