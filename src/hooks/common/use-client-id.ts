import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

/** Returns one id for the life of a form, so that sending the form twice creates one record. */
export function useClientId(): string {
  const [id] = useState(() => randomUUID());
  return id;
}

/**
 * Returns a function that gives equal content the same id, for a record that cannot be updated.
 * With one id for the form, an edit made after a lost response would be ignored.
 */
export function useClientIdByContent() {
  const [idsByContent] = useState(() => new Map<string, string>());

  return (content: object): string => {
    const key = JSON.stringify(content);
    const id = idsByContent.get(key) ?? randomUUID();
    idsByContent.set(key, id);
    return id;
  };
}
