import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { previewImport } from '@/api/imports';
import type { ImportEntityType, ImportPreview, ImportSettingsRequest } from '@/api/schema';
import { useDepartmentServices } from '@/hooks/departments/use-department';
import { type ImportStep, listImportSteps } from '@/lib/import-preview';

import { useImportActions } from './use-imports';
import { useSpreadsheetFile } from './use-spreadsheet-file';

interface WizardState {
  step: ImportStep;
  preview?: ImportPreview;
  /** Edits that `preview` reflects. */
  savedChanges?: ImportSettingsRequest;
  /** Edits to send when the step ends. A request for each edit would read the whole file again. */
  pendingChanges?: ImportSettingsRequest;
  isCommitted?: boolean;
}

const INITIAL_STATE: WizardState = { step: 'file' };

export type ImportWizard = ReturnType<typeof useImportWizard>;

/** Takes an import from the choice of a file to its commit, one request at a time. */
export function useImportWizard(
  initialEntityType: ImportEntityType,
  onCommitted: (id: string) => void,
) {
  const { client } = useDepartmentServices();
  const { commitImport } = useImportActions();
  const { file, uploadFraction, pickFile, uploadFile } = useSpreadsheetFile();
  const [entityType, setEntityType] = useState(initialEntityType);
  const [state, setState] = useState(INITIAL_STATE);
  const task = useMutation({ mutationFn: (runTask: () => Promise<unknown>) => runTask() });

  const { step, preview, savedChanges, pendingChanges, isCommitted } = state;
  const isDateOrderChosen = Boolean(savedChanges?.dateOrder ?? pendingChanges?.dateOrder);
  const steps = listImportSteps(preview, isDateOrderChosen);
  const stepIndex = steps.indexOf(step);

  function updateState(changes: Partial<WizardState>) {
    setState((current) => ({ ...current, ...changes }));
  }

  async function saveChanges(id: string, changes: ImportSettingsRequest) {
    const updated = await previewImport(client, id, changes);
    updateState({
      preview: updated,
      savedChanges: { ...savedChanges, ...changes },
      pendingChanges: undefined,
    });
    return updated;
  }

  async function loadPreview() {
    if (!preview) return file && uploadFile(file, entityType);
    return pendingChanges ? saveChanges(preview.id, pendingChanges) : preview;
  }

  async function completeStep() {
    const latest = await loadPreview();
    if (!latest) return;
    const nextStep = listImportSteps(latest, isDateOrderChosen)[stepIndex + 1] ?? 'review';
    updateState({ preview: latest, step: latest.missingFields.length > 0 ? 'columns' : nextStep });
  }

  return {
    step,
    stepIndex,
    stepCount: steps.length,
    entityType,
    file,
    uploadFraction,
    preview,
    pendingChanges,
    hasUnsavedChanges: !isCommitted && Boolean(savedChanges ?? pendingChanges ?? uploadFraction),
    isBusy: task.isPending,
    error: task.error,

    selectEntityType(value: ImportEntityType) {
      setEntityType(value);
      if (value !== entityType) setState(INITIAL_STATE);
    },

    chooseFile: () =>
      task.mutate(async () => {
        if (await pickFile()) setState(INITIAL_STATE);
      }),

    editSettings: (changes: ImportSettingsRequest) =>
      updateState({ pendingChanges: { ...pendingChanges, ...changes } }),

    /** The server proposes a new mapping for the new column names. */
    selectHeaderRow: (id: string, headerRow: number | null) =>
      task.mutate(() => saveChanges(id, { ...pendingChanges, mapping: undefined, headerRow })),

    openNextStep: () => task.mutate(completeStep),

    openPreviousStep() {
      task.reset();
      updateState({ step: steps[stepIndex - 1] ?? 'file' });
    },

    startImport: (id: string) =>
      task.mutate(() => commitImport(id), {
        onSuccess() {
          updateState({ isCommitted: true });
          onCommitted(id);
        },
      }),
  };
}
