import { View } from 'react-native';

import type { NfpaRating } from '@/api/schema';
import { useFontScale } from '@/components/ui/font-scale';
import { Text } from '@/components/ui/text';
import { useIsNarrowLayout } from '@/hooks/common/use-layout';
import { NFPA_CATEGORIES } from '@/lib/pre-plan-form';
import { describeNfpaDegree } from '@/lib/pre-plans';
import { t } from '@/translations';

import { NfpaDiamond } from './nfpa-diamond';

/** With less width than this at the default text size, the text wraps under the diamond. */
const TEXT_MIN_WIDTH = 160;

/** The diamond beside its meaning in words. */
export function NfpaSummary({ rating }: { rating: NfpaRating }) {
  const fontScale = useFontScale();
  return (
    <View className="flex-row flex-wrap items-center justify-center gap-x-3 gap-y-2">
      <NfpaDiamond rating={rating} size={useIsNarrowLayout() ? 80 : 104} />
      <View className="shrink grow gap-0.5" style={{ flexBasis: TEXT_MIN_WIDTH * fontScale }}>
        {NFPA_CATEGORIES.map((category) => (
          <Text key={category} variant="secondary">
            <Text variant="label">{t(`prePlans.nfpa.categories.${category}`)}</Text>
            {' · '}
            {describeNfpaDegree(rating[category])}
          </Text>
        ))}
        {rating.specialHazards.map((hazard) => (
          <Text key={hazard} variant="label" className="text-danger">
            {t(`prePlans.nfpa.specialHazards.${hazard}`)}
          </Text>
        ))}
      </View>
    </View>
  );
}
