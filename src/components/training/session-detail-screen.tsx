import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import { View } from 'react-native';

import type { TrainingAttendee, TrainingSessionDetail } from '@/api/schema';
import { EmptyState } from '@/components/common/empty-state';
import { ListRow } from '@/components/common/list-row';
import { PagedList } from '@/components/common/paged-list';
import { QueryScreen } from '@/components/common/query-content';
import { ContentColumn, Screen } from '@/components/common/screen';
import { GroupHeading, LabeledValue, Section } from '@/components/common/section';
import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { usePermission, useToday } from '@/hooks/departments/use-department';
import { useTrainingSession } from '@/hooks/training/use-training';
import { formatDate } from '@/lib/dates';
import { joinDetails } from '@/lib/text';
import { t } from '@/translations';

import { CATEGORY_ICONS } from './categories';
import { SessionMenu } from './session-menu';

export function SessionDetailScreen({ id }: { id: string }) {
  const query = useTrainingSession(id);
  const canManage = usePermission('manage_training');
  const title = t('training.sessions.title');

  return (
    <QueryScreen title={title} query={query}>
      {(session) => (
        <Screen title={title} actions={canManage && <SessionMenu session={session} />}>
          <PagedList
            query={{
              data: session.attendees.map((attendee) => ({ id: attendee.memberId, ...attendee })),
              error: query.error,
              refetch: query.refetch,
            }}
            renderItem={(attendee) => <AttendeeRow attendee={attendee} />}
            header={
              <ContentColumn className="gap-3 pt-3">
                <SessionSummary session={session} />
                {canManage ? (
                  <GroupHeading
                    title={t('training.fields.attendees')}
                    detail={String(session.attendees.length)}
                  />
                ) : (
                  <GroupHeading title={t('training.sessions.ownAttendance')} />
                )}
              </ContentColumn>
            }
            emptyState={
              <EmptyState
                isCompact
                icon={Users}
                title={t('training.sessions.noAttendees.title')}
                message={t('training.sessions.noAttendees.message')}
              >
                <Button
                  label={t('training.sessions.noAttendees.action')}
                  onPress={() => router.navigate(`/training/${id}/edit`)}
                />
              </EmptyState>
            }
          />
        </Screen>
      )}
    </QueryScreen>
  );
}

function SessionSummary({ session }: { session: TrainingSessionDetail }) {
  const isPlanned = session.date > useToday();
  return (
    <Section>
      <View className="gap-2">
        <View className="flex-row flex-wrap gap-2">
          <Badge
            tone="primary"
            icon={CATEGORY_ICONS[session.category]}
            label={t(`training.categories.${session.category}`)}
          />
          {isPlanned && <Badge label={t('training.sessions.planned')} />}
        </View>
        <Text selectable variant="title">
          {session.topic}
        </Text>
      </View>
      <View className="flex-row gap-3">
        <LabeledValue
          className="flex-1"
          label={t('training.fields.date')}
          value={formatDate(session.date)}
        />
        <LabeledValue
          className="flex-1"
          label={t('training.fields.hours')}
          value={t('training.hourCount', { count: session.hours })}
        />
      </View>
      <LabeledValue label={t('training.fields.instructor')} value={session.instructor} />
      {isPlanned && <Text variant="secondary">{t('training.sessions.plannedHint')}</Text>}
    </Section>
  );
}

function AttendeeRow({ attendee }: { attendee: TrainingAttendee }) {
  return (
    <ListRow
      hasChevron
      title={attendee.name}
      subtitle={joinDetails(attendee.rank, !attendee.active && t('members.deactivated'))}
      leading={<Avatar name={attendee.name} />}
      onPress={() => router.navigate(`/training/members/${attendee.memberId}`)}
    />
  );
}
