import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm } from 'react-hook-form';

import type { InspectionContent } from '@/api/schema';
import { useDepartmentServices, useToday } from '@/hooks/departments/use-department';
import { useRoster } from '@/hooks/members/use-roster';
import { hasErrorCode } from '@/lib/errors';
import {
  createInspectionSchema,
  type InspectionFormValues,
  reconcileViolations,
} from '@/lib/inspection-form';
import {
  discardInspectionDraft,
  enqueueInspectionSave,
} from '@/services/inspections/inspection-queue';
import type { InspectionDraft } from '@/stores/inspection-drafts';

import { useUnfinishedInspections } from './use-inspection-drafts';
import { useInspection } from './use-inspections';

/** Holds the inspection form, and stores each edit on the phone. */
export function useInspectionEditor(baseDraft: InspectionDraft) {
  const department = useDepartmentServices();
  // The draft of a saved inspection follows its refetches until the first edit.
  const [frozenDraft, setFrozenDraft] = useState(baseDraft.edit ? undefined : baseDraft);
  const draft = frozenDraft ?? baseDraft;
  const { record } = draft;
  const roster = useRoster();
  const previous = useInspection(record.previousInspectionId);
  const next = useInspection(record.nextInspectionId);
  const dateLimits = {
    today: useToday(),
    previousDate: previous.data?.date,
    nextDate: next.data?.date,
  };
  const form = useForm<InspectionFormValues, unknown, InspectionContent>({
    resolver: zodResolver(createInspectionSchema(dateLimits)),
    values: draft.values,
  });

  const handleEdit = useEffectEvent((fieldName?: string) => {
    setFrozenDraft(draft);
    if (fieldName === 'result' && previous.data) {
      form.setValue('violations', reconcileViolations(form.getValues(), previous.data.violations));
    }
    department.inspectionDrafts.setDraft({
      ...department.inspectionDrafts.getLatestDraft(draft),
      values: form.getValues(),
      hasUnsavedEdits: true,
    });
    // The rules span fields, so an edit can resolve the error of another field.
    if (Object.keys(form.formState.errors).length > 0) void form.trigger();
  });
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ type, name }) {
          if (type === 'change') handleEdit(name);
        },
      }),
    [form],
  );

  function getInspectorName(inspectorId: string): string {
    return roster.data?.find(({ id }) => id === inspectorId)?.name ?? record.inspectorName;
  }

  return {
    form,
    draft,
    previous: previous.data,
    isUnfinished: useUnfinishedInspections().some((other) => other.record.id === record.id),
    discardDraft: () => discardInspectionDraft(department, record.id),

    saveInspection(content: InspectionContent) {
      const savedRecord = {
        ...record,
        inspectorName: getInspectorName(content.inspectorId),
        // The follow-up of an inspection that was deleted meanwhile is saved on its own.
        previousInspectionId: hasErrorCode(previous.error, 'not_found')
          ? null
          : record.previousInspectionId,
      };
      enqueueInspectionSave(
        department,
        {
          ...department.inspectionDrafts.getLatestDraft(draft),
          record: savedRecord,
          values: form.getValues(),
        },
        content,
      );
    },
  };
}
