import History from 'lucide-react-native/icons/history';

import { EmptyState } from '@/components/common/empty-state';
import { t } from '@/translations';

export function NoActivity({ isCompact }: { isCompact?: boolean }) {
  return (
    <EmptyState
      isCompact={isCompact}
      icon={History}
      tone="neutral"
      title={t('activity.empty.title')}
      message={t('activity.empty.message')}
    />
  );
}
