import { useQuery } from '@tanstack/react-query';

import { deleteNerisSettings, fetchNerisCatalog, saveNerisSettings } from '@/api/neris';
import type { SaveNerisSettingsRequest } from '@/api/schema';
import { useDepartmentServices, useMembership } from '@/hooks/departments/use-department';
import { useRefreshMemberships } from '@/hooks/departments/use-memberships';
import { HOUR_MS } from '@/lib/instants';

/** Returns null while NERIS is disabled. */
export function useNerisSettings() {
  return useMembership().department.neris;
}

export function useNerisCatalog({ enabled = true } = {}) {
  const { client } = useDepartmentServices();
  return useQuery({
    queryKey: ['neris', 'catalog'],
    queryFn: () => fetchNerisCatalog(client),
    // The catalog changes only with the server's version.
    staleTime: HOUR_MS,
    enabled,
  });
}

/** Keeps the catalog on the phone, so that the first report can be written offline. */
export function useNerisCatalogPrefetch(): void {
  useNerisCatalog({ enabled: Boolean(useNerisSettings()) });
}

export function useNerisSettingsActions() {
  const { client } = useDepartmentServices();
  const refreshMemberships = useRefreshMemberships();
  return {
    saveSettings: (settings: SaveNerisSettingsRequest) =>
      saveNerisSettings(client, settings).then(refreshMemberships),
    deleteSettings: () => deleteNerisSettings(client).then(refreshMemberships),
  };
}
