import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Siren from 'lucide-react-native/icons/siren';
import { View } from 'react-native';

import type { Apparatus } from '@/api/schema';
import { Notice } from '@/components/common/notice';
import { LabeledValue } from '@/components/common/section';
import { PendingMarker } from '@/components/sync/pending-marker';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useNow } from '@/hooks/common/use-now';
import { useTimeZone } from '@/hooks/departments/use-department';
import { useEquipmentChecks } from '@/hooks/equipment/use-equipment-checks';
import { formatLastCheck } from '@/lib/apparatus';
import { findLatestOdometer } from '@/lib/equipment-checks';
import { formatDateTime } from '@/lib/instants';
import { isMutationOfKind } from '@/stores/sync-queue';
import { t } from '@/translations';

import { ApparatusIcon } from './apparatus-icon';
import { ApparatusStatusBadge } from './apparatus-status-badge';

export function ApparatusSummary({ apparatus }: { apparatus: Apparatus }) {
  const timeZone = useTimeZone();
  return (
    <>
      {apparatus.removedAt !== null && (
        <Notice
          tone="neutral"
          icon={Archive}
          title={t('apparatus.detail.removedTitle', {
            time: formatDateTime(apparatus.removedAt, timeZone),
          })}
          message={t('apparatus.detail.removedMessage')}
        />
      )}
      <SummaryCard apparatus={apparatus} />
      {apparatus.currentIncidents.map(({ id, number, address }) => (
        <Notice
          key={id}
          tone="primary"
          icon={Siren}
          title={t('apparatus.onIncident', { number })}
          message={address}
          onPress={() => router.navigate(`/incidents/${id}`)}
        />
      ))}
    </>
  );
}

function SummaryCard({ apparatus }: { apparatus: Apparatus }) {
  const now = useNow();
  const odometer = findLatestOdometer(useEquipmentChecks(apparatus.id).data);

  return (
    <Card className="gap-3 p-4">
      <View className="flex-row flex-wrap gap-2">
        <ApparatusStatusBadge apparatus={apparatus} />
        {apparatus.isCheckDue && (
          <Badge tone="warning" icon={ClockAlert} label={t('apparatus.checkDue')} />
        )}
      </View>
      <View className="flex-row items-center gap-3">
        <ApparatusIcon kind={apparatus.kind} />
        <View className="flex-1">
          <Text variant="title">{apparatus.unitNumber}</Text>
          <Text variant="secondary">{formatLastCheck(apparatus.lastCheckedAt, now)}</Text>
          <PendingMarker
            matches={(mutation) =>
              isMutationOfKind(mutation, 'equipmentCheck') &&
              mutation.payload.apparatusId === apparatus.id
            }
          />
        </View>
      </View>
      {(odometer !== null || apparatus.vin !== null) && (
        <View className="flex-row flex-wrap gap-x-2 gap-y-2 border-t border-border pt-3">
          {odometer !== null && (
            <LabeledValue
              className="grow"
              label={t('apparatus.check.odometer')}
              value={t('apparatus.check.odometerValue', { odometer })}
            />
          )}
          {apparatus.vin !== null && (
            <LabeledValue
              className="shrink grow"
              label={t('apparatus.detail.vin')}
              value={apparatus.vin}
            />
          )}
        </View>
      )}
    </Card>
  );
}
