import { ContentColumn } from '@/components/common/screen';
import { Button } from '@/components/ui/button';
import { useStationFilter } from '@/hooks/stations/use-station-filter';
import { t } from '@/translations';

import { StationFilter } from './station-filter';

/** `hiddenCount` is the number of incidents in progress that the filter hides. */
export function HomeStationFilter({ hiddenCount }: { hiddenCount: number }) {
  const { hasStations, stationId, setStationId } = useStationFilter();
  if (!hasStations) return null;

  return (
    <ContentColumn className="flex-row flex-wrap items-center justify-between gap-x-2 py-1">
      <StationFilter value={stationId} onChange={setStationId} />
      {hiddenCount > 0 && (
        <Button
          variant="link"
          label={t('stations.hiddenIncidentCount', { count: hiddenCount })}
          onPress={() => setStationId(null)}
        />
      )}
    </ContentColumn>
  );
}
