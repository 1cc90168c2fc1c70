import { useEffect, useState } from 'react';
import { View } from 'react-native';

import type { Incident, ResponderState } from '@/api/schema';
import { ContentColumn } from '@/components/common/screen';
import { LiveIncidentCard } from '@/components/incidents/live-incident-card';
import { PreviousIncidentsSheet } from '@/components/incidents/previous-incidents-sheet';
import { LocationSharingStatus } from '@/components/location/location-sharing-status';
import { Button } from '@/components/ui/button';
import { useOwnStatus } from '@/hooks/incidents/use-own-status';
import { t } from '@/translations';

const COLLAPSED_CARD_COUNT = 2;
/** Two cards of `basis-80` and the gap between them. */
const TWO_COLUMN_MIN_WIDTH = 652;

/** A press relabels its button and can reorder the cards, so a double tap must not count twice. */
const PRESS_COOLDOWN_MS = 1000;

export function LiveIncidents({ incidents }: { incidents: Incident[] }) {
  const ownStatus = useOwnStatus();
  const [isExpanded, setIsExpanded] = useState(false);
  const [isCoolingDown, setIsCoolingDown] = useState(false);
  const [hasTwoColumns, setHasTwoColumns] = useState(false);
  const visibleIncidents = isExpanded ? incidents : incidents.slice(0, COLLAPSED_CARD_COUNT);
  const respondingIncidents = visibleIncidents.filter(({ ownState }) => ownState === 'responding');

  useEffect(() => {
    if (!isCoolingDown) return;
    const timer = setTimeout(() => setIsCoolingDown(false), PRESS_COOLDOWN_MS);
    return () => clearTimeout(timer);
  }, [isCoolingDown]);

  function changeStatus(incident: Incident, state: ResponderState) {
    ownStatus.setOwnStatus(incident, state);
    setIsCoolingDown(true);
  }

  return (
    <ContentColumn className="gap-3 py-3">
      <View
        className="flex-row flex-wrap gap-3"
        onLayout={({ nativeEvent }) =>
          setHasTwoColumns(nativeEvent.layout.width >= TWO_COLUMN_MIN_WIDTH)
        }
      >
        {visibleIncidents.map((incident) => (
          <View key={incident.id} className="shrink grow basis-80 gap-3">
            <LiveIncidentCard
              incident={incident}
              isButtonDisabled={isCoolingDown}
              onChangeStatus={(state) => changeStatus(incident, state)}
            />
            {!hasTwoColumns && <LocationSharingStatus incident={incident} />}
          </View>
        ))}
      </View>
      {/* Inside a column, the status would make its card shorter than the adjacent one. */}
      {hasTwoColumns && respondingIncidents.length > 0 && (
        <View className="flex-row flex-wrap gap-3">
          {respondingIncidents.map((incident) => (
            <View key={incident.id} className="shrink grow basis-80">
              <LocationSharingStatus incident={incident} />
            </View>
          ))}
        </View>
      )}
      {incidents.length > COLLAPSED_CARD_COUNT && (
        <Button
          variant="outline"
          label={isExpanded ? t('home.showFewer') : t('home.showAll', { count: incidents.length })}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
      <PreviousIncidentsSheet ownStatus={ownStatus} />
    </ContentColumn>
  );
}
