import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import type { Station } from '@/api/schema';
import { EditListedRecordScreen } from '@/components/common/edit-listed-record-screen';
import { useLeaveScreen } from '@/components/common/navigation';
import { Section } from '@/components/common/section';
import { FormScreen } from '@/components/forms/form-screen';
import { REFETCH_RESET_OPTIONS } from '@/components/forms/reset-options';
import { TextField } from '@/components/forms/text-field';
import { useClientId } from '@/hooks/common/use-client-id';
import { useFormSubmit } from '@/hooks/common/use-form-submit';
import { useStationActions } from '@/hooks/stations/use-station-actions';
import { useStations } from '@/hooks/stations/use-stations';
import { stationFormSchema } from '@/lib/stations';
import { showToast } from '@/stores/toasts';
import { t } from '@/translations';

export function RenameStationScreen({ id }: { id: string }) {
  return (
    <EditListedRecordScreen title={t('stations.rename')} query={useStations()} recordId={id}>
      {(station) => <StationFormScreen station={station} />}
    </EditListedRecordScreen>
  );
}

/** Renames `station`. Without it, the form adds one. */
export function StationFormScreen({ station }: { station?: Station }) {
  const leaveScreen = useLeaveScreen();
  const newId = useClientId();
  const { createStation, renameStation } = useStationActions();
  const form = useForm({
    resolver: zodResolver(stationFormSchema),
    values: { name: station?.name ?? '' },
    resetOptions: REFETCH_RESET_OPTIONS,
  });
  const submitForm = useFormSubmit(form, async ({ name }) => {
    if (!station) await createStation(newId, name);
    else if (name !== station.name) await renameStation(station.id, name);
    showToast(station ? t('common.saved') : t('stations.form.added', { name }));
    leaveScreen();
  });

  return (
    <FormScreen
      title={t(station ? 'stations.rename' : 'stations.add')}
      control={form.control}
      submitLabel={t('common.save')}
      onSubmit={submitForm}
    >
      <Section>
        <TextField
          control={form.control}
          name="name"
          label={t('stations.form.name')}
          placeholder={t('stations.form.placeholder')}
          autoFocus
          autoCapitalize="words"
          enterKeyHint="done"
          onSubmitEditing={submitForm}
        />
      </Section>
    </FormScreen>
  );
}
