import type { Statistics } from '@/api/schema';
import type { SearchFilter } from '@/lib/incident-search';

export interface StatisticsCardProps {
  statistics: Statistics;
  /** Opens Search with `filter`, applied over the dates and the station of `statistics`. */
  onOpenIncidents: (filter: SearchFilter) => void;
}
