import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm } from 'react-hook-form';

import type { Incident, Report, ResponderStatus } from '@/api/schema';
import { useClientId } from '@/hooks/common/use-client-id';
import { useDepartmentServices, useTimeZone } from '@/hooks/departments/use-department';
import { buildPrefilledValues, buildStoredValues, createSubmissionSchema } from '@/lib/report-form';
import {
  enqueueReportSave,
  enqueueReportSubmit,
  getReportRecordKey,
} from '@/services/reports/report-sync';
import { INITIAL_REPORT_VERSION, type ReportDraft } from '@/stores/report-drafts';

import { useReportSyncState } from './use-report-sync-state';

const AUTOSAVE_DEBOUNCE_MS = 2000;

/** Holds the report form, and stores each edit on the phone before it queues a save. */
export function useReportEditor(
  incident: Incident,
  timeline: ResponderStatus[],
  report: Report | undefined,
) {
  const department = useDepartmentServices();
  const { reportDrafts, syncQueue } = department;
  const { errorCode } = useReportSyncState(incident.id);
  const newReportId = useClientId();

  const [initialDraft] = useState((): ReportDraft => {
    const stored = reportDrafts.getDraft(incident.id);
    if (stored && (stored.isDirty || !report || stored.version >= report.version)) return stored;
    return {
      reportId: report?.id ?? newReportId,
      version: report?.version ?? INITIAL_REPORT_VERSION,
      values: report ? buildStoredValues(report) : buildPrefilledValues(incident, timeline),
      isDirty: false,
    };
  });

  const form = useForm({
    resolver: zodResolver(createSubmissionSchema(useTimeZone())),
    defaultValues: initialDraft.values,
  });

  function storeDraft(): ReportDraft {
    const stored = reportDrafts.getDraft(incident.id);
    const base = stored && stored.version >= initialDraft.version ? stored : initialDraft;
    const draft = { ...base, values: form.getValues(), isDirty: true };
    reportDrafts.setDraft(incident.id, draft);
    return draft;
  }

  function removeUnsendableMutations() {
    syncQueue.removeMutations(
      ({ recordKey, status }) =>
        recordKey === getReportRecordKey(incident.id) && status !== 'pending',
    );
  }

  const handleEdit = useEffectEvent(() => {
    const draft = storeDraft();
    // After a rejection, each automatic save would only be rejected again.
    if (!errorCode) enqueueReportSave(department, incident, draft, AUTOSAVE_DEBOUNCE_MS);
  });
  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: () => handleEdit() }),
    [form],
  );

  return {
    form,

    saveDraft() {
      removeUnsendableMutations();
      enqueueReportSave(department, incident, storeDraft());
    },

    submitDraft() {
      removeUnsendableMutations();
      enqueueReportSubmit(department, incident, storeDraft());
    },
  };
}
