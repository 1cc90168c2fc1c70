import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

/** Returns one id for the life of a form, so that sending the form twice creates one record. */
export function useClientId(): string {
  const [id] = useState(() => randomUUID());
  return id;
}

/**
 * Returns a function that creates a record that cannot be updated. Equal content gets the same id
 * until a create succeeds. With one id for the form, an edit made after a lost response would be
 * ignored.
 */
export function useIdempotentCreate<Content extends object, Created>(
  createRecord: (body: Content & { id: string }) => Promise<Created>,
) {
  const [idsByContent] = useState(() => new Map<string, string>());

  return async (content: Content): Promise<Created> => {
    const key = JSON.stringify(content);
    const id = idsByContent.get(key) ?? randomUUID();
    idsByContent.set(key, id);
    const created = await createRecord({ ...content, id });
    idsByContent.clear();
    return created;
  };
}
