import Printer from 'lucide-react-native/icons/printer';

import { fetchTranscriptHtml } from '@/api/training';
import { Button } from '@/components/ui/button';
import { usePrint } from '@/hooks/printing/use-print';
import { t } from '@/translations';

interface TranscriptButtonProps {
  memberId: string;
  memberName: string;
  /** Without it, the transcript covers every year. */
  year?: number;
}

export function TranscriptButton({ memberId, memberName, year }: TranscriptButtonProps) {
  const { printPage, isPrinting } = usePrint();
  return (
    <Button
      variant="outline"
      icon={Printer}
      label={
        year
          ? t('training.record.printYearTranscript', { year })
          : t('training.record.printTranscript')
      }
      isBusy={isPrinting}
      onPress={() =>
        printPage({
          documentName: t('training.record.transcriptName', { name: memberName }),
          fetchHtml: (client) => fetchTranscriptHtml(client, memberId, year),
        })
      }
    />
  );
}
