import { router, useLocalSearchParams } from 'expo-router';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';

import { EmptyState } from '@/components/common/empty-state';
import { ErrorState } from '@/components/common/error-state';
import { FilterBar } from '@/components/common/filter-bar';
import { PagedList } from '@/components/common/paged-list';
import { ContentColumn, Screen } from '@/components/common/screen';
import { ScrollContent } from '@/components/common/scroll-content';
import { GroupHeading } from '@/components/common/section';
import { Card } from '@/components/ui/card';
import {
  useCurrentYear,
  useMemberTrainingHours,
  useTrainingSessions,
} from '@/hooks/training/use-training';
import { isRejection } from '@/lib/errors';
import { t } from '@/translations';

import { MemberHours } from './member-hours';
import { SessionRow } from './session-row';
import { TranscriptButton } from './transcript-button';
import { YearMenu } from './year-menu';

/** One member's hours in a year, above the sessions that they come from. */
export function TrainingRecordScreen({ memberId }: { memberId: string }) {
  const currentYear = useCurrentYear();
  const year = Number(useLocalSearchParams<{ year?: string }>().year) || currentYear;
  const hoursQuery = useMemberTrainingHours(memberId, year);
  const sessionsQuery = useTrainingSessions({
    memberId,
    from: `${year}-01-01`,
    to: `${year}-12-31`,
  });
  const memberName = hoursQuery.data?.memberName;

  if (isRejection(hoursQuery.error)) {
    return (
      <Screen title={t('training.record.title')}>
        <ScrollContent>
          <ErrorState error={hoursQuery.error} onRetry={hoursQuery.refetch} />
        </ScrollContent>
      </Screen>
    );
  }

  return (
    <Screen title={t('training.record.title')} subtitle={memberName}>
      <PagedList
        query={{
          ...sessionsQuery,
          refetch: () => Promise.all([sessionsQuery.refetch(), hoursQuery.refetch()]),
        }}
        renderItem={(session) => <SessionRow session={session} />}
        header={
          <ContentColumn className="gap-3 pt-3">
            <FilterBar>
              <YearMenu year={year} onChange={(value) => router.setParams({ year: value })} />
            </FilterBar>
            <Card>
              <MemberHours query={hoursQuery} />
            </Card>
            {memberName !== undefined && (
              <TranscriptButton memberId={memberId} memberName={memberName} year={year} />
            )}
            <GroupHeading title={t('training.tabs.sessions')} />
          </ContentColumn>
        }
        emptyState={
          <Card>
            <EmptyState
              isCompact
              icon={GraduationCap}
              title={t('training.record.empty.title', { year })}
              message={t('training.record.empty.message')}
            />
          </Card>
        }
      />
    </Screen>
  );
}
