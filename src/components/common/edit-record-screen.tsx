import { type ReactNode, useState } from 'react';

import { QueryScreen, type QueryState } from './query-content';

interface EditRecordScreenProps<Item> {
  title: string;
  query: QueryState<Item>;
  /** Returns the form's own `Screen`. */
  children: (original: Item) => ReactNode;
}

/**
 * Renders a form for the record as first loaded. Compared with a refetched record, untouched
 * fields would count as edits and overwrite another member's changes.
 */
export function EditRecordScreen<Item>({ children, ...props }: EditRecordScreenProps<Item>) {
  const { data } = props.query;
  const [original, setOriginal] = useState(data);
  if (data && !original) setOriginal(data);

  return <QueryScreen {...props}>{(record) => children(original ?? record)}</QueryScreen>;
}
