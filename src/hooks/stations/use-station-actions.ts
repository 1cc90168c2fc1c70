import { createStation, deleteStation, updateStation } from '@/api/stations';
import { useRepeatableCreate } from '@/hooks/common/use-repeatable-create';
import { useDepartmentServices } from '@/hooks/departments/use-department';
import { useRefreshMemberships } from '@/hooks/departments/use-memberships';
import { ignoreNotFound } from '@/lib/errors';

export function useStationActions() {
  const { client, queryClient } = useDepartmentServices();
  const runCreate = useRepeatableCreate();
  const refreshMemberships = useRefreshMemberships();

  /** Members, incidents and apparatus all show their station's name. */
  function refreshQueries() {
    void queryClient.invalidateQueries();
    void refreshMemberships();
  }

  return {
    async createStation(id: string, name: string) {
      await runCreate({
        id,
        fields: { name },
        createRecord: () => createStation(client, { id, name }),
        updateRecord: () => updateStation(client, id, { name }),
      });
      refreshQueries();
    },
    renameStation: (id: string, name: string) =>
      updateStation(client, id, { name }).then(refreshQueries),
    deleteStation: (id: string) => ignoreNotFound(deleteStation(client, id)).then(refreshQueries),
  };
}
