import { type Href, router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';

import { useDisclosure } from '@/hooks/common/use-disclosure';

import { ActionMenu } from './action-menu';
import { DeleteRecordSheet, type RecordDeletion } from './delete-record-sheet';

interface RecordMenuProps {
  title: string;
  editLabel: string;
  editHref: Href;
  deletion: RecordDeletion;
  isDeleteHidden?: boolean;
}

/** The menu of a record that can be edited or, after a confirmation, deleted. */
export function RecordMenu({
  title,
  editLabel,
  editHref,
  deletion,
  isDeleteHidden,
}: RecordMenuProps) {
  const deleteSheet = useDisclosure();
  return (
    <>
      <ActionMenu
        title={title}
        actions={[
          { label: editLabel, icon: Pencil, onPress: () => router.navigate(editHref) },
          {
            label: deletion.label,
            icon: Trash,
            onPress: deleteSheet.open,
            isDestructive: true,
            isHidden: isDeleteHidden,
          },
        ]}
      />
      <DeleteRecordSheet {...deletion} {...deleteSheet.props} />
    </>
  );
}
