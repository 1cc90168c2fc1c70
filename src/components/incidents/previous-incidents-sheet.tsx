import { ConfirmSheet } from '@/components/common/confirm-sheet';
import type { OwnStatus } from '@/hooks/incidents/use-own-status';
import { t } from '@/translations';

/** Asks a member who has joined a second incident whether to clear the first. */
export function PreviousIncidentsSheet({ ownStatus }: { ownStatus: OwnStatus }) {
  const { previousIncidents, clearPreviousIncidents, dismissPreviousIncidents } = ownStatus;
  const count = previousIncidents.length;
  const incidents = previousIncidents
    .map(({ address, number }) => `${address} (${number})`)
    .join(', ');

  return (
    <ConfirmSheet
      isOpen={count > 0}
      onClose={dismissPreviousIncidents}
      title={t('incidents.previous.title', { count })}
      message={t('incidents.previous.message', { incidents })}
      confirmLabel={t('incidents.previous.confirm')}
      cancelLabel={t('incidents.previous.cancel', { count })}
      onConfirm={clearPreviousIncidents}
    />
  );
}
