import { router } from 'expo-router';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Server from 'lucide-react-native/icons/server';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useServerUrl } from '@/hooks/session/use-account';
import { formatServerUrl } from '@/lib/server-url';
import { t } from '@/translations';

/** Keeps the submit button, which follows the last field, above the keyboard. */
const KEYBOARD_OFFSET = 130;

interface AuthLayoutProps {
  title: string;
  subtitle: string;
  children: ReactNode;
}

export function AuthLayout({ title, subtitle, children }: AuthLayoutProps) {
  const insets = useSafeAreaInsets();
  const serverUrl = useServerUrl();

  return (
    <View className="flex-1 bg-surface" style={{ paddingTop: insets.top }}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom }}
      >
        <View className="w-full max-w-md grow justify-center gap-4 self-center p-6">
          <View className="h-16 w-16 items-center justify-center rounded-2xl bg-danger-fill">
            <Icon as={BellRing} color="on-fill" size={36} />
          </View>
          <View className="gap-2 py-2">
            <Text role="heading" className="font-bold text-3xl">
              {title}
            </Text>
            <Text className="text-muted">{subtitle}</Text>
          </View>
          {children}
        </View>

        <Pressable
          onPress={() => router.push('/server')}
          className="mb-2 min-h-12 flex-row items-center justify-center gap-2 px-6"
        >
          <Icon as={Server} color="muted" size={18} />
          <Text variant="secondary" numberOfLines={1} className="shrink">
            {serverUrl ? formatServerUrl(serverUrl) : t('auth.server.none')}
          </Text>
          <Text variant="label" className="text-primary">
            {t(serverUrl ? 'auth.server.change' : 'auth.server.set')}
          </Text>
        </Pressable>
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
          {label}
        </Text>
      </Text>
    </Pressable>
  );
}
