import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { View } from 'react-native';

import { getInitials } from '@/lib/text';
import { type Tone, TONE_CLASSES } from '@/lib/theme';

import { Text } from './text';

interface AvatarProps {
  name: string;
  tone?: Tone;
  isLarge?: boolean;
}

export function Avatar({ name, tone = 'primary', isLarge = false }: AvatarProps) {
  return (
    <View
      aria-hidden
      className={cn(
        'items-center justify-center rounded-full',
        isLarge ? 'h-14 w-14' : 'h-10 w-10',
        TONE_CLASSES[tone].tint,
      )}
    >
      <Text
        variant={isLarge ? 'heading' : 'label'}
        maxFontSizeMultiplier={1.2}
        className={TONE_CLASSES[tone].text}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}
