import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Printer from 'lucide-react-native/icons/printer';
import Trash from 'lucide-react-native/icons/trash';

import { fetchInspectionNotice } from '@/api/inspections';
import type { Inspection } from '@/api/schema';
import { ActionMenu } from '@/components/common/action-menu';
import { ConfirmSheet } from '@/components/common/confirm-sheet';
import { navigateBack } from '@/components/common/navigation';
import { ScreenFooter } from '@/components/common/screen';
import { Button } from '@/components/ui/button';
import { useDisclosure } from '@/hooks/common/use-disclosure';
import { useDeleteInspection } from '@/hooks/inspections/use-inspections';
import { usePrint } from '@/hooks/printing/use-print';
import { hasOpenFollowUp } from '@/lib/inspections';
import { showToast } from '@/stores/toasts';
import { t } from '@/translations';

interface InspectionActionsProps {
  inspection: Inspection;
  /** Whether the server lacks the inspection or its last edit. */
  isUnsent: boolean;
}

export function InspectionMenu({ inspection, isUnsent }: InspectionActionsProps) {
  const deleteInspection = useDeleteInspection();
  const deleteSheet = useDisclosure();

  async function confirmDeletion() {
    await deleteInspection(inspection);
    showToast(t('inspections.delete.done'));
    navigateBack();
  }

  return (
    <>
      <ActionMenu
        title={t('inspections.title')}
        actions={[
          {
            label: t('inspections.edit'),
            icon: Pencil,
            onPress: () => router.navigate(`/inspections/${inspection.id}/edit`),
          },
          {
            label: t('inspections.delete.action'),
            icon: Trash,
            onPress: deleteSheet.open,
            isDestructive: true,
            isHidden: isUnsent || inspection.nextInspectionId !== null,
          },
        ]}
      />
      <ConfirmSheet
        isDestructive
        title={t('inspections.delete.title')}
        message={t('inspections.delete.message')}
        confirmLabel={t('inspections.delete.action')}
        onConfirm={confirmDeletion}
        {...deleteSheet.props}
      />
    </>
  );
}

export function InspectionFooter({ inspection, isUnsent }: InspectionActionsProps) {
  const { printPage, isPrinting } = usePrint();
  const { id, date } = inspection;

  function printNotice() {
    printPage({
      documentName: t('inspections.noticeName', { date }),
      fetchHtml: (client) => fetchInspectionNotice(client, id),
    });
  }

  return (
    <ScreenFooter className="flex-row flex-wrap">
      <Button
        variant="outline"
        className="grow px-2"
        icon={Printer}
        label={t('inspections.print')}
        isBusy={isPrinting}
        isDisabled={isUnsent}
        onPress={printNotice}
      />
      {hasOpenFollowUp(inspection) && (
        <Button
          className="grow px-2"
          label={t('inspections.followUp.start')}
          onPress={() => router.navigate(`/inspections/${id}/follow-up`)}
        />
      )}
    </ScreenFooter>
  );
}
