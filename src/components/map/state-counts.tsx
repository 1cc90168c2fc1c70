import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { View } from 'react-native';

import type { Incident } from '@/api/schema';
import { ContentColumn } from '@/components/common/screen';
import { Text } from '@/components/ui/text';
import { RESPONDER_STATE_TONES } from '@/lib/incidents';
import { countResponderStates } from '@/lib/responder-locations';
import { TONE_CLASSES } from '@/lib/theme';
import { RESPONDER_STATES } from '@/lib/transitions';
import { t } from '@/translations';

/** How many members are Responding, On Scene and Cleared, summed over `incidents`. */
export function StateCounts({ incidents }: { incidents: Incident[] }) {
  const counts = countResponderStates(incidents);
  return (
    <View className="border-b border-border bg-surface">
      <ContentColumn className="flex-row gap-2 py-2.5">
        {RESPONDER_STATES.map((state) => {
          const classes = TONE_CLASSES[RESPONDER_STATE_TONES[state]];
          const label = t(`incidents.states.${state}`);
          return (
            <View
              key={state}
              accessible
              role="group"
              aria-label={t('map.stateCount', { count: counts[state], state: label })}
              className={cn('flex-1 rounded-lg py-2 pl-3 pr-1', classes.tint)}
            >
              <Text variant="title" maxFontSizeMultiplier={1.4} className={classes.text}>
                {counts[state]}
              </Text>
              <Text
                variant="caption"
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.4}
                className={cn('font-semibold', classes.text)}
              >
                {label}
              </Text>
            </View>
          );
        })}
      </ContentColumn>
    </View>
  );
}
