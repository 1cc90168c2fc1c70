import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import Undo from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';

import type { Import, ImportInviteCounts } from '@/api/schema';
import { ConfirmSheet } from '@/components/common/confirm-sheet';
import { navigateBack } from '@/components/common/navigation';
import { ErrorNotice, Notice } from '@/components/common/notice';
import { ScreenFooter } from '@/components/common/screen';
import { Button } from '@/components/ui/button';
import { useDisclosure } from '@/hooks/common/use-disclosure';
import { useImportActions } from '@/hooks/imports/use-imports';
import {
  countRemainingRecords,
  describeImportError,
  formatRecordCount,
  isUndoInterrupted,
} from '@/lib/imports';
import { t } from '@/translations';

/** The footer of an import that is not in progress. */
export function ImportActions({ record }: { record: Import }) {
  const { commitImport, undoImport } = useImportActions();
  const hasRecords = countRemainingRecords(record) > 0;

  function renderMainAction() {
    if (isUndoInterrupted(record)) {
      return (
        <ResumeButton label={t('imports.undo.resume')} onResume={() => undoImport(record.id)} />
      );
    }
    if (record.status === 'failed') {
      return record.fileExpiresAt ? (
        <ResumeButton label={t('imports.resume')} onResume={() => commitImport(record.id)} />
      ) : (
        <Button
          label={t('imports.restart')}
          onPress={() => router.replace(`/imports/new?entityType=${record.entityType}`)}
        />
      );
    }
    if (record.status === 'completed' && record.entityType === 'member' && hasRecords) {
      return <InviteAction id={record.id} />;
    }
    return <Button label={t('common.done')} onPress={navigateBack} />;
  }

  return (
    <ScreenFooter>
      {renderMainAction()}
      {hasRecords && !isUndoInterrupted(record) && <UndoAction record={record} />}
    </ScreenFooter>
  );
}

function ResumeButton({ label, onResume }: { label: string; onResume: () => Promise<void> }) {
  const { mutate, isPending, error } = useMutation({ mutationFn: onResume });
  return (
    <>
      {error && <ErrorNotice message={describeImportError(error)} />}
      <Button label={label} isBusy={isPending} onPress={mutate} />
    </>
  );
}

function InviteAction({ id }: { id: string }) {
  const { inviteMembers } = useImportActions();
  const sheet = useDisclosure();
  const [counts, setCounts] = useState<ImportInviteCounts>();

  return (
    <>
      {counts && <InviteResult {...counts} />}
      {counts ? (
        <Button label={t('common.done')} onPress={navigateBack} />
      ) : (
        <Button icon={Mail} label={t('imports.invites.action')} onPress={sheet.open} />
      )}
      <ConfirmSheet
        title={t('imports.invites.title')}
        message={t('imports.invites.message')}
        confirmLabel={t('imports.invites.confirm')}
        onConfirm={async () => setCounts(await inviteMembers(id))}
        {...sheet.props}
      />
    </>
  );
}

function InviteResult({ invitedCount, remainingCount }: ImportInviteCounts) {
  const title = t('imports.invites.sent', { count: invitedCount });
  if (remainingCount > 0) {
    const message = t('imports.invites.remaining', { count: remainingCount });
    return <Notice title={title} message={message} />;
  }
  if (invitedCount > 0) return <Notice icon={Mail} tone="success" title={title} />;
  return <Notice icon={Mail} tone="neutral" title={t('imports.invites.noneEligible')} />;
}

function UndoAction({ record }: { record: Import }) {
  const { undoImport } = useImportActions();
  const sheet = useDisclosure();
  const records = formatRecordCount(record.entityType, countRemainingRecords(record));

  return (
    <>
      <Button
        variant="outline"
        color="danger"
        icon={Undo}
        label={t(record.status === 'undone' ? 'imports.undo.retry' : 'imports.undo.action')}
        onPress={sheet.open}
      />
      <ConfirmSheet
        isDestructive
        title={t('imports.undo.title')}
        message={t('imports.undo.message', { records })}
        confirmLabel={t('imports.undo.action')}
        onConfirm={() => undoImport(record.id)}
        {...sheet.props}
      />
    </>
  );
}
