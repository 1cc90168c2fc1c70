import Trash from 'lucide-react-native/icons/trash';

import { IconButton } from '@/components/ui/icon-button';
import { useDisclosure } from '@/hooks/common/use-disclosure';
import { showToast } from '@/stores/toasts';

import { ConfirmSheet } from './confirm-sheet';
import { navigateBack } from './navigation';

interface DeleteRecordButtonProps {
  label: string;
  title: string;
  message: string;
  successMessage: string;
  onDelete: () => unknown;
}

/** A form's header button, which confirms, deletes the form's record and leaves the screen. */
export function DeleteRecordButton({
  label,
  successMessage,
  onDelete,
  ...sheetProps
}: DeleteRecordButtonProps) {
  const sheet = useDisclosure();

  async function deleteRecord() {
    await onDelete();
    showToast(successMessage);
    navigateBack();
  }

  return (
    <>
      <IconButton icon={Trash} label={label} onPress={sheet.open} />
      <ConfirmSheet
        isDestructive
        confirmLabel={label}
        onConfirm={deleteRecord}
        {...sheetProps}
        {...sheet.props}
      />
    </>
  );
}
