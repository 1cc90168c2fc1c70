import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { View } from 'react-native';

import { type Tone, TONE_CLASSES } from '@/lib/theme';

interface ProgressBarProps {
  /** A value above 1 fills the bar. */
  fraction: number;
  tone?: Tone;
  className?: string;
}

/** Hidden from screen readers: the text beside it must state the value. */
export function ProgressBar({ fraction, tone = 'primary', className }: ProgressBarProps) {
  return (
    <View
      aria-hidden
      className={cn('h-2.5 overflow-hidden rounded-full bg-neutral-tint', className)}
    >
      <View
        className={cn('h-full rounded-full', fraction > 0 && 'min-w-1.5', TONE_CLASSES[tone].fill)}
        style={{ width: `${Math.min(fraction, 1) * 100}%` }}
      />
    </View>
  );
}
