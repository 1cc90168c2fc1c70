import { type ReactNode, useState } from 'react';

import { UnavailableState } from './error-state';
import { QueryScreen, type QueryState } from './query-content';
import { Screen } from './screen';

interface EditRecordScreenProps<Data, Item> {
  title: string;
  query: QueryState<Data>;
  /** Returns the form's own `Screen`. */
  children: (original: Item) => ReactNode;
}

/**
 * Renders a form for the record as first loaded. Compared with a refetched record, untouched
 * fields would count as edits and overwrite another member's changes.
 */
export function EditRecordScreen<Item>({ children, ...props }: EditRecordScreenProps<Item, Item>) {
  const { data } = props.query;
  const [original, setOriginal] = useState(data);
  if (data && !original) setOriginal(data);

  return <QueryScreen {...props}>{(record) => children(original ?? record)}</QueryScreen>;
}

/** For a record that the API returns only in a list. The form stays if the record leaves the list. */
export function EditListedRecordScreen<Item extends { id: string }>({
  recordId,
  children,
  ...props
}: EditRecordScreenProps<Item[], Item> & { recordId: string }) {
  const listed = props.query.data?.find(({ id }) => id === recordId);
  const [original, setOriginal] = useState(listed);
  if (listed && !original) setOriginal(listed);
  if (original) return children(original);

  return (
    <QueryScreen {...props}>
      {() => (
        <Screen title={props.title}>
          <UnavailableState reason="notFound" />
        </Screen>
      )}
    </QueryScreen>
  );
}
