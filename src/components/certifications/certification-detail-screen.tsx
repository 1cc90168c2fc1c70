import { router } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { View } from 'react-native';

import type { Certification } from '@/api/schema';
import { ListRow, RowGroup } from '@/components/common/list-row';
import { Notice } from '@/components/common/notice';
import { QueryScreen } from '@/components/common/query-content';
import { Screen, ScreenFooter } from '@/components/common/screen';
import { ScrollContent } from '@/components/common/scroll-content';
import { GroupHeading, LabeledValue, Section } from '@/components/common/section';
import { PhotoGrid } from '@/components/media/photo-grid';
import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import {
  useCertification,
  useMemberCertifications,
} from '@/hooks/certifications/use-certifications';
import { usePermission } from '@/hooks/departments/use-department';
import { listPredecessors } from '@/lib/certifications';
import { formatDate } from '@/lib/dates';
import { t } from '@/translations';

import { CertificationMenu } from './certification-menu';
import { CertificationRow } from './certification-row';
import { ExpiryBadge } from './expiry-badge';

export function CertificationDetailScreen({ id }: { id: string }) {
  const query = useCertification(id);
  return (
    <QueryScreen title={t('certifications.title')} query={query}>
      {(certification) => (
        <CertificationDetail certification={certification} onRefresh={query.refetch} />
      )}
    </QueryScreen>
  );
}

interface CertificationDetailProps {
  certification: Certification;
  onRefresh: () => Promise<unknown>;
}

function CertificationDetail({ certification, onRefresh }: CertificationDetailProps) {
  const { id, memberId, photoKey, supersededById } = certification;
  const canManage = usePermission('manage_training');
  const predecessors = listPredecessors(useMemberCertifications(memberId).data ?? [], id);

  return (
    <Screen
      title={t('certifications.title')}
      actions={
        canManage && (
          <CertificationMenu certification={certification} isRenewal={predecessors.length > 0} />
        )
      }
    >
      <ScrollContent onRefresh={onRefresh}>
        {supersededById !== null && (
          <Notice
            tone="neutral"
            icon={RefreshCw}
            title={t('certifications.detail.superseded')}
            message={t('certifications.detail.openRenewal')}
            onPress={() => router.navigate(`/certifications/${supersededById}`)}
          />
        )}
        <CertificationSummary certification={certification} />
        {photoKey !== null && (
          <Section title={t('certifications.fields.photo')}>
            <PhotoGrid photoKeys={[photoKey]} singleLabel={t('certifications.fields.photo')} />
          </Section>
        )}
        {predecessors.length > 0 && (
          <>
            <GroupHeading title={t('certifications.detail.history')} />
            <RowGroup>
              {predecessors.map((predecessor) => (
                <CertificationRow key={predecessor.id} isHolderHidden certification={predecessor} />
              ))}
            </RowGroup>
          </>
        )}
      </ScrollContent>
      {canManage && supersededById === null && (
        <ScreenFooter>
          <Button
            icon={RefreshCw}
            label={t('certifications.renew.action')}
            onPress={() => router.navigate(`/certifications/${id}/renew`)}
          />
        </ScreenFooter>
      )}
    </Screen>
  );
}

function CertificationSummary({ certification }: { certification: Certification }) {
  const { name, issuer, issuedOn, expiresOn, memberId, memberName } = certification;
  return (
    <RowGroup>
      <View className="gap-4 p-4">
        <View className="gap-2">
          <View className="flex-row">
            <ExpiryBadge certification={certification} />
          </View>
          <Text selectable variant="title">
            {name}
          </Text>
        </View>
        <LabeledValue label={t('certifications.fields.issuer')} value={issuer} />
        <View className="flex-row gap-3">
          <LabeledValue
            className="flex-1"
            label={t('certifications.fields.issuedOn')}
            value={formatDate(issuedOn)}
          />
          {expiresOn !== null && (
            <LabeledValue
              className="flex-1"
              label={t('certifications.detail.validThrough')}
              value={formatDate(expiresOn)}
            />
          )}
        </View>
      </View>
      <ListRow
        hasChevron
        title={memberName}
        leading={<Avatar name={memberName} />}
        onPress={() => router.navigate(`/members/${memberId}`)}
      />
    </RowGroup>
  );
}
