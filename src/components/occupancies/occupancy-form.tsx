import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { type Control, useForm, useWatch } from 'react-hook-form';

import type { OccupancyContent } from '@/api/schema';
import { Notice } from '@/components/common/notice';
import { Section } from '@/components/common/section';
import { FormScreen } from '@/components/forms/form-screen';
import { REFETCH_RESET_OPTIONS } from '@/components/forms/reset-options';
import { TextField } from '@/components/forms/text-field';
import { CoordinatesField } from '@/components/map/coordinates-field';
import { StationField } from '@/components/stations/station-field';
import { useDebouncedValue } from '@/hooks/common/use-debounced-value';
import { useFormSubmit } from '@/hooks/common/use-form-submit';
import { useOccupancyList } from '@/hooks/occupancies/use-occupancies';
import {
  buildOccupancyFormValues,
  type OccupancyFormInput,
  occupancyFormSchema,
} from '@/lib/occupancy-form';
import { t } from '@/translations';

interface OccupancyFormProps {
  id: string;
  /** The occupancy to edit. Without it, the form adds a new one. */
  original?: OccupancyContent;
  onSubmit: (content: OccupancyContent) => Promise<void>;
}

export function OccupancyForm({ id, original, onSubmit }: OccupancyFormProps) {
  const form = useForm<OccupancyFormInput, unknown, OccupancyContent>({
    resolver: zodResolver(occupancyFormSchema),
    values: buildOccupancyFormValues(original),
    resetOptions: REFETCH_RESET_OPTIONS,
  });
  const { control } = form;
  const submitForm = useFormSubmit(form, onSubmit);

  return (
    <FormScreen
      title={t(original ? 'occupancies.edit' : 'occupancies.add')}
      subtitle={original?.name}
      control={control}
      submitLabel={t(original ? 'common.saveChanges' : 'common.save')}
      onSubmit={submitForm}
    >
      <Section>
        <TextField
          control={control}
          name="name"
          label={t('occupancies.form.name')}
          placeholder={t('occupancies.form.namePlaceholder')}
          autoCapitalize="words"
          autoComplete="off"
        />
        <TextField
          control={control}
          name="address"
          label={t('occupancies.form.address')}
          placeholder={t('occupancies.form.addressPlaceholder')}
          hint={t('occupancies.form.addressHint')}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
        />
        <DuplicateAddressNotice control={control} editedId={id} />
      </Section>
      <Section title={t('occupancies.form.optional')}>
        <StationField control={control} name="stationId" />
        <CoordinatesField control={control} name="coordinates" />
      </Section>
    </FormScreen>
  );
}

interface DuplicateAddressNoticeProps {
  control: Control<OccupancyFormInput, unknown, OccupancyContent>;
  editedId: string;
}

function DuplicateAddressNotice({ control, editedId }: DuplicateAddressNoticeProps) {
  const address = useDebouncedValue(useWatch({ control, name: 'address' }).trim());
  const { data: matches = [] } = useOccupancyList({ address }, { enabled: address !== '' });
  const duplicates = matches.filter(({ id }) => id !== editedId);
  const [firstDuplicate] = duplicates;
  if (!firstDuplicate) return null;

  return (
    <Notice
      title={t('occupancies.form.duplicateTitle')}
      message={t('occupancies.form.duplicateMessage', {
        names: duplicates.map(({ name }) => name).join(', '),
      })}
      onPress={() => router.navigate(`/occupancies/${firstDuplicate.id}`)}
    />
  );
}
