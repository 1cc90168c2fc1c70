import { router } from 'expo-router';

import { buildSearchParams, type SearchFilter } from '@/lib/incident-search';

export function openSearch(filter: SearchFilter = {}): void {
  router.navigate({ pathname: '/search', params: buildSearchParams(filter) });
}
