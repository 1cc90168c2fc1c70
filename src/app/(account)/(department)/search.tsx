import { useLocalSearchParams } from 'expo-router';

import { SearchScreen } from '@/components/search/search-screen';
import { parseSearchParams } from '@/lib/incident-search';

export default function SearchRoute() {
  const filter = parseSearchParams(useLocalSearchParams());
  return <SearchScreen key={JSON.stringify(filter)} initialFilter={filter} />;
}
