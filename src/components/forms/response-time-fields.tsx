import { useController, useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import {
  alignPickedTime,
  type ResponseTimes,
  TIME_FIELDS,
  type TimeField,
} from '@/lib/response-times';
import { t } from '@/translations';

import { DateTimeInput } from './date-fields';
import { Field } from './field';

/** The four times of a response. The enclosing `FormProvider` must have a value for each. */
export function ResponseTimeFields() {
  return (
    <View className="flex-row flex-wrap gap-x-2 gap-y-3">
      {TIME_FIELDS.map((name) => (
        <ResponseTimeField key={name} name={name} />
      ))}
    </View>
  );
}

function ResponseTimeField({ name }: { name: TimeField }) {
  const { getValues } = useFormContext<ResponseTimes>();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController<ResponseTimes>({ name, rules: { deps: [...TIME_FIELDS] } });
  const earlierTimes = useWatch<ResponseTimes, TimeField[]>({
    name: TIME_FIELDS.slice(0, TIME_FIELDS.indexOf(name)),
  });
  const label = t(`incidents.times.${name}`);

  return (
    <Field
      label={label}
      error={fieldState.error?.message}
      focusRef={ref}
      className="min-w-36 grow basis-2/5"
    >
      <DateTimeInput
        isOptional
        label={label}
        value={value}
        suggestedValue={earlierTimes.findLast(Boolean)}
        isInvalid={fieldState.invalid}
        onChange={(picked) => onChange(picked && alignPickedTime(getValues(), name, picked))}
      />
    </Field>
  );
}
