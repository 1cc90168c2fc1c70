import { type Control, useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import type { InspectionContent } from '@/api/schema';
import { FilterChips } from '@/components/common/filter-bar';
import { DateField } from '@/components/forms/date-fields';
import { addDaysToDate } from '@/lib/dates';
import { type InspectionFormValues, requiresFollowUp } from '@/lib/inspection-form';
import { t } from '@/translations';

const FOLLOW_UP_DAY_COUNTS = [7, 14, 30];

interface FollowUpDateFieldProps {
  control: Control<InspectionFormValues, unknown, InspectionContent>;
}

/** Shown for Fail and Re-inspect, with shortcuts for the usual periods. */
export function FollowUpDateField({ control }: FollowUpDateFieldProps) {
  const [result, date] = useWatch({ control, name: ['result', 'date'] });
  const { value, onChange } = useController({ control, name: 'followUpDate' }).field;
  if (!requiresFollowUp(result)) return null;

  const options = FOLLOW_UP_DAY_COUNTS.map((count) => ({
    value: addDaysToDate(date, count),
    label: t('common.duration.days', { count }),
  }));
  return (
    <View className="gap-1">
      <DateField control={control} name="followUpDate" label={t('inspections.form.followUpDate')} />
      <View className="flex-row flex-wrap gap-x-2">
        <FilterChips options={options} value={value ?? ''} onChange={onChange} />
      </View>
    </View>
  );
}
