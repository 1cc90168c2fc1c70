import { cn } from '@gluestack-ui/utils/nativewind-utils';
import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import type { ResponderState } from '@/api/schema';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useTheme } from '@/hooks/common/use-theme';
import { RESPONDER_STATE_TONES } from '@/lib/incidents';
import { TONE_CLASSES } from '@/lib/theme';
import { isTransitionAllowed, RESPONDER_STATES } from '@/lib/transitions';
import { t } from '@/translations';

import { RESPONDER_STATE_ICONS } from './icons';

interface StatusButtonsProps {
  currentState: ResponderState | null;
  onChange: (state: ResponderState) => void;
}

/** Responding, On Scene and Cleared. Only the transitions that the rules allow are enabled. */
export function StatusButtons({ currentState, onChange }: StatusButtonsProps) {
  const { colors } = useTheme();
  return (
    <View className="flex-row gap-2">
      {RESPONDER_STATES.map((state) => {
        const isCurrent = state === currentState;
        const isAllowed = isTransitionAllowed(currentState, state);
        const colorOnFill = state === 'responding' ? 'on-warning-fill' : 'on-fill';
        const color = isCurrent ? colorOnFill : 'foreground';
        return (
          <Pressable
            key={state}
            disabled={!isAllowed}
            accessibilityHint={isCurrent ? t(`incidents.ownStates.${state}`) : undefined}
            onPress={() => onChange(state)}
            className={cn(
              'min-h-16 flex-1 items-center justify-center gap-1 rounded-lg border p-1',
              isCurrent
                ? ['border-transparent', TONE_CLASSES[RESPONDER_STATE_TONES[state]].fill]
                : 'border-input-border bg-surface',
              !isCurrent && !isAllowed && 'opacity-40',
            )}
          >
            <Icon as={isCurrent ? Check : RESPONDER_STATE_ICONS[state]} color={color} size={22} />
            <Text
              variant="label"
              numberOfLines={1}
              adjustsFontSizeToFit
              style={{ color: colors[color] }}
            >
              {t(`incidents.states.${state}`)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
