import type { KeyValueStorage } from '@/adapters/storage';
import type { DraftContent, ReportFormValues } from '@/lib/report-form';

import { createPersistedStore } from './persisted-store';

/** The version of a report that the server has just created, or has yet to create. */
export const INITIAL_REPORT_VERSION = 1;

export interface ReportDraft {
  reportId: string;
  /** The server's version that `values` is based on. */
  version: number;
  values: ReportFormValues;
  /** Whether `values` has edits that the server has not acknowledged. */
  isDirty: boolean;
}

export interface ReportMutationPayloads {
  reportSave: { incidentId: string; reportId: string; content: DraftContent };
  reportSubmit: { incidentId: string; reportId: string };
}

export function createReportDrafts(storage: KeyValueStorage) {
  const store = createPersistedStore<{ byIncidentId: Partial<Record<string, ReportDraft>> }>(
    storage,
    {
      name: 'report-drafts',
      version: 1,
      initialState: { byIncidentId: {} },
    },
  );

  function setDraft(incidentId: string, draft: ReportDraft | undefined) {
    store.setState(({ byIncidentId }) => ({
      byIncidentId: { ...byIncidentId, [incidentId]: draft },
    }));
  }

  return {
    store,
    setDraft,
    getDraft: (incidentId: string) => store.getState().byIncidentId[incidentId],
    deleteDraft: (incidentId: string) => setDraft(incidentId, undefined),
  };
}
