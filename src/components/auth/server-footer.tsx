import { router } from 'expo-router';
import Server from 'lucide-react-native/icons/server';

import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useServerUrl } from '@/hooks/session/use-account';
import { formatServerUrl } from '@/lib/server-url';
import { t } from '@/translations';

export function ServerFooter() {
  const serverUrl = useServerUrl();
  return (
    <Pressable
      onPress={() => router.navigate('/server')}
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
  );
}
