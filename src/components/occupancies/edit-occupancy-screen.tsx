import type { Occupancy, OccupancyContent } from '@/api/schema';
import { useLeaveScreen } from '@/components/common/navigation';
import { QueryFormScreen } from '@/components/common/query-content';
import { useOccupancy } from '@/hooks/occupancies/use-occupancies';
import { useOccupancyActions } from '@/hooks/occupancies/use-occupancy-actions';
import { hasChanges } from '@/lib/changed-fields';
import { buildOccupancyChanges } from '@/lib/occupancy-form';
import { showToast } from '@/stores/toasts';
import { t } from '@/translations';

import { OccupancyForm } from './occupancy-form';

export function EditOccupancyScreen({ id }: { id: string }) {
  const leaveScreen = useLeaveScreen();
  const { query } = useOccupancy(id);
  const { updateOccupancy } = useOccupancyActions();

  async function saveChanges(original: Occupancy, content: OccupancyContent) {
    const changes = buildOccupancyChanges(original, content);
    if (hasChanges(changes)) await updateOccupancy(id, changes);
    showToast(t('common.saved'));
    leaveScreen();
  }

  return (
    <QueryFormScreen title={t('occupancies.edit')} query={query}>
      {(occupancy) => (
        <OccupancyForm
          id={id}
          original={occupancy}
          onSubmit={(content) => saveChanges(occupancy, content)}
        />
      )}
    </QueryFormScreen>
  );
}
