import type { KeyValueStorage } from '@/adapters/storage';
import type { ErrorCode, FieldError, Report } from '@/api/schema';
import type { ReportFormValues } from '@/lib/report-form';
import type { ReportedIncident } from '@/lib/reports';

import { createPersistedStore } from './persisted-store';

export interface ReportDraft {
  /** As of the first edit. The editor uses it when no cached query has the incident. */
  incident: ReportedIncident;
  reportId: string;
  /** The server's report that `values` is based on. Undefined until the server has created it. */
  base: Report | undefined;
  values: ReportFormValues;
  /** Whether `values` has edits that the server has not acknowledged. */
  isDirty: boolean;
  /** The values of saves that got no response since `base`. The server may hold any of them. */
  unacknowledgedValues: ReportFormValues[];
  /** Why the server refused the draft. Automatic saves stop while it is set. */
  rejection?: { code: ErrorCode; fieldErrors: FieldError[] };
}

/** The member's own entries, kept for reuse after they loaded a conflicting version. */
export interface ConflictCopy {
  id: string;
  incidentId: string;
  values: Partial<ReportFormValues>;
}

export interface ReportMutationPayloads {
  reportSave: { incidentId: string; reportId: string; values: ReportFormValues };
  reportSubmit: { incidentId: string; reportId: string };
  reportDiscard: { incidentId: string; reportId: string };
}

interface ReportDraftsState {
  byIncidentId: Partial<Record<string, ReportDraft>>;
  conflictCopies: ConflictCopy[];
}

/** A draft of version 1 lacks these fields of its incident. */
const VERSION_1_INCIDENT_DEFAULTS = {
  status: 'closed',
  isImported: false,
  voidedAt: null,
  apparatus: [],
  responderCount: 0,
} satisfies Partial<ReportedIncident>;

function migrateFromVersion1(storedState: unknown): ReportDraftsState {
  const state = storedState as ReportDraftsState;
  const entries = Object.entries(state.byIncidentId).map(
    ([incidentId, draft]) =>
      [
        incidentId,
        draft && { ...draft, incident: { ...VERSION_1_INCIDENT_DEFAULTS, ...draft.incident } },
      ] as const,
  );
  return { ...state, byIncidentId: Object.fromEntries(entries) };
}

export function createReportDrafts(storage: KeyValueStorage) {
  const store = createPersistedStore<ReportDraftsState>(storage, {
    name: 'report-drafts',
    version: 2,
    migrate: migrateFromVersion1,
    initialState: { byIncidentId: {}, conflictCopies: [] },
  });

  function setDraft(incidentId: string, draft: ReportDraft | undefined) {
    store.setState(({ byIncidentId }) => ({
      byIncidentId: { ...byIncidentId, [incidentId]: draft },
    }));
  }

  function findDraftByReportId(reportId: string) {
    return Object.values(store.getState().byIncidentId).find(
      (draft) => draft?.reportId === reportId,
    );
  }

  return {
    store,
    setDraft,
    findDraftByReportId,
    getDraft: (incidentId: string) => store.getState().byIncidentId[incidentId],
    deleteDraft: (incidentId: string) => setDraft(incidentId, undefined),

    /** Does nothing if the member has discarded the draft, as they can during a request. */
    updateDraft(reportId: string, getChanges: (draft: ReportDraft) => Partial<ReportDraft>) {
      const draft = findDraftByReportId(reportId);
      if (draft) setDraft(draft.incident.id, { ...draft, ...getChanges(draft) });
    },

    /** Adds or replaces `copy`. A copy without values is deleted. */
    setConflictCopy(copy: ConflictCopy) {
      const others = store.getState().conflictCopies.filter(({ id }) => id !== copy.id);
      const isEmpty = Object.keys(copy.values).length === 0;
      store.setState({ conflictCopies: isEmpty ? others : [copy, ...others] });
    },
  };
}
