import type { PropsWithChildren } from 'react';

import type { SheetControlProps } from '@/components/ui/sheet';
import { showToast } from '@/stores/toasts';

import { ConfirmSheet } from './confirm-sheet';
import { useLeaveScreen } from './navigation';

export interface RecordDeletion {
  label: string;
  title: string;
  message: string;
  successMessage: string;
  /** For a screen that still has content without the record, such as a list. */
  staysOnScreen?: boolean;
  onDelete: () => unknown;
}

/** Confirms, deletes a record and leaves its screen. */
export function DeleteRecordSheet({
  label,
  successMessage,
  staysOnScreen,
  onDelete,
  ...sheetProps
}: PropsWithChildren<RecordDeletion & SheetControlProps>) {
  const leaveScreen = useLeaveScreen();

  async function deleteRecord() {
    await onDelete();
    showToast(successMessage);
    if (!staysOnScreen) leaveScreen();
  }

  return (
    <ConfirmSheet isDestructive confirmLabel={label} onConfirm={deleteRecord} {...sheetProps} />
  );
}
