import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { createContext, use } from 'react';
import { View } from 'react-native';

import { FIXED_BAR_MAX_FONT_SCALE, MaxFontScaleContext } from '@/components/ui/font-scale';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useNow } from '@/hooks/common/use-now';
import { useIsOffline } from '@/hooks/common/use-services';
import { DepartmentServicesContext } from '@/hooks/departments/use-department';
import { useSelectedMembership } from '@/hooks/departments/use-memberships';
import { useDataUpdatedAt } from '@/hooks/sync/use-data-updated-at';
import { useQueueSummary } from '@/hooks/sync/use-queue-summary';
import { formatTimeRelativeTo } from '@/lib/instants';
import { type Tone, TONE_CLASSES } from '@/lib/theme';
import { t } from '@/translations';

/** True on the screen that lists the queue, where the banner does not summarize it. */
export const IsQueueListedContext = createContext(false);

/** Says on every screen that the phone is offline, or that the server lacks something queued. */
export function SyncBanner() {
  const isOffline = useIsOffline();
  const { pendingCount, failedCount, isRetrying } = useQueueSummary();
  if (use(IsQueueListedContext)) return isOffline && <OfflineBanner pendingCount={0} />;

  return (
    <>
      {isOffline && <OfflineBanner pendingCount={pendingCount} />}
      {!isOffline && isRetrying && (
        <Banner
          isLink
          tone="warning"
          icon={CloudUpload}
          title={t('sync.unsentCount', { count: pendingCount })}
          detail={t('sync.retrying')}
        />
      )}
      {failedCount > 0 && (
        <Banner
          isLink
          tone="danger"
          icon={CircleAlert}
          title={t('sync.failedCount', { count: failedCount })}
          linkLabel={t('sync.review')}
        />
      )}
    </>
  );
}

function OfflineBanner({ pendingCount }: { pendingCount: number }) {
  const now = useNow();
  const timeZone = useSelectedMembership()?.department.timeZone;
  const updatedAt = useDataUpdatedAt();
  const time = timeZone && updatedAt ? formatTimeRelativeTo(updatedAt, now, timeZone) : undefined;

  return (
    <Banner
      tone="neutral"
      icon={CloudOff}
      title={t('sync.offline')}
      detail={time && t('sync.updatedAt', { time })}
      isLink={pendingCount > 0}
      linkLabel={t('sync.unsentCount', { count: pendingCount })}
    />
  );
}

interface BannerProps {
  tone: Tone;
  icon: LucideIcon;
  title: string;
  detail?: string;
  /** Whether a press opens the unsent items. */
  isLink: boolean;
  linkLabel?: string;
}

function Banner({ tone, icon, title, detail, isLink, linkLabel }: BannerProps) {
  const Container = isLink ? Pressable : View;
  const classes = TONE_CLASSES[tone];
  const unsentPath = use(DepartmentServicesContext) ? '/unsent' : '/departments/unsent';
  return (
    <MaxFontScaleContext value={FIXED_BAR_MAX_FONT_SCALE}>
      <View role="status" aria-live="polite" className={classes.tint}>
        <Container
          onPress={isLink ? () => router.navigate(unsentPath) : undefined}
          className={cn('flex-row items-center gap-2 py-2 pl-4 pr-3', isLink && 'min-h-12')}
        >
          <Icon as={icon} color={tone} size={16} />
          <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
            <Text variant="label" className={classes.text}>
              {title}
            </Text>
            <Text variant="secondary" className={cn('grow', classes.text)}>
              {detail}
            </Text>
            {isLink && linkLabel ? (
              <Text variant="label" className={classes.text}>
                {linkLabel}
              </Text>
            ) : null}
          </View>
          {isLink && <Icon as={ChevronRight} color={tone} size={16} />}
        </Container>
      </View>
    </MaxFontScaleContext>
  );
}
