import { type Href, router } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Siren from 'lucide-react-native/icons/siren';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ListRow } from '@/components/common/list-row';
import { ResponderStateBadge } from '@/components/incidents/badges';
import { INCIDENT_TYPE_ICONS } from '@/components/incidents/icons';
import { SyncStatusRow } from '@/components/sync/sync-status-row';
import { Avatar } from '@/components/ui/avatar';
import { Divider } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { useMembership } from '@/hooks/departments/use-department';
import { useIncidentsInProgress } from '@/hooks/incidents/use-incidents';
import { joinDetails } from '@/lib/text';
import { isActiveState } from '@/lib/transitions';
import { t } from '@/translations';

interface DrawerContentProps {
  isVisible: boolean;
  onNavigate: () => void;
}

export function DrawerContent({ isVisible, onNavigate }: DrawerContentProps) {
  const insets = useSafeAreaInsets();
  const { department, member } = useMembership();
  const { data: incidents } = useIncidentsInProgress();
  const ownIncidents = incidents?.filter(({ ownState }) => isActiveState(ownState)) ?? [];

  function openRoute(href: Href) {
    onNavigate();
    router.navigate(href);
  }

  if (!isVisible) return null;
  return (
    <ScrollView
      className="border-r border-border"
      contentContainerStyle={{
        flexGrow: 1,
        paddingTop: insets.top,
        paddingBottom: insets.bottom,
        paddingLeft: insets.left,
      }}
    >
      <View className="gap-3 p-4 pt-6">
        <Avatar isLarge name={member.name} />
        <View>
          <Text variant="heading">{member.name}</Text>
          <Text variant="secondary">
            {joinDetails(member.rank, t(`members.roles.${member.role}`))}
          </Text>
        </View>
      </View>
      <Divider />

      <View className="grow py-4">
        <Text variant="label" role="heading" className="px-4 text-muted">
          {t('common.drawer.myStatus')}
        </Text>
        {ownIncidents.length === 0 && (
          <ListRow
            title={t(incidents ? 'common.drawer.notOnCall' : 'common.unknown')}
            subtitle={incidents && t('home.callsInProgress', { count: incidents.length })}
            leading={<IconTile icon={Siren} />}
          />
        )}
        {ownIncidents.map(({ id, address, type, number, ownState }) => (
          <ListRow
            key={id}
            leading={<IconTile icon={INCIDENT_TYPE_ICONS[type]} tone="danger" />}
            title={address}
            subtitle={joinDetails(t(`incidents.types.${type}`), number)}
            onPress={() => openRoute(`/incidents/${id}`)}
          >
            <View className="items-start pt-1">
              {ownState && <ResponderStateBadge state={ownState} />}
            </View>
          </ListRow>
        ))}
      </View>

      <Divider />
      <SyncStatusRow onPress={() => openRoute('/unsent')} />
      <ListRow
        title={t('departments.switch')}
        subtitle={department.name}
        leading={<IconTile icon={ArrowLeftRight} />}
        onPress={() => openRoute('/departments')}
      />
    </ScrollView>
  );
}
