import { useEffect, useEffectEvent } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { FilterBar } from '@/components/common/filter-bar';
import { DateField } from '@/components/forms/date-fields';
import { Chip } from '@/components/ui/chip';
import {
  type CertificationFormValues,
  COMMON_TERM_YEARS,
  findTermYears,
  getTermEnd,
} from '@/lib/certification-form';
import { t } from '@/translations';

/** The expiry date, above chips that set it to a number of years after the issue date. */
export function ExpiryField({ form }: { form: UseFormReturn<CertificationFormValues, unknown> }) {
  const { control, setValue, trigger } = form;
  const [issuedOn, expiresOn] = useWatch({ control, name: ['issuedOn', 'expiresOn'] });
  const selectedTermYears = findTermYears(issuedOn, expiresOn);

  // While a term is selected, the expiry date moves with a picked issue date, but not a refetched one.
  const moveExpiry = useEffectEvent((pickedDate: string) => {
    if (!selectedTermYears) return;
    setValue('expiresOn', getTermEnd(pickedDate, selectedTermYears), { shouldDirty: true });
  });
  useEffect(
    () =>
      form.subscribe({
        name: 'issuedOn',
        formState: { values: true },
        callback({ type, values }) {
          if (type === 'change') moveExpiry(values.issuedOn);
        },
      }),
    [form],
  );

  // A change to either date can cause or resolve the error on this field.
  useEffect(() => void trigger('expiresOn'), [issuedOn, expiresOn, trigger]);

  return (
    <View className="gap-2">
      <DateField
        isOptional
        control={control}
        name="expiresOn"
        label={t('certifications.fields.expiresOn')}
        placeholder={t('certifications.badges.noExpiry')}
      />
      <View role="radiogroup" aria-label={t('certifications.form.term')}>
        <FilterBar>
          {COMMON_TERM_YEARS.map((count) => (
            <Chip
              key={count}
              label={t('certifications.form.termYears', { count })}
              isSelected={count === selectedTermYears}
              onPress={() =>
                setValue('expiresOn', getTermEnd(issuedOn, count), { shouldDirty: true })
              }
            />
          ))}
        </FilterBar>
      </View>
    </View>
  );
}
