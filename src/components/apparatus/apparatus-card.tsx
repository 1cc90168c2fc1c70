import { router } from 'expo-router';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Siren from 'lucide-react-native/icons/siren';
import Wrench from 'lucide-react-native/icons/wrench';
import { View } from 'react-native';

import type { Apparatus } from '@/api/schema';
import { Badge, BadgeRow } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { formatLastCheck } from '@/lib/apparatus';
import { joinDetails } from '@/lib/text';
import { t } from '@/translations';

import { ApparatusIcon } from './apparatus-icon';
import { ApparatusStatusBadge } from './apparatus-status-badge';

export function ApparatusCard({ apparatus, now }: { apparatus: Apparatus; now: number }) {
  return (
    <Card>
      <Pressable
        onPress={() => router.navigate(`/apparatus/${apparatus.id}`)}
        className="flex-row gap-3 p-4"
      >
        <ApparatusIcon kind={apparatus.kind} />
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1 pb-0.5">
            <Text variant="strong" numberOfLines={2} className="shrink">
              {apparatus.unitNumber}
            </Text>
            <ApparatusStatusBadge apparatus={apparatus} />
          </View>
          <Text variant="secondary" numberOfLines={2}>
            {joinDetails(apparatus.kind, apparatus.stationName)}
          </Text>
          <Text variant="secondary">{formatLastCheck(apparatus.lastCheckedAt, now)}</Text>
          <ConditionBadges apparatus={apparatus} />
        </View>
      </Pressable>
    </Card>
  );
}

function ConditionBadges({ apparatus }: { apparatus: Apparatus }) {
  const { currentIncidents, isCheckDue, openDefectCount: count } = apparatus;
  if (currentIncidents.length === 0 && !isCheckDue && count === 0) return null;
  return (
    <BadgeRow>
      {currentIncidents.map(({ id, number }) => (
        <Badge key={id} tone="primary" icon={Siren} label={t('apparatus.onIncident', { number })} />
      ))}
      {count > 0 && (
        <Badge tone="danger" icon={Wrench} label={t('apparatus.defects.count', { count })} />
      )}
      {isCheckDue && <Badge tone="warning" icon={ClockAlert} label={t('apparatus.checkDue')} />}
    </BadgeRow>
  );
}
