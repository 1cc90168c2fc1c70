import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { type Tone, TONE_CLASSES } from '@/lib/theme';

import { Icon } from './icon';

export function IconTile({ icon, tone = 'neutral' }: { icon: LucideIcon; tone?: Tone }) {
  return (
    <View
      className={cn('h-10 w-10 items-center justify-center rounded-lg', TONE_CLASSES[tone].tint)}
    >
      <Icon as={icon} color={tone} />
    </View>
  );
}
