import { router } from 'expo-router';
import Award from 'lucide-react-native/icons/award';
import Plus from 'lucide-react-native/icons/plus';

import { EmptyState } from '@/components/common/empty-state';
import { DividedRows, RowGroup } from '@/components/common/list-row';
import { QueryContent } from '@/components/common/query-content';
import { Button } from '@/components/ui/button';
import { useMemberCertifications } from '@/hooks/certifications/use-certifications';
import { usePermission } from '@/hooks/departments/use-department';
import { t } from '@/translations';

import { CertificationRow } from './certification-row';

/** Omits superseded certifications, which the detail screen of their renewal lists. */
export function MemberCertificationsCard({ memberId }: { memberId: string }) {
  const query = useMemberCertifications(memberId);
  const canManage = usePermission('manage_training');

  return (
    <RowGroup>
      <QueryContent isCompact query={query}>
        {(certifications) =>
          certifications.length === 0 ? (
            <EmptyState
              isCompact
              icon={Award}
              title={t('certifications.empty.member.title')}
              message={t('certifications.empty.member.message')}
            />
          ) : (
            <DividedRows>
              {certifications
                .filter(({ supersededById }) => supersededById === null)
                .map((certification) => (
                  <CertificationRow
                    key={certification.id}
                    isHolderHidden
                    certification={certification}
                  />
                ))}
            </DividedRows>
          )
        }
      </QueryContent>
      {canManage && (
        <Button
          variant="link"
          icon={Plus}
          label={t('certifications.add')}
          onPress={() => router.navigate(`/certifications/new?memberId=${memberId}`)}
        />
      )}
    </RowGroup>
  );
}
