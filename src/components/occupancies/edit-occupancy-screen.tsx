import type { Occupancy, OccupancyContent } from '@/api/schema';
import { EditRecordScreen } from '@/components/common/edit-record-screen';
import { navigateBack } from '@/components/common/navigation';
import { useOccupancy } from '@/hooks/occupancies/use-occupancies';
import { useOccupancyActions } from '@/hooks/occupancies/use-occupancy-actions';
import { buildOccupancyChanges } from '@/lib/occupancy-form';
import { showToast } from '@/stores/toasts';
import { t } from '@/translations';

import { OccupancyForm } from './occupancy-form';

export function EditOccupancyScreen({ id }: { id: string }) {
  const { query } = useOccupancy(id);
  const { updateOccupancy } = useOccupancyActions();

  async function saveChanges(original: Occupancy, content: OccupancyContent) {
    await updateOccupancy(id, buildOccupancyChanges(original, content));
    showToast(t('common.saved'));
    navigateBack();
  }

  return (
    <EditRecordScreen title={t('occupancies.edit')} query={query}>
      {(occupancy) => (
        <OccupancyForm
          id={id}
          original={occupancy}
          onSubmit={(content) => saveChanges(occupancy, content)}
        />
      )}
    </EditRecordScreen>
  );
}
