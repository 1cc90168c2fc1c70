import { useState } from 'react';

import { hasChanges, pickChangedFields } from '@/lib/changed-fields';
import { isRejection } from '@/lib/errors';

type FieldValues = Record<string, unknown>;

export interface CreateOptions<Fields, Stored> {
  id: string;
  fields: Fields;
  createRecord: (isRepeat: boolean) => Promise<Stored>;
  updateRecord: (
    changes: Partial<Fields>,
    stored: Stored,
    earlierAttempts: Fields[],
  ) => Promise<Stored>;
}

/**
 * Returns a function that creates a record, and that a form can call again after a lost response.
 * A repeated create returns the stored record, which another member may have edited since, so the
 * update that follows has only the fields that differ from an earlier attempt.
 */
export function useRepeatableCreate() {
  const [attemptsById] = useState(() => new Map<string, FieldValues[]>());

  return async <Fields extends FieldValues, Stored extends FieldValues>({
    id,
    fields,
    createRecord,
    updateRecord,
  }: CreateOptions<Fields, Stored>): Promise<Stored> => {
    const earlierAttempts = (attemptsById.get(id) ?? []) as Fields[];
    attemptsById.set(id, [...earlierAttempts, fields]);
    const stored = await createRecord(earlierAttempts.length > 0).catch((error: unknown) => {
      if (isRejection(error)) attemptsById.set(id, earlierAttempts);
      throw error;
    });

    const edits = earlierAttempts.reduce<FieldValues>(
      (merged, attempt) => ({ ...merged, ...pickChangedFields(attempt, fields) }),
      {},
    );
    const changes = pickChangedFields<FieldValues>(stored, edits) as Partial<Fields>;
    return hasChanges(changes) ? updateRecord(changes, stored, earlierAttempts) : stored;
  };
}
