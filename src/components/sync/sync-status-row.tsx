import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';

import { ListRow } from '@/components/common/list-row';
import { IconTile } from '@/components/ui/icon-tile';
import { useQueueSummary } from '@/hooks/sync/use-queue-summary';
import { t } from '@/translations';

export function SyncStatusRow({ onPress }: { onPress: () => void }) {
  const { pendingCount, failedCount } = useQueueSummary();
  const pendingText = pendingCount > 0 ? t('sync.unsentCount', { count: pendingCount }) : undefined;

  if (failedCount > 0) {
    return (
      <ListRow
        title={t('sync.failedCount', { count: failedCount })}
        subtitle={pendingText}
        leading={<IconTile icon={CircleAlert} tone="danger" />}
        onPress={onPress}
      />
    );
  }
  return (
    <ListRow
      title={pendingText ?? t('sync.allSent')}
      leading={
        pendingText ? (
          <IconTile icon={CloudUpload} tone="warning" />
        ) : (
          <IconTile icon={CloudCheck} tone="success" />
        )
      }
      onPress={onPress}
    />
  );
}
