import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { View, type ViewProps } from 'react-native';

import { type Tone, TONE_CLASSES } from '@/lib/theme';

import { Icon } from './icon';
import { Text } from './text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

/** A status chip. */
export const Badge = memo(function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  return (
    <View
      className={cn(
        'max-w-full flex-row items-center gap-1 rounded-full px-2.5 py-1',
        TONE_CLASSES[tone].tint,
      )}
    >
      {icon && <Icon as={icon} color={tone} size={14} />}
      <Text
        maxFontSizeMultiplier={1.4}
        className={cn('shrink font-semibold text-xs', TONE_CLASSES[tone].text)}
      >
        {label}
      </Text>
    </View>
  );
});

/** Badges that wrap, under a row's text. */
export function BadgeRow({ className, ...props }: ViewProps) {
  return (
    <View className={cn('flex-row flex-wrap items-center gap-1.5 pt-1.5', className)} {...props} />
  );
}
