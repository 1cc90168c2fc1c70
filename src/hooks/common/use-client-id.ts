import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

/** Returns one id for the life of a form, so that sending the form twice creates one record. */
export function useClientId(): string {
  const [id] = useState(() => randomUUID());
  return id;
}
