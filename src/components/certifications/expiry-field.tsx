import { useEffect } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { FilterBar } from '@/components/common/filter-bar';
import { DateField } from '@/components/forms/date-fields';
import { Chip } from '@/components/ui/chip';
import type { CertificationFormValues } from '@/lib/certification-form';
import { addMonthsToDate } from '@/lib/dates';
import { t } from '@/translations';

const COMMON_TERM_YEARS = [1, 2, 3, 4, 5];

/** The expiry date, above chips that set it to a number of years after the issue date. */
export function ExpiryField({ form }: { form: UseFormReturn<CertificationFormValues, unknown> }) {
  const { control, setValue, trigger } = form;
  const [issuedOn, expiresOn] = useWatch({ control, name: ['issuedOn', 'expiresOn'] });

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
          {COMMON_TERM_YEARS.map((count) => {
            const termEnd = addMonthsToDate(issuedOn, count * 12);
            return (
              <Chip
                key={count}
                label={t('certifications.form.termYears', { count })}
                isSelected={expiresOn === termEnd}
                onPress={() => setValue('expiresOn', termEnd, { shouldDirty: true })}
              />
            );
          })}
        </FilterBar>
      </View>
    </View>
  );
}
