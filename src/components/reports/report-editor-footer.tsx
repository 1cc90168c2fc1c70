import { useMutation } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useCallback } from 'react';
import { Keyboard, View } from 'react-native';

import { navigateAfterSave } from '@/components/common/navigation';
import { Notice } from '@/components/common/notice';
import { useAnnouncement } from '@/components/common/use-announcement';
import { Button } from '@/components/ui/button';
import { useFormSubmit } from '@/hooks/common/use-form-submit';
import { useIsOffline } from '@/hooks/common/use-services';
import { useDepartmentServices } from '@/hooks/departments/use-department';
import { useDraftState } from '@/hooks/reports/use-report-drafts';
import type { ReportEditorState } from '@/hooks/reports/use-report-editor';
import { describeError, describeErrorCode, describeFieldErrorCode } from '@/lib/errors';
import { type ConflictCode, findConflictCode } from '@/lib/report-conflicts';
import { getFieldLabel, REPORT_FIELDS } from '@/lib/report-form';
import { isReportMutation } from '@/services/reports/report-queue';
import { reloadReport } from '@/services/reports/report-reconciliation';
import type { ReportDraft } from '@/stores/report-drafts';
import { hideToast, showToast } from '@/stores/toasts';
import { t } from '@/translations';

interface FooterProps {
  incidentId: string;
  /** The author according to the server. */
  authorName: string | undefined;
}

export function ReportEditorFooter({
  editor,
  ...props
}: FooterProps & { editor: ReportEditorState }) {
  const { mediaUploads, syncQueue } = useDepartmentServices();
  const { incidentId } = props;
  const { rejection } = useDraftState(incidentId);
  const isOffline = useIsOffline();

  // A toast would repeat this footer's notice, and cover the narrative on a small phone.
  useFocusEffect(
    useCallback(
      () => syncQueue.suppressRejectionToasts((mutation) => isReportMutation(mutation, incidentId)),
      [syncQueue, incidentId],
    ),
  );

  function saveAndLeave() {
    editor.saveDraft();
    showToast(t(isOffline ? 'reports.editor.draftSavedOffline' : 'reports.editor.draftSaved'));
    navigateAfterSave();
  }

  const submitForm = useFormSubmit(editor.form, ({ photoKeys }) => {
    if (mediaUploads.hasPermanentFailure(photoKeys)) {
      const message = t('reports.editor.removeFailedPhotos');
      return editor.form.setError('photoKeys', { message }, { shouldFocus: true });
    }
    editor.submitDraft();
    // The mutation's handler confirms the submission, once the server has acknowledged it.
    if (isOffline) showToast(t('reports.queued.offlineToast'));
    else if (!mediaUploads.areUploaded(photoKeys)) showToast(t('reports.queued.uploadingToast'));
    navigateAfterSave();
  });

  const conflictCode = findConflictCode(rejection?.code);
  if (conflictCode) return <ConflictActions code={conflictCode} {...props} />;

  return (
    <>
      {rejection && (
        <RejectionNotice
          title={describeRejection(rejection)}
          message={t('reports.editor.textKept')}
        />
      )}
      <View className="flex-row gap-2">
        <Button
          variant="outline"
          className="flex-1 px-2"
          label={t('reports.editor.saveDraft')}
          onPress={saveAndLeave}
        />
        <Button className="flex-1 px-2" label={t('reports.editor.submit')} onPress={submitForm} />
      </View>
    </>
  );
}

function RejectionNotice({ title, message }: { title: string; message: string }) {
  useAnnouncement(title);
  return <Notice tone="danger" title={title} message={message} />;
}

function describeRejection({ code, fieldErrors: [error] }: NonNullable<ReportDraft['rejection']>) {
  const field = REPORT_FIELDS.find((name) => error?.field.startsWith(name));
  return error && field
    ? `${getFieldLabel(field)}: ${describeFieldErrorCode(error.code)}`
    : describeErrorCode(code);
}

function ConflictActions({ code, incidentId, authorName }: FooterProps & { code: ConflictCode }) {
  const department = useDepartmentServices();
  const reload = useMutation({
    mutationFn: () => reloadReport(department, incidentId),
    onMutate: Keyboard.dismiss,
    // A toast raised before the editor opened asks for the reload that has just happened.
    onSuccess: hideToast,
    onError: (error) => showToast(describeError(error), 'danger'),
  });
  const name = authorName ?? t('reports.conflict.unknownAuthor');

  return (
    <>
      <RejectionNotice
        title={
          code === 'version_conflict'
            ? t('errors.codes.version_conflict')
            : t(`reports.conflict.titles.${code}`, { name })
        }
        message={t('reports.conflict.message')}
      />
      <Button
        icon={RefreshCw}
        label={t('reports.conflict.reload')}
        isBusy={reload.isPending}
        onPress={reload.mutate}
      />
    </>
  );
}
