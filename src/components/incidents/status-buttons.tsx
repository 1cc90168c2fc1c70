import { cn } from '@gluestack-ui/utils/nativewind-utils';
import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import type { ResponderState } from '@/api/schema';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useIsNarrowLayout } from '@/hooks/common/use-layout';
import { useTheme } from '@/hooks/common/use-theme';
import { RESPONDER_STATE_TONES } from '@/lib/incidents';
import { type ColorName, TONE_CLASSES } from '@/lib/theme';
import { getDefaultNextState, isTransitionAllowed, RESPONDER_STATES } from '@/lib/transitions';
import { t } from '@/translations';

import { RESPONDER_STATE_ICONS } from './icons';

interface StatusButtonsProps {
  currentState: ResponderState | null;
  /** Ignores presses without dimming the buttons. */
  isDisabled?: boolean;
  onChange: (state: ResponderState) => void;
}

/** Only the current state has its status color. The usual next one has the color of an action. */
function getButtonColors(
  state: ResponderState,
  currentState: ResponderState | null,
): { classes: string; color: ColorName } {
  const tone = RESPONDER_STATE_TONES[state];
  if (state === currentState) {
    return {
      classes: cn('border-transparent', TONE_CLASSES[tone].fill),
      color: tone === 'warning' ? 'on-warning-fill' : 'on-fill',
    };
  }
  if (currentState !== 'cleared' && state === getDefaultNextState(currentState)) {
    return { classes: 'border-2 border-primary bg-surface', color: 'primary' };
  }
  return { classes: 'border-input-border bg-surface', color: 'foreground' };
}

/** Responding, On Scene and Cleared. Only the transitions that the rules allow are enabled. */
export function StatusButtons({ currentState, isDisabled = false, onChange }: StatusButtonsProps) {
  const { colors } = useTheme();
  // Equal widths leave too little room for "Responding".
  const isNarrow = useIsNarrowLayout();
  return (
    <View className="flex-row gap-2">
      {RESPONDER_STATES.map((state) => {
        const isCurrent = state === currentState;
        const isAllowed = isTransitionAllowed(currentState, state);
        const { classes, color } = getButtonColors(state, currentState);
        return (
          <Pressable
            key={state}
            disabled={isDisabled || !isAllowed}
            accessibilityHint={isCurrent ? t(`incidents.ownStates.${state}`) : undefined}
            onPress={() => onChange(state)}
            className={cn(
              'min-h-16 shrink grow items-center justify-center gap-1 rounded-lg border p-1',
              !isNarrow && 'basis-0',
              classes,
              !isCurrent && !isAllowed && 'opacity-40',
            )}
          >
            <Icon as={isCurrent ? Check : RESPONDER_STATE_ICONS[state]} color={color} size={22} />
            <Text
              variant="label"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.4}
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
