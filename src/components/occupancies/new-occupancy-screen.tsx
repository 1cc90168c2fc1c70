import { router } from 'expo-router';

import type { OccupancyContent } from '@/api/schema';
import { useClientId } from '@/hooks/common/use-client-id';
import { useOccupancyActions } from '@/hooks/occupancies/use-occupancy-actions';
import { pickChangedFields } from '@/lib/changed-fields';
import { showToast } from '@/stores/toasts';
import { t } from '@/translations';

import { OccupancyForm } from './occupancy-form';

export function NewOccupancyScreen() {
  const id = useClientId();
  const { createOccupancy, updateOccupancy } = useOccupancyActions();

  async function addOccupancy(content: OccupancyContent) {
    const stored = await createOccupancy({ id, ...content });
    // After a lost response, the server has the first attempt's values and the form may have others.
    const changes = pickChangedFields<OccupancyContent>(stored, content);
    if (Object.keys(changes).length > 0) await updateOccupancy(id, changes);
    showToast(t('occupancies.form.created'));
    router.replace(`/occupancies/${id}`);
  }

  return <OccupancyForm id={id} onSubmit={addOccupancy} />;
}
