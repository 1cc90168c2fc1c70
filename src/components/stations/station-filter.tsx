import { FilterMenu } from '@/components/common/filter-bar';
import { useStationOptions } from '@/hooks/stations/use-stations';
import { t } from '@/translations';

interface StationFilterProps {
  value: string | null;
  onChange: (stationId: string | null) => void;
}

/** A chip for a `FilterBar`. It renders nothing in a department with no stations. */
export function StationFilter(props: StationFilterProps) {
  const options = useStationOptions();
  if (options.length === 0) return null;
  return <FilterMenu label={t('stations.station')} options={options} {...props} />;
}
