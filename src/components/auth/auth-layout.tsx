import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { LucideIcon } from 'lucide-react-native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { preventWrapping } from '@/lib/text';
import { type Tone, TONE_CLASSES } from '@/lib/theme';

/** Keeps the submit button, which follows the last field, above the keyboard. */
const KEYBOARD_OFFSET = 130;

interface AuthLayoutProps {
  title: string;
  subtitle: string;
  /** Replaces the app's logo, in the colors of `tone`. */
  icon?: LucideIcon;
  tone?: Tone;
  footer?: ReactNode;
  children: ReactNode;
}

export function AuthLayout({
  title,
  subtitle,
  icon,
  tone = 'primary',
  footer,
  children,
}: AuthLayoutProps) {
  const insets = useSafeAreaInsets();

  return (
    <View className="flex-1 bg-surface" style={{ paddingTop: insets.top }}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom }}
      >
        <View className="w-full max-w-md grow justify-center gap-4 self-center p-6">
          <View
            className={cn(
              'h-16 w-16 items-center justify-center rounded-2xl',
              icon ? TONE_CLASSES[tone].tint : 'bg-danger-fill',
            )}
          >
            <Icon as={icon ?? BellRing} color={icon ? tone : 'on-fill'} size={36} />
          </View>
          <View className="gap-2 py-2">
            <Text role="heading" maxFontSizeMultiplier={1.4} className="font-bold text-3xl">
              {title}
            </Text>
            <Text className="text-muted">{subtitle}</Text>
          </View>
          {children}
        </View>
        {footer}
      </KeyboardAwareScrollView>
    </View>
  );
}

interface AuthLinkProps {
  prompt: string;
  label: string;
  onPress: () => void;
}

export function AuthLink({ prompt, label, onPress }: AuthLinkProps) {
  return (
    <Pressable onPress={onPress} className="min-h-12 justify-center">
      <Text variant="secondary" className="text-center">
        {prompt}{' '}
        <Text variant="label" className="text-primary">
          {preventWrapping(label)}
        </Text>
      </Text>
    </Pressable>
  );
}
