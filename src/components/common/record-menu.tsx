import { type Href, router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';

import { useDisclosure } from '@/hooks/common/use-disclosure';

import { ActionMenu } from './action-menu';
import { ConfirmSheet } from './confirm-sheet';

interface RecordMenuProps {
  title: string;
  editLabel: string;
  editHref: Href;
  deleteLabel: string;
  deleteTitle: string;
  deleteMessage: string;
  isDeleteHidden?: boolean;
  onDelete: () => Promise<void>;
}

/** The menu of a record that can be edited or, after a confirmation, deleted. */
export function RecordMenu({
  title,
  editLabel,
  editHref,
  deleteLabel,
  deleteTitle,
  deleteMessage,
  isDeleteHidden,
  onDelete,
}: RecordMenuProps) {
  const deleteSheet = useDisclosure();
  return (
    <>
      <ActionMenu
        title={title}
        actions={[
          { label: editLabel, icon: Pencil, onPress: () => router.navigate(editHref) },
          {
            label: deleteLabel,
            icon: Trash,
            onPress: deleteSheet.open,
            isDestructive: true,
            isHidden: isDeleteHidden,
          },
        ]}
      />
      <ConfirmSheet
        isDestructive
        title={deleteTitle}
        message={deleteMessage}
        confirmLabel={deleteLabel}
        onConfirm={onDelete}
        {...deleteSheet.props}
      />
    </>
  );
}
