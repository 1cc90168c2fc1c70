import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

/**
 * Returns a function that creates a record that cannot be updated. Equal content gets the same id
 * until a create succeeds. With one id for the form, an edit made after a lost response would be
 * ignored. `deleteRecord` gets the id of each earlier attempt with other content.
 */
export function useIdempotentCreate<Content extends object, Created>(
  createRecord: (body: Content & { id: string }) => Promise<Created>,
  deleteRecord?: (id: string) => Promise<void>,
) {
  const [idsByContent] = useState(() => new Map<string, string>());
  const [supersededIds] = useState(() => new Set<string>());

  return async (content: Content): Promise<Created> => {
    const key = JSON.stringify(content);
    const id = idsByContent.get(key) ?? randomUUID();
    idsByContent.set(key, id);
    for (const [otherKey, otherId] of idsByContent) {
      if (!deleteRecord || otherId === id) continue;
      // A deletion whose response is lost has still taken effect, so its id cannot be reused.
      idsByContent.delete(otherKey);
      supersededIds.add(otherId);
    }
    for (const supersededId of supersededIds) {
      await deleteRecord?.(supersededId);
      supersededIds.delete(supersededId);
    }
    const created = await createRecord({ ...content, id });
    idsByContent.clear();
    return created;
  };
}
