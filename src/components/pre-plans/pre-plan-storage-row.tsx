import { useMutation } from '@tanstack/react-query';
import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { ActivityIndicator } from 'react-native';

import { ListRow } from '@/components/common/list-row';
import { IconButton } from '@/components/ui/icon-button';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { useNow } from '@/hooks/common/use-now';
import { useTheme } from '@/hooks/common/use-theme';
import { useDepartmentServices, useMembership } from '@/hooks/departments/use-department';
import { useStoredPrePlans } from '@/hooks/pre-plans/use-stored-pre-plans';
import { describeError } from '@/lib/errors';
import { formatFileSize } from '@/lib/file-sizes';
import { formatTimeAgo } from '@/lib/instants';
import { joinDetails } from '@/lib/text';
import { showToast } from '@/stores/toasts';
import { t } from '@/translations';

/** The size and age of the stored pre-plans, with a button that refreshes them. */
export function PrePlanStorageRow() {
  const { prePlanStore } = useDepartmentServices();
  const { prePlans, refreshedAt, text, floorPlans } = useStoredPrePlans();
  const { stationName } = useMembership().member;
  const { colors } = useTheme();
  const now = useNow();
  const { mutate: refreshPrePlans, isPending } = useMutation({
    mutationFn: prePlanStore.refreshPrePlans,
    onError: (error) => showToast(describeError(error), 'danger'),
  });

  return (
    <ListRow
      title={t('prePlans.storage.title')}
      subtitle={joinDetails(
        t('prePlans.storage.count', { count: prePlans.length }),
        formatFileSize(text.sizeBytes + floorPlans.sizeBytes),
      )}
      leading={<IconTile icon={HardDriveDownload} />}
      trailing={
        isPending ? (
          <ActivityIndicator
            aria-label={t('common.loading')}
            className="w-12"
            color={colors.primary}
          />
        ) : (
          <IconButton
            icon={RefreshCw}
            color="primary"
            label={t('prePlans.storage.refresh')}
            onPress={refreshPrePlans}
          />
        )
      }
    >
      <Text variant="secondary">
        {refreshedAt === null
          ? t('prePlans.storage.neverRefreshed')
          : t('prePlans.storage.refreshed', { age: formatTimeAgo(refreshedAt, now) })}
      </Text>
      {floorPlans.missingCount > 0 && (
        <Text variant="secondary" className="text-warning">
          {t('prePlans.storage.missingFloorPlans', { count: floorPlans.missingCount })}
        </Text>
      )}
      {(text.isTruncated || floorPlans.isTruncated) && (
        <Text variant="secondary" className="text-warning">
          {stationName
            ? t('prePlans.storage.limitedToStation', { station: stationName })
            : t('prePlans.storage.limited')}
        </Text>
      )}
    </ListRow>
  );
}
