import { router } from 'expo-router';
import Printer from 'lucide-react-native/icons/printer';

import { fetchInspectionNotice } from '@/api/inspections';
import type { Inspection } from '@/api/schema';
import { ScreenFooter } from '@/components/common/screen';
import { Button } from '@/components/ui/button';
import { usePrint } from '@/hooks/printing/use-print';
import { hasOpenFollowUp } from '@/lib/inspections';
import { t } from '@/translations';

interface InspectionFooterProps {
  inspection: Inspection;
  /** Disables printing, because the server renders the notice. */
  isQueued: boolean;
}

export function InspectionFooter({ inspection, isQueued }: InspectionFooterProps) {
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
        isDisabled={isQueued}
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
