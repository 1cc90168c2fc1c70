import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useAccount } from '@/hooks/session/use-account';
import { useSyncQueue } from '@/hooks/sync/use-queued-mutations';
import type { QueuedMutation } from '@/stores/sync-queue';
import { t } from '@/translations';

/** Marks a row whose write is still in the queue. `matches` selects that row's mutation. */
export function PendingMarker({ matches }: { matches: (mutation: QueuedMutation) => boolean }) {
  const { syncQueue } = useAccount();
  const mutation = useSyncQueue((mutations) => mutations.find(matches));
  if (!mutation) return null;

  const isPending = mutation.status === 'pending';
  return (
    <View className="flex-row items-center gap-1 pt-0.5">
      <Icon
        as={isPending ? CloudUpload : CircleAlert}
        color={isPending ? 'muted' : 'danger'}
        size={14}
      />
      <Text variant="caption" className={isPending ? undefined : 'text-danger'}>
        {t(isPending ? 'sync.pending' : 'sync.notSent')}
      </Text>
      {mutation.status === 'failed' && (
        <Button
          variant="link"
          label={t('common.retry')}
          onPress={() => syncQueue.retryMutation(mutation.id)}
        />
      )}
    </View>
  );
}
