import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';

import { ListRow } from '@/components/common/list-row';
import { IconTile } from '@/components/ui/icon-tile';
import { useUnsentCount } from '@/hooks/sync/use-queued-mutations';
import { t } from '@/translations';

export function SyncStatusRow() {
  const count = useUnsentCount();
  return count === 0 ? (
    <ListRow title={t('sync.allSent')} leading={<IconTile icon={CloudCheck} tone="success" />} />
  ) : (
    <ListRow
      title={t('sync.unsentCount', { count })}
      leading={<IconTile icon={CloudUpload} tone="warning" />}
    />
  );
}
