import { useQuery } from '@tanstack/react-query';

import { fetchMemberships } from '@/api/departments';
import { deleteNerisSettings, fetchNerisCatalog, saveNerisSettings } from '@/api/neris';
import type { SaveNerisSettingsRequest } from '@/api/schema';
import { useDepartmentServices, useMembership } from '@/hooks/departments/use-department';
import { useRefreshMemberships } from '@/hooks/departments/use-memberships';
import { useAccount } from '@/hooks/session/use-account';
import { hasChanges, pickChangedFields } from '@/lib/changed-fields';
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
  const { client, departmentId } = useDepartmentServices();
  const account = useAccount();
  const original = useNerisSettings();
  const refreshMemberships = useRefreshMemberships();
  return {
    async saveSettings(settings: SaveNerisSettingsRequest) {
      const changes = original ? pickChangedFields(original, settings) : settings;
      if (!hasChanges(changes)) return;

      // PUT replaces every field, and another admin may have changed one since `original`.
      const memberships = await fetchMemberships(account.client);
      const latest = memberships.find(({ department }) => department.id === departmentId);
      await saveNerisSettings(client, { ...(latest?.department.neris ?? settings), ...changes });
      await refreshMemberships();
    },
    deleteSettings: () => deleteNerisSettings(client).then(refreshMemberships),
  };
}
