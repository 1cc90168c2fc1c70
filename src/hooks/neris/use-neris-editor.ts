import { createContext, useState } from 'react';
import { useController } from 'react-hook-form';

import type { NerisCatalog, Report } from '@/api/schema';
import { useRequiredContext } from '@/hooks/common/use-required-context';
import type { ReportEditorState } from '@/hooks/reports/use-report-editor';
import { applyDefaults, hasSameAnswer, serializeAnswer, setAnswer } from '@/lib/neris/answers';
import { buildChecklistRows } from '@/lib/neris/checklist';
import { buildGroups, isAddressField } from '@/lib/neris/groups';
import type { ReportedIncident } from '@/lib/reports';

import { useNerisPrefill } from './use-neris-prefill';

export interface NerisEditorOptions {
  form: ReportEditorState['form'];
  incident: ReportedIncident;
  /** The server's last version. Undefined until the draft has reached the server. */
  report: Report | undefined;
}

type NerisEditorState = ReturnType<typeof useNerisEditorState>;

export const NerisEditorContext = createContext<NerisEditorState | null>(null);

export function useNerisEditor(): NerisEditorState {
  return useRequiredContext(NerisEditorContext, 'NerisEditorContext');
}

/** Edits the report form's `neris` value, which autosaves like the form's other values. */
export function useNerisEditorState(
  { form, incident, report }: NerisEditorOptions,
  catalog: NerisCatalog,
) {
  const { value, onChange } = useController({ control: form.control, name: 'neris' }).field;
  const [fieldHandles] = useState(() => new Map<string, { focus: () => void } | null>());

  const prefill = useNerisPrefill(incident, report);
  const defaults = { location: prefill.location, callCreatedAt: incident.openedAt };
  const section = applyDefaults(value, defaults);
  const checkedSection = applyDefaults(report?.neris ?? null, defaults);
  const groups = buildGroups(section, catalog);

  return {
    catalog,
    section,
    groups,
    incidentType: incident.type,
    proposedCallTime: prefill.proposedCallTime,
    hasEditedAddress: Boolean(value?.location),

    /** The server's items, without those whose answers have changed since it checked them. */
    checklistRows: buildChecklistRows(report?.nerisChecklist ?? [], groups).filter(({ path }) =>
      hasSameAnswer(section, checkedSection, path),
    ),
    isChecklistCurrent:
      Boolean(report?.nerisChecklist) &&
      serializeAnswer(section) === serializeAnswer(checkedSection),

    changeAnswer(path: string, answer: unknown) {
      const current = form.getValues('neris');
      const needsAddress = isAddressField({ path }) && !current?.location;
      const base = needsAddress ? { ...current, location: prefill.location } : current;
      onChange(setAnswer(base, path, answer));
    },

    registerField(path: string, handle: { focus: () => void } | null) {
      fieldHandles.set(path, handle);
    },
    scrollToField: (path: string) => fieldHandles.get(path)?.focus(),
  };
}
