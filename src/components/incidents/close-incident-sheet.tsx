import type { IncidentDetail } from '@/api/schema';
import { ConfirmSheet } from '@/components/common/confirm-sheet';
import type { SheetControlProps } from '@/components/ui/sheet';
import { useIncidentActions } from '@/hooks/incidents/use-incident-actions';
import { isActiveState, listCurrentStatuses } from '@/lib/transitions';
import { showToast } from '@/stores/toasts';
import { t } from '@/translations';

interface CloseIncidentSheetProps extends SheetControlProps {
  incident: IncidentDetail;
}

/** Confirms closing, and names the members whom it would force-clear. */
export function CloseIncidentSheet({ incident, ...sheetProps }: CloseIncidentSheetProps) {
  const { closeIncident } = useIncidentActions();
  const unclearedNames = listCurrentStatuses(incident.timeline)
    .filter(({ state }) => isActiveState(state))
    .map(({ memberName }) => memberName);
  const forceClear = unclearedNames.length > 0;

  async function confirmClosing() {
    await closeIncident(incident.id, { forceClear });
    showToast(t('incidents.close.done'));
  }

  return (
    <ConfirmSheet
      isDestructive={forceClear}
      title={t('incidents.close.title', { number: incident.number })}
      message={
        forceClear
          ? t('incidents.close.forceMessage', {
              count: unclearedNames.length,
              names: unclearedNames.join(', '),
            })
          : t('incidents.close.message')
      }
      confirmLabel={t(forceClear ? 'incidents.close.forceAction' : 'incidents.close.action')}
      onConfirm={confirmClosing}
      {...sheetProps}
    />
  );
}
