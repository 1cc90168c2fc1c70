import Trash from 'lucide-react-native/icons/trash';

import { IconButton } from '@/components/ui/icon-button';
import { useDisclosure } from '@/hooks/common/use-disclosure';

import { DeleteRecordSheet, type RecordDeletion } from './delete-record-sheet';

/** A form's header button, which confirms, deletes the form's record and leaves the screen. */
export function DeleteRecordButton(deletion: RecordDeletion) {
  const sheet = useDisclosure();
  return (
    <>
      <IconButton icon={Trash} label={deletion.label} onPress={sheet.open} />
      <DeleteRecordSheet {...deletion} {...sheet.props} />
    </>
  );
}
