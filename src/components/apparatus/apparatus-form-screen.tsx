import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';

import type { Apparatus } from '@/api/schema';
import { useLeaveScreen } from '@/components/common/navigation';
import { QueryFormScreen } from '@/components/common/query-content';
import { Section } from '@/components/common/section';
import { TileChoiceField } from '@/components/forms/choice-fields';
import { FormScreen } from '@/components/forms/form-screen';
import { REFETCH_RESET_OPTIONS } from '@/components/forms/reset-options';
import { SuggestedTextField } from '@/components/forms/suggested-text-field';
import { TextField } from '@/components/forms/text-field';
import { StationField } from '@/components/stations/station-field';
import { useApparatus } from '@/hooks/apparatus/use-apparatus';
import { useApparatusActions } from '@/hooks/apparatus/use-apparatus-actions';
import { useClientId } from '@/hooks/common/use-client-id';
import { useFormSubmit } from '@/hooks/common/use-form-submit';
import { APPARATUS_STATUSES } from '@/lib/apparatus';
import { type ApparatusFields, apparatusFormSchema } from '@/lib/apparatus-forms';
import { showToast } from '@/stores/toasts';
import { t } from '@/translations';

const STATUS_OPTIONS = APPARATUS_STATUSES.map((value) => ({
  value,
  label: t(`apparatus.statuses.${value}`),
}));
const COMMON_KINDS = Object.values(t('apparatus.kinds', { returnObjects: true }));

export function NewApparatusScreen() {
  return <ApparatusForm id={useClientId()} />;
}

export function EditApparatusScreen({ id }: { id: string }) {
  return (
    <QueryFormScreen title={t('apparatus.edit')} query={useApparatus(id)}>
      {(apparatus) => <ApparatusForm id={id} original={apparatus} />}
    </QueryFormScreen>
  );
}

function ApparatusForm({ id, original }: { id: string; original?: Apparatus }) {
  const leaveScreen = useLeaveScreen();
  const { saveApparatus } = useApparatusActions(id);
  const form = useForm({
    resolver: zodResolver(apparatusFormSchema),
    values: {
      unitNumber: original?.unitNumber ?? '',
      kind: original?.kind ?? '',
      status: original?.status ?? 'in_service',
      stationId: original?.stationId ?? null,
      vin: original?.vin ?? '',
    },
    resetOptions: REFETCH_RESET_OPTIONS,
  });
  const { control } = form;

  async function saveFields(fields: ApparatusFields) {
    await saveApparatus(fields, original);
    showToast(
      original ? t('common.saved') : t('apparatus.form.created', { unitNumber: fields.unitNumber }),
    );
    if (original) leaveScreen();
    else leaveScreen(() => router.replace(`/apparatus/${id}`));
  }

  const submitForm = useFormSubmit(form, saveFields, {
    describeFieldError: ({ code }) =>
      code === 'duplicate' ? t('apparatus.form.duplicateUnitNumber') : undefined,
  });

  return (
    <FormScreen
      title={t(original ? 'apparatus.edit' : 'apparatus.add')}
      subtitle={original?.unitNumber}
      control={control}
      submitLabel={t(original ? 'common.saveChanges' : 'apparatus.add')}
      onSubmit={submitForm}
    >
      <Section>
        <TextField
          control={control}
          name="unitNumber"
          label={t('apparatus.form.unitNumber')}
          hint={t('apparatus.form.unitNumberHint')}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
        />
        <SuggestedTextField
          control={control}
          name="kind"
          label={t('apparatus.form.kind')}
          suggestions={COMMON_KINDS}
        />
      </Section>
      <Section>
        <TileChoiceField
          control={control}
          name="status"
          label={t('apparatus.form.status')}
          options={STATUS_OPTIONS}
        />
        <StationField control={control} name="stationId" />
        <TextField
          control={control}
          name="vin"
          label={t('apparatus.form.vin')}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
        />
      </Section>
    </FormScreen>
  );
}
