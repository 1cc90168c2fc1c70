import { memo } from 'react';

import type { Incident, ResponderStatus } from '@/api/schema';
import { DividedRows, ListRow } from '@/components/common/list-row';
import { PendingMarker } from '@/components/sync/pending-marker';
import { Avatar } from '@/components/ui/avatar';
import { Text } from '@/components/ui/text';
import { useMembership } from '@/hooks/departments/use-department';
import { formatTimeRelativeTo, MINUTE_MS, toEpochMs } from '@/lib/instants';
import { joinDetails } from '@/lib/text';
import { isMutationOfKind } from '@/stores/sync-queue';
import { t } from '@/translations';

import { ResponderStateBadge } from './badges';
import { NoResponders } from './no-responders';

interface StatusListProps {
  incident: Incident;
  entries: ResponderStatus[];
}

export function StatusList({ incident, entries }: StatusListProps) {
  if (entries.length === 0) return <NoResponders incident={incident} />;
  return (
    <DividedRows>
      {entries.map((entry) => (
        <StatusRow key={entry.id} entry={entry} openedAt={incident.openedAt} />
      ))}
    </DividedRows>
  );
}

function describeRecorder({
  isForced,
  memberId,
  recordedBy,
  recordedByName: name,
}: ResponderStatus) {
  if (isForced) return t('incidents.timeline.forcedBy', { name });
  return recordedBy === memberId ? undefined : t('incidents.timeline.enteredBy', { name });
}

const StatusRow = memo(function StatusRow({
  entry,
  openedAt,
}: {
  entry: ResponderStatus;
  openedAt: string;
}) {
  const { department, member } = useMembership();
  const formatEntryTime = (instant: string) =>
    formatTimeRelativeTo(instant, openedAt, department.timeZone);
  const wasDelayed = toEpochMs(entry.changedAt) - toEpochMs(entry.occurredAt) > MINUTE_MS;
  const note = joinDetails(
    describeRecorder(entry),
    wasDelayed && t('incidents.timeline.receivedAt', { time: formatEntryTime(entry.changedAt) }),
  );

  return (
    <ListRow
      title={entry.memberId === member.id ? t('common.you') : entry.memberName}
      subtitle={joinDetails(formatEntryTime(entry.occurredAt), entry.memberRank)}
      leading={<Avatar name={entry.memberName} />}
      status={<ResponderStateBadge state={entry.state} />}
    >
      {note !== '' && <Text variant="caption">{note}</Text>}
      <PendingMarker
        matches={(mutation) =>
          isMutationOfKind(mutation, 'statusChange') && mutation.payload.id === entry.id
        }
      />
    </ListRow>
  );
});
