import { router } from 'expo-router';

import type { Certification } from '@/api/schema';
import { ListRow } from '@/components/common/list-row';
import { Avatar } from '@/components/ui/avatar';
import { Text } from '@/components/ui/text';
import { formatDate } from '@/lib/dates';
import { t } from '@/translations';

import { ExpiryBadge } from './expiry-badge';

interface CertificationRowProps {
  certification: Certification;
  /** Shows the issuer in place of the holder, for a list of one member's certifications. */
  isHolderHidden?: boolean;
}

export function CertificationRow({ certification, isHolderHidden }: CertificationRowProps) {
  const { id, name, issuer, memberName, expiresOn } = certification;
  return (
    <ListRow
      title={name}
      subtitle={isHolderHidden ? issuer : memberName}
      leading={!isHolderHidden && <Avatar name={memberName} />}
      status={
        <>
          <ExpiryBadge certification={certification} />
          {expiresOn !== null && (
            <Text variant="caption" maxFontSizeMultiplier={1.4}>
              {certification.supersededById === null
                ? formatDate(expiresOn)
                : t('certifications.supersededExpiry', { date: formatDate(expiresOn) })}
            </Text>
          )}
        </>
      }
      onPress={() => router.navigate(`/certifications/${id}`)}
    />
  );
}
