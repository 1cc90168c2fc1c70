import { useQueryClient } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useNow } from '@/hooks/common/use-now';
import { useIsOffline } from '@/hooks/common/use-services';
import { useSelectedMembership } from '@/hooks/departments/use-memberships';
import { useUnsentCount } from '@/hooks/sync/use-queued-mutations';
import { formatTimeRelativeTo } from '@/lib/instants';
import { t } from '@/translations';

export function SyncBanner() {
  return useIsOffline() ? <OfflineBanner /> : null;
}

function OfflineBanner() {
  const unsentCount = useUnsentCount();
  const now = useNow();
  const timeZone = useSelectedMembership()?.department.timeZone;
  const queries = useQueryClient().getQueryCache().findAll({ type: 'active' });
  const updateTimes = queries.map(({ state }) => state.dataUpdatedAt).filter(Boolean);

  return (
    <View
      role="status"
      aria-live="polite"
      className="flex-row flex-wrap items-center gap-x-2 bg-neutral-tint px-4 py-2"
    >
      <Icon as={CloudOff} color="neutral" size={16} />
      <Text variant="label" className="text-neutral">
        {t('sync.offline')}
      </Text>
      <Text variant="secondary" className="grow text-neutral">
        {timeZone && updateTimes.length > 0
          ? t('sync.updatedAt', {
              time: formatTimeRelativeTo(Math.min(...updateTimes), now, timeZone),
            })
          : null}
      </Text>
      {unsentCount > 0 && (
        <Text variant="label" className="text-neutral">
          {t('sync.unsentCount', { count: unsentCount })}
        </Text>
      )}
    </View>
  );
}
