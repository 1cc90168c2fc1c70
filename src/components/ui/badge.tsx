import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { type Tone, TONE_CLASSES } from '@/lib/theme';

import { Icon } from './icon';
import { Text } from './text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

/** A status chip. */
export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  return (
    <View
      className={cn(
        'flex-row items-center gap-1 rounded-full px-2.5 py-1',
        TONE_CLASSES[tone].tint,
      )}
    >
      {icon && <Icon as={icon} color={tone} size={14} />}
      <Text
        maxFontSizeMultiplier={1.4}
        className={cn('font-semibold text-xs', TONE_CLASSES[tone].text)}
      >
        {label}
      </Text>
    </View>
  );
}
