import { type Href, router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { ActivityRow } from '@/components/activity/activity-row';
import { NoActivity } from '@/components/activity/no-activity';
import { DividedRows } from '@/components/common/list-row';
import { QueryContent } from '@/components/common/query-content';
import { GroupHeading } from '@/components/common/section';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { TabBar } from '@/components/ui/tab-bar';
import { useRecentActivity } from '@/hooks/activity/use-activity';
import { useMembership, usePermission } from '@/hooks/departments/use-department';
import { useMemberResponses } from '@/hooks/members/use-member';
import { t } from '@/translations';

import { NoResponses, ResponseRow } from './member-responses';

const RECENT_ROW_COUNT = 5;
const TABS = ['responses', 'activity'] as const;
const TAB_OPTIONS = TABS.map((value) => ({ value, label: t(`members.detail.tabs.${value}`) }));

export function MemberHistoryCard({ memberId }: { memberId: string }) {
  const [tab, setTab] = useState<(typeof TABS)[number]>('responses');
  const isOwnRecord = useMembership().member.id === memberId;
  const canViewAttendance = usePermission('manage_training');

  if (!isOwnRecord && !canViewAttendance) {
    return (
      <>
        <GroupHeading title={t('members.detail.tabs.activity')} />
        <Card>
          <RecentActivity memberId={memberId} />
        </Card>
      </>
    );
  }
  return (
    <Card>
      <TabBar options={TAB_OPTIONS} value={tab} onChange={setTab} />
      <View role="tabpanel">
        {tab === 'responses' ? (
          <RecentResponses memberId={memberId} />
        ) : (
          <RecentActivity memberId={memberId} />
        )}
      </View>
    </Card>
  );
}

function RecentResponses({ memberId }: { memberId: string }) {
  return (
    <QueryContent isCompact query={useMemberResponses(memberId)}>
      {(responses) => (
        <DividedRows>
          {responses.length === 0 && <NoResponses isCompact />}
          {responses.slice(0, RECENT_ROW_COUNT).map((response) => (
            <ResponseRow key={response.id} response={response} />
          ))}
          {responses.length > RECENT_ROW_COUNT && (
            <ShowAllButton href={`/members/${memberId}/responses`} />
          )}
        </DividedRows>
      )}
    </QueryContent>
  );
}

function RecentActivity({ memberId }: { memberId: string }) {
  return (
    <QueryContent isCompact query={useRecentActivity({ memberId, limit: RECENT_ROW_COUNT })}>
      {({ items, nextCursor }) => (
        <DividedRows>
          {items.length === 0 && <NoActivity isCompact />}
          {items.map((entry) => (
            <ActivityRow key={entry.id} showsDate entry={entry} />
          ))}
          {nextCursor !== null && <ShowAllButton href={`/activity?memberId=${memberId}`} />}
        </DividedRows>
      )}
    </QueryContent>
  );
}

function ShowAllButton({ href }: { href: Href }) {
  return (
    <Button
      variant="link"
      label={t('members.detail.showAll')}
      onPress={() => router.navigate(href)}
    />
  );
}
