import { useState } from 'react';

import type { Occupancy, OccupancyContent } from '@/api/schema';
import { navigateBack } from '@/components/common/navigation';
import { QueryScreen } from '@/components/common/query-content';
import { useOccupancy } from '@/hooks/occupancies/use-occupancies';
import { useOccupancyActions } from '@/hooks/occupancies/use-occupancy-actions';
import { buildOccupancyChanges } from '@/lib/occupancy-form';
import { showToast } from '@/stores/toasts';
import { t } from '@/translations';

import { OccupancyForm } from './occupancy-form';

export function EditOccupancyScreen({ id }: { id: string }) {
  const { query } = useOccupancy(id);
  return (
    <QueryScreen title={t('occupancies.edit')} query={query}>
      {(occupancy) => <EditOccupancyForm occupancy={occupancy} />}
    </QueryScreen>
  );
}

function EditOccupancyForm({ occupancy }: { occupancy: Occupancy }) {
  const { updateOccupancy } = useOccupancyActions();
  // A refetch can change `occupancy`, but the edits are relative to what the form started with.
  const [original] = useState(occupancy);

  async function saveChanges(content: OccupancyContent) {
    await updateOccupancy(original.id, buildOccupancyChanges(original, content));
    showToast(t('common.saved'));
    navigateBack();
  }

  return <OccupancyForm id={original.id} original={original} onSubmit={saveChanges} />;
}
