import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';

import type { Report } from '@/api/schema';
import { useDepartmentServices, useTimeZone } from '@/hooks/departments/use-department';
import { hasChanges, pickChangedFields } from '@/lib/changed-fields';
import { mergeValues } from '@/lib/report-conflicts';
import {
  buildStoredValues,
  createSubmissionSchema,
  REPORT_FIELDS,
  type ReportFormValues,
} from '@/lib/report-form';
import { type ReportedIncident, toReportedIncident } from '@/lib/reports';
import { autosaveDraft, saveDraft, submitDraft } from '@/services/reports/report-queue';
import type { ReportDraft } from '@/stores/report-drafts';

import { useDraftState } from './use-report-drafts';

export type ReportEditorState = ReturnType<typeof useReportEditor>;

/** Holds the report form, and stores each edit on the phone before it queues a save. */
export function useReportEditor(
  incident: ReportedIncident,
  report: Report | undefined,
  prefilledValues: ReportFormValues,
) {
  const department = useDepartmentServices();
  const { reportDrafts } = department;
  const { hasDraft } = useDraftState(incident.id);
  const isFocused = useIsFocused();
  const getLatestValues = () =>
    reportDrafts.getDraft(incident.id)?.values ??
    (report ? buildStoredValues(report) : prefilledValues);
  const [initialValues, setInitialValues] = useState(getLatestValues);
  // The editor can open before the timeline has loaded, so it follows the prefill until an edit.
  if (!hasDraft && !report && hasChanges(pickChangedFields(initialValues, prefilledValues))) {
    setInitialValues(prefilledValues);
  }
  const form = useForm({
    resolver: zodResolver(createSubmissionSchema(useTimeZone())),
    defaultValues: initialValues,
  });
  // The form also notifies of a reset, which must not count as an edit.
  const lastValuesRef = useRef(initialValues);
  const hasChanged = (values: ReportFormValues) =>
    hasChanges(pickChangedFields(lastValuesRef.current, values));

  // An edit stores the whole form, so the form must show what that edit replaces. A refetch can
  // change `report`, and a second editor above this one can change the draft.
  const showLatestValues = useEffectEvent(() => {
    const values = getLatestValues();
    if (!hasChanged(values)) return;
    lastValuesRef.current = values;
    form.reset(values);
  });
  useLayoutEffect(() => showLatestValues(), [report, hasDraft, isFocused, initialValues]);

  function buildDraft(): ReportDraft {
    const draft = reportDrafts.getDraft(incident.id) ?? {
      incident: toReportedIncident(incident),
      reportId: report?.id ?? randomUUID(),
      base: report,
      unacknowledgedValues: [],
    };
    return { ...draft, values: form.getValues(), isDirty: true };
  }

  const handleChange = useEffectEvent(() => {
    if (!hasChanged(form.getValues())) return;
    lastValuesRef.current = form.getValues();
    autosaveDraft(department, buildDraft());
  });
  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: () => handleChange() }),
    [form],
  );

  return {
    form,
    initialValues,
    saveDraft: () => saveDraft(department, buildDraft()),
    submitDraft: () => submitDraft(department, buildDraft()),

    /** Merges `values` into the form, as an edit. */
    addValues(values: Partial<ReportFormValues>) {
      const merged = mergeValues(form.getValues(), values);
      for (const field of REPORT_FIELDS.filter((name) => name in values)) {
        form.setValue(field, merged[field], { shouldValidate: form.formState.isSubmitted });
      }
    },
  };
}
