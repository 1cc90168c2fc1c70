import { router } from 'expo-router';

import type { OccupancyContent } from '@/api/schema';
import { useLeaveScreen } from '@/components/common/navigation';
import { useClientId } from '@/hooks/common/use-client-id';
import { useRepeatableCreate } from '@/hooks/common/use-repeatable-create';
import { useOccupancyActions } from '@/hooks/occupancies/use-occupancy-actions';
import { showToast } from '@/stores/toasts';
import { t } from '@/translations';

import { OccupancyForm } from './occupancy-form';

export function NewOccupancyScreen() {
  const leaveScreen = useLeaveScreen();
  const id = useClientId();
  const runCreate = useRepeatableCreate();
  const { createOccupancy, updateOccupancy } = useOccupancyActions();

  async function addOccupancy(content: OccupancyContent) {
    await runCreate({
      id,
      fields: content,
      createRecord: () => createOccupancy({ id, ...content }),
      updateRecord: (changes) => updateOccupancy(id, changes),
    });
    showToast(t('occupancies.form.created'));
    leaveScreen(() => router.replace(`/occupancies/${id}`));
  }

  return <OccupancyForm id={id} onSubmit={addOccupancy} />;
}
