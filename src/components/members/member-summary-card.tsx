import type { LucideIcon } from 'lucide-react-native';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import { Linking, View } from 'react-native';

import type { Member } from '@/api/schema';
import { ListRow, RowGroup } from '@/components/common/list-row';
import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { useIsLargeTextLayout, useIsNarrowLayout } from '@/hooks/common/use-layout';
import { useTimeZone } from '@/hooks/departments/use-department';
import { formatDate } from '@/lib/dates';
import { toZonedDate } from '@/lib/instants';
import { buildEmailUrl, buildPhoneUrl } from '@/lib/members';
import { showToast } from '@/stores/toasts';
import { t } from '@/translations';

import { MemberStatusBadge } from './member-status-badge';

export function MemberSummaryCard({ member }: { member: Member }) {
  const { name, rank, role, stationName, phone, email } = member;
  const joinedDate = formatDate(toZonedDate(member.joinedAt, useTimeZone()), 'shortMonthYear');

  const isNarrow = useIsNarrowLayout();
  const isLargeText = useIsLargeTextLayout();
  return (
    <RowGroup>
      <View className="gap-3 p-4">
        <View className="flex-row items-center gap-3">
          {!isLargeText && (
            <Avatar isLarge name={name} tone={member.active ? 'primary' : 'neutral'} />
          )}
          <View className="flex-1">
            <Text selectable variant={isNarrow ? 'heading' : 'title'}>
              {name}
            </Text>
            {rank !== '' && <Text className="text-muted">{rank}</Text>}
          </View>
        </View>
        <View className="flex-row flex-wrap items-center gap-2">
          <Badge tone="primary" label={t(`members.roles.${role}`)} />
          {stationName !== null && <Badge label={stationName} />}
          <MemberStatusBadge member={member} />
          <Text variant="secondary">{t('members.detail.joined', { date: joinedDate })}</Text>
        </View>
      </View>
      {phone !== null && (
        <ContactRow
          icon={Phone}
          label={t('members.detail.call')}
          value={phone}
          url={buildPhoneUrl(phone)}
        />
      )}
      {email !== null && (
        <ContactRow
          icon={Mail}
          label={t('members.detail.sendEmail')}
          value={email}
          url={buildEmailUrl(email)}
        />
      )}
    </RowGroup>
  );
}

interface ContactRowProps {
  icon: LucideIcon;
  label: string;
  value: string;
  url: string | undefined;
}

function ContactRow({ icon, label, value, url }: ContactRowProps) {
  return (
    <ListRow
      title={label}
      subtitle={value}
      leading={<IconTile icon={icon} tone="primary" />}
      onPress={url ? () => openContactUrl(url) : undefined}
    />
  );
}

function openContactUrl(url: string) {
  Linking.openURL(url).catch(() => showToast(t('members.detail.noApp'), 'danger'));
}
