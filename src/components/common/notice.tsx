import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { type Tone, TONE_CLASSES } from '@/lib/theme';

import { useAnnouncement } from './use-announcement';

interface NoticeProps {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: LucideIcon;
  onPress?: () => void;
  children?: ReactNode;
}

/** A tinted card that draws attention to a condition. */
export function Notice({
  title,
  message,
  tone = 'warning',
  icon = TriangleAlert,
  onPress,
  children,
}: NoticeProps) {
  const Container = onPress ? Pressable : View;
  const classes = TONE_CLASSES[tone];
  return (
    <Container
      role={onPress ? 'button' : 'alert'}
      aria-live="polite"
      onPress={onPress}
      className={cn('min-h-12 flex-row items-center gap-3 rounded-xl px-4 py-3', classes.tint)}
    >
      <Icon as={icon} color={tone} size={22} />
      <View className="flex-1">
        <Text variant="label" className={classes.text}>
          {title}
        </Text>
        {message ? (
          <Text variant="secondary" className={classes.text}>
            {message}
          </Text>
        ) : null}
        {children}
      </View>
      {onPress && <Icon as={ChevronRight} color={tone} />}
    </Container>
  );
}

/** The failure of an action that the member has just taken. */
export function ErrorNotice({ message }: { message: string }) {
  useAnnouncement(message);
  return <Notice tone="danger" title={message} />;
}
