import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { memo, useDeferredValue } from 'react';
import { View } from 'react-native';

import type { Incident, ResponderState } from '@/api/schema';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useIsLargeTextLayout } from '@/hooks/common/use-layout';
import { useNow } from '@/hooks/common/use-now';
import { useTheme } from '@/hooks/common/use-theme';
import { useTimeZone } from '@/hooks/departments/use-department';
import { usePendingPayloads } from '@/hooks/sync/use-queued-mutations';
import { formatUnclearedApparatus } from '@/lib/apparatus-assignments';
import { formatTimeRelativeTo } from '@/lib/instants';
import { isOwnChange } from '@/lib/pending-statuses';
import { joinDetails } from '@/lib/text';
import { getDefaultNextState } from '@/lib/transitions';
import { t } from '@/translations';

import { INCIDENT_TYPE_ICONS, RESPONDER_STATE_ICONS } from './icons';
import { ResponderCount } from './responder-count';

const OPEN_COLORS = { fill: 'bg-danger-fill', text: 'on-fill', accent: 'danger-on-white' } as const;
const ACTIVE_COLORS = {
  fill: 'bg-warning-fill',
  text: 'on-warning-fill',
  accent: 'warning-on-white',
} as const;

const getPalette = ({ status }: Incident) => (status === 'open' ? OPEN_COLORS : ACTIVE_COLORS);

interface LiveIncidentCardProps {
  incident: Incident;
  isButtonDisabled: boolean;
  onChangeStatus: (state: ResponderState) => void;
}

/** An incident in progress, with the member's next status as its one button. */
export function LiveIncidentCard({
  incident,
  isButtonDisabled,
  onChangeStatus,
}: LiveIncidentCardProps) {
  const pending = usePendingPayloads('statusChange', (entry) => isOwnChange(entry, incident));
  // A status change renders the button first, and the summary in a later frame.
  const isPending = useDeferredValue(pending.length > 0);
  const deferredIncident = useDeferredValue(incident);
  const palette = getPalette(deferredIncident);
  const nextState = getDefaultNextState(incident.ownState);

  return (
    <View className={cn('grow rounded-xl', palette.fill)}>
      <LiveIncidentSummary incident={deferredIncident} isPending={isPending} />
      <Button
        label={t(`incidents.states.${nextState}`)}
        icon={RESPONDER_STATE_ICONS[nextState]}
        color={palette.accent}
        isDisabled={isButtonDisabled}
        onPress={() => onChangeStatus(nextState)}
        className="mx-3 mb-3 min-h-14 bg-on-fill"
      />
    </View>
  );
}

const LiveIncidentSummary = memo(function LiveIncidentSummary({
  incident,
  isPending,
}: {
  incident: Incident;
  isPending: boolean;
}) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeTextLayout();
  const openedAt = formatTimeRelativeTo(incident.openedAt, useNow(), useTimeZone());
  const palette = getPalette(incident);
  const textStyle = { color: colors[palette.text] };
  const { ownState, responderCount, onSceneCount } = incident;
  const responseSummary = joinDetails(
    formatUnclearedApparatus(incident),
    responderCount > 0 &&
      t('incidents.liveCounts', { respondingCount: responderCount - onSceneCount, onSceneCount }),
  );

  return (
    <Pressable
      onPress={() => router.navigate(`/incidents/${incident.id}`)}
      className="grow gap-1 px-4 py-3"
    >
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <Icon as={INCIDENT_TYPE_ICONS[incident.type]} color={palette.text} size={18} />
        <Text
          variant="label"
          maxFontSizeMultiplier={1.4}
          className={cn('flex-1', isLargeText ? 'min-w-48' : 'min-w-16')}
          style={textStyle}
        >
          {joinDetails(t(`incidents.types.${incident.type}`), incident.number)}
        </Text>
        <Text variant="secondary" maxFontSizeMultiplier={1.4} style={textStyle}>
          {openedAt}
        </Text>
        <View className="rounded-full bg-on-fill px-2.5 py-1">
          <Text
            maxFontSizeMultiplier={1.4}
            className="font-semibold text-xs"
            style={{ color: colors[palette.accent] }}
          >
            {t(`incidents.statuses.${incident.status}`)}
          </Text>
        </View>
      </View>
      <View className="flex-row items-center gap-3">
        <Text
          numberOfLines={4}
          maxFontSizeMultiplier={1.6}
          className="flex-1 font-bold text-xl"
          style={textStyle}
        >
          {incident.address}
        </Text>
        <ResponderCount incident={incident} color={palette.text} />
      </View>
      {incident.notes !== '' && (
        <Text variant="secondary" numberOfLines={2} style={textStyle}>
          {incident.notes}
        </Text>
      )}
      {responseSummary !== '' && (
        <Text variant="secondary" style={textStyle}>
          {responseSummary}
        </Text>
      )}
      {ownState && (
        <View className="flex-row items-center gap-1.5">
          <Icon as={isPending ? CloudUpload : Check} color={palette.text} size={16} />
          <Text variant="label" className="flex-1" style={textStyle}>
            {joinDetails(t(`incidents.ownStates.${ownState}`), isPending && t('sync.pending'))}
          </Text>
        </View>
      )}
    </Pressable>
  );
});
