import { type Control, useController } from 'react-hook-form';
import { View } from 'react-native';

import type { NfpaRating, NfpaSpecialHazard, PrePlanContent } from '@/api/schema';
import { SwitchRow } from '@/components/common/switch-row';
import { Field } from '@/components/forms/field';
import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { SegmentedControl } from '@/components/ui/segmented-control';
import {
  NFPA_CATEGORIES,
  NFPA_DEGREES,
  NFPA_SPECIAL_HAZARDS,
  type PrePlanFormValues,
} from '@/lib/pre-plan-form';
import { t } from '@/translations';

import { NfpaSummary } from './nfpa-summary';

const MINIMAL_RATING: NfpaRating = {
  health: 0,
  flammability: 0,
  instability: 0,
  specialHazards: [],
};
const DEGREE_OPTIONS = NFPA_DEGREES.map((value) => ({ value, label: value }));

export function NfpaField({
  control,
}: {
  control: Control<PrePlanFormValues, unknown, PrePlanContent>;
}) {
  const { value: rating, onChange } = useController({ control, name: 'nfpaRating' }).field;
  return (
    <Card>
      <SwitchRow
        title={t('prePlans.fields.nfpaRating')}
        subtitle={t('prePlans.nfpa.switchHint')}
        value={rating !== null}
        onChange={(isRated) => onChange(isRated ? MINIMAL_RATING : null)}
      />
      {rating && <RatingInputs rating={rating} onChange={onChange} />}
    </Card>
  );
}

function RatingInputs({
  rating,
  onChange,
}: {
  rating: NfpaRating;
  onChange: (rating: NfpaRating) => void;
}) {
  function toggleSpecialHazard(toggled: NfpaSpecialHazard) {
    const specialHazards = NFPA_SPECIAL_HAZARDS.filter(
      (hazard) => rating.specialHazards.includes(hazard) !== (hazard === toggled),
    );
    onChange({ ...rating, specialHazards });
  }

  return (
    <View className="gap-4 px-4 pb-4">
      <NfpaSummary rating={rating} />
      {NFPA_CATEGORIES.map((category) => (
        <View key={category} role="group" aria-label={t(`prePlans.nfpa.categories.${category}`)}>
          <Field label={t(`prePlans.nfpa.categories.${category}`)}>
            <SegmentedControl<string>
              options={DEGREE_OPTIONS}
              value={String(rating[category])}
              onChange={(degree) => onChange({ ...rating, [category]: Number(degree) })}
            />
          </Field>
        </View>
      ))}
      <Field label={t('prePlans.nfpa.special')}>
        <View className="flex-row flex-wrap gap-x-2">
          {NFPA_SPECIAL_HAZARDS.map((hazard) => (
            <Chip
              key={hazard}
              role="checkbox"
              label={t(`prePlans.nfpa.specialHazards.${hazard}`)}
              isSelected={rating.specialHazards.includes(hazard)}
              onPress={() => toggleSpecialHazard(hazard)}
            />
          ))}
        </View>
      </Field>
    </View>
  );
}
