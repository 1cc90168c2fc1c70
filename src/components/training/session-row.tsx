import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import { View } from 'react-native';

import type { TrainingSessionSummary } from '@/api/schema';
import { ListRow } from '@/components/common/list-row';
import { Badge, BadgeRow } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { usePermission, useToday } from '@/hooks/departments/use-department';
import { formatShortDate } from '@/lib/dates';
import { joinDetails } from '@/lib/text';
import { t } from '@/translations';

import { CATEGORY_ICONS } from './categories';

export function SessionRow({ session }: { session: TrainingSessionSummary }) {
  // Without the permission, `attendeeIds` holds only the signed-in member.
  const canViewAttendance = usePermission('manage_training');
  const today = useToday();
  const isPlanned = session.date > today;

  return (
    <ListRow
      title={session.topic}
      subtitle={joinDetails(
        formatShortDate(session.date, today),
        t(`training.categories.${session.category}`),
      )}
      leading={<IconTile icon={CATEGORY_ICONS[session.category]} tone="primary" />}
      trailingText={
        <>
          <Text variant="strong">{t('training.hoursShort', { hours: session.hours })}</Text>
          {!isPlanned && canViewAttendance && <AttendeeCount count={session.attendeeIds.length} />}
        </>
      }
      onPress={() => router.navigate(`/training/${session.id}`)}
    >
      {isPlanned && (
        <BadgeRow>
          <Badge label={t('training.sessions.planned')} />
        </BadgeRow>
      )}
    </ListRow>
  );
}

function AttendeeCount({ count }: { count: number }) {
  return (
    <View
      accessible
      role="img"
      aria-label={t('training.sessions.attendeeCount', { count })}
      className="flex-row items-center gap-1"
    >
      <Icon as={Users} color="muted" size={16} />
      <Text variant="secondary">{count}</Text>
    </View>
  );
}
