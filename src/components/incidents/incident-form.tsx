import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { type Control, useController, useForm, useWatch } from 'react-hook-form';

import type { Incident } from '@/api/schema';
import { Notice } from '@/components/common/notice';
import { Section } from '@/components/common/section';
import { SwitchRow } from '@/components/common/switch-row';
import { TileChoiceField } from '@/components/forms/choice-fields';
import { DateTimeField } from '@/components/forms/date-fields';
import { FormScreen } from '@/components/forms/form-screen';
import { REFETCH_RESET_OPTIONS } from '@/components/forms/reset-options';
import { TextField } from '@/components/forms/text-field';
import { CoordinatesField } from '@/components/map/coordinates-field';
import { OccupancySuggestions } from '@/components/occupancies/occupancy-suggestions';
import { StationField } from '@/components/stations/station-field';
import { Card } from '@/components/ui/card';
import { useFormSubmit } from '@/hooks/common/use-form-submit';
import { useNow } from '@/hooks/common/use-now';
import { useIncidentsInProgress } from '@/hooks/incidents/use-incidents';
import {
  buildIncidentFormValues,
  type IncidentFormInput,
  type IncidentFormOutput,
  incidentFormSchema,
  isBackdated,
  NEW_INCIDENT_VALUES,
} from '@/lib/incident-form';
import { findIncidentAtAddress, INCIDENT_TYPE_OPTIONS } from '@/lib/incidents';
import { joinDetails } from '@/lib/text';
import { t } from '@/translations';

import { INCIDENT_TYPE_ICONS } from './icons';

const TYPE_OPTIONS = INCIDENT_TYPE_OPTIONS.map((option) => ({
  ...option,
  icon: INCIDENT_TYPE_ICONS[option.value],
}));

type IncidentControl = Control<IncidentFormInput, unknown, IncidentFormOutput>;

interface IncidentFormProps {
  /** The incident to edit. Without it, the form opens a new one. */
  incident?: Incident;
  onSubmit: (values: IncidentFormOutput) => Promise<void>;
}

export function IncidentForm({ incident, onSubmit }: IncidentFormProps) {
  const form = useForm<IncidentFormInput, unknown, IncidentFormOutput>({
    resolver: zodResolver(incidentFormSchema),
    defaultValues: incident ? undefined : NEW_INCIDENT_VALUES,
    values: incident && buildIncidentFormValues(incident),
    resetOptions: REFETCH_RESET_OPTIONS,
  });
  const { control } = form;
  const submitForm = useFormSubmit(form, onSubmit, {
    describeFieldError: ({ code }) =>
      code === 'out_of_order' ? t('incidents.form.openedAfterEvents') : undefined,
  });

  return (
    <FormScreen
      title={t(incident ? 'incidents.edit' : 'incidents.new')}
      subtitle={incident?.number}
      control={control}
      submitLabel={t(incident ? 'common.saveChanges' : 'incidents.form.submit')}
      onSubmit={submitForm}
    >
      <Section>
        <TileChoiceField
          control={control}
          name="type"
          label={t('incidents.form.type')}
          options={TYPE_OPTIONS}
        />
        <TextField
          control={control}
          name="address"
          label={t('incidents.form.address')}
          placeholder={t('incidents.form.addressPlaceholder')}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
        />
        <OccupancySuggestions form={form} />
        <DuplicateAddressNotice control={control} editedId={incident?.id} />
        <TextField
          multiline
          control={control}
          name="notes"
          label={t('incidents.form.notes')}
          placeholder={t('incidents.form.notesPlaceholder')}
        />
      </Section>

      <Section title={t('incidents.form.optional')}>
        <StationField control={control} name="stationId" />
        <DateTimeField
          control={control}
          name="openedAt"
          label={t('incidents.form.openedAt')}
          hint={t('incidents.form.openedAtHint')}
          placeholder={t('common.now')}
          isOptional={!incident}
        />
        {!incident && <CloseAtOnceSwitch control={control} />}
        <CoordinatesField control={control} name="coordinates" />
        <TextField
          control={control}
          name="externalNumber"
          label={t('incidents.form.externalNumber')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Section>
    </FormScreen>
  );
}

function DuplicateAddressNotice({
  control,
  editedId,
}: {
  control: IncidentControl;
  editedId?: string;
}) {
  const address = useWatch({ control, name: 'address' });
  const { data: incidents = [] } = useIncidentsInProgress();
  const duplicate = findIncidentAtAddress(
    incidents.filter(({ id }) => id !== editedId),
    address,
  );
  if (!duplicate) return null;

  return (
    <Notice
      title={t('incidents.form.duplicateAddress')}
      message={joinDetails(
        t(`incidents.types.${duplicate.type}`),
        duplicate.number,
        duplicate.address,
      )}
      onPress={() => router.navigate(`/incidents/${duplicate.id}`)}
    />
  );
}

function CloseAtOnceSwitch({ control }: { control: IncidentControl }) {
  const openedAt = useWatch({ control, name: 'openedAt' });
  const { value, onChange } = useController({ control, name: 'shouldClose' }).field;
  const now = useNow();
  if (!isBackdated(openedAt, now)) return null;

  return (
    <Card>
      <SwitchRow
        title={t('incidents.form.closeAtOnce')}
        subtitle={t('incidents.form.closeAtOnceHint')}
        value={value}
        onChange={onChange}
      />
    </Card>
  );
}
