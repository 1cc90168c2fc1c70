import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import type { Apparatus, Incident } from '@/api/schema';
import { ConfirmSheet } from '@/components/common/confirm-sheet';
import { ErrorNotice } from '@/components/common/notice';
import { Button } from '@/components/ui/button';
import { useFleet } from '@/hooks/apparatus/use-apparatus';
import { useAssignmentActions } from '@/hooks/apparatus/use-assignment-actions';
import { usePolling } from '@/hooks/common/use-polling';
import { isActiveApparatus } from '@/lib/apparatus';
import { listAssignmentWarnings } from '@/lib/apparatus-assignments';
import { describeError } from '@/lib/errors';
import { t } from '@/translations';

import { ApparatusPicker } from './apparatus-picker';

/** Picks apparatus for an incident, and asks first if one is out of service or on another. */
export function AssignApparatusSheet({
  incident,
  onClose,
}: {
  incident: Incident;
  onClose: () => void;
}) {
  const { data: fleet = [] } = useFleet(usePolling());
  const { assignApparatus } = useAssignmentActions(incident.id);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [warnings, setWarnings] = useState<string[]>([]);

  const isAssignable = (apparatus: Apparatus) =>
    isActiveApparatus(apparatus) && !incident.apparatus.some(({ id }) => id === apparatus.id);
  const selected = fleet.filter(isAssignable).filter(({ id }) => selectedIds.includes(id));

  const { mutate, mutateAsync, isPending, error } = useMutation({
    async mutationFn() {
      for (const { id } of selected) await assignApparatus(id);
    },
    onSuccess: onClose,
  });

  function submitSelection() {
    const selectionWarnings = selected.flatMap(listAssignmentWarnings);
    if (selectionWarnings.length > 0) setWarnings(selectionWarnings);
    else mutate();
  }

  return (
    <>
      <ApparatusPicker
        title={t('apparatus.assign.action')}
        isOpen={warnings.length === 0}
        onClose={onClose}
        isListed={isAssignable}
        selectedIds={selectedIds}
        onChange={setSelectedIds}
        toolbar={error && <ErrorNotice message={describeError(error)} />}
        headerAction={
          <Button
            label={t('apparatus.assign.submit', { count: selected.length })}
            isDisabled={selected.length === 0}
            isBusy={isPending}
            onPress={submitSelection}
          />
        }
      />
      <ConfirmSheet
        title={t('apparatus.assign.warningTitle')}
        message={warnings.join('\n\n')}
        confirmLabel={t('apparatus.assign.confirm')}
        isOpen={warnings.length > 0}
        onClose={() => setWarnings([])}
        onConfirm={mutateAsync}
      />
    </>
  );
}
