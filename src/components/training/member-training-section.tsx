import { router } from 'expo-router';

import type { Member } from '@/api/schema';
import { MemberCertificationsCard } from '@/components/certifications/member-certifications-card';
import { ListRow, RowGroup } from '@/components/common/list-row';
import { GroupHeading } from '@/components/common/section';
import { useMembership, usePermission } from '@/hooks/departments/use-department';
import { useCurrentYear, useMemberTrainingHours } from '@/hooks/training/use-training';
import { t } from '@/translations';

import { MemberHours } from './member-hours';
import { TranscriptButton } from './transcript-button';

/** The training cards of Member Detail. It renders nothing for a viewer who may not read them. */
export function MemberTrainingSection({ member }: { member: Member }) {
  const isOwnRecord = useMembership().member.id === member.id;
  const canManage = usePermission('manage_training');
  return isOwnRecord || canManage ? <TrainingCards member={member} /> : null;
}

function TrainingCards({ member }: { member: Member }) {
  const year = useCurrentYear();
  const hoursQuery = useMemberTrainingHours(member.id, year);

  return (
    <>
      <GroupHeading title={t('certifications.sectionTitle')} />
      <MemberCertificationsCard memberId={member.id} />
      <GroupHeading title={t('training.hours.title')} detail={String(year)} />
      <RowGroup>
        <MemberHours query={hoursQuery} />
        <ListRow
          hasChevron
          title={t('training.record.sessions')}
          onPress={() => router.navigate(`/training/members/${member.id}`)}
        />
      </RowGroup>
      <TranscriptButton memberId={member.id} memberName={member.name} />
    </>
  );
}
