import { type FieldValues, get, useFormState } from 'react-hook-form';

import type { BoundFieldProps } from '@/components/forms/field';
import { SelectField } from '@/components/forms/select-field';
import { useStationOptions } from '@/hooks/stations/use-stations';
import { t } from '@/translations';

/** Picks a station id, or null. It renders nothing in a department with no stations. */
export function StationField<Values extends FieldValues>(
  props: Pick<BoundFieldProps<Values, string | null>, 'control' | 'name'>,
) {
  const options = useStationOptions();
  const { errors } = useFormState(props);
  // The form can still hold the id of the last station after its removal, which the server rejects.
  if (options.length === 0 && !get(errors, props.name)) return null;
  return (
    <SelectField
      label={t('stations.station')}
      nullLabel={t('stations.none')}
      options={options}
      {...props}
    />
  );
}
