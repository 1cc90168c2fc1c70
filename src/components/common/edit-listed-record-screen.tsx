import { type ReactNode, useState } from 'react';

import { QueryScreen, type QueryState } from './query-content';
import { UnavailableScreen } from './unavailable-screen';

interface EditListedRecordScreenProps<Item> {
  title: string;
  query: QueryState<Item[]>;
  recordId: string;
  /** Returns the form's own `Screen`. */
  children: (record: Item) => ReactNode;
}

/**
 * Renders a form for a record that the API returns only in a list. If the record leaves the list,
 * the form stays, with the last listed version.
 */
export function EditListedRecordScreen<Item extends { id: string }>({
  recordId,
  children,
  ...props
}: EditListedRecordScreenProps<Item>) {
  const listed = props.query.data?.find(({ id }) => id === recordId);
  const [record, setRecord] = useState(listed);
  if (listed && listed !== record) setRecord(listed);
  if (record) return children(record);

  return (
    <QueryScreen {...props}>
      {() => <UnavailableScreen title={props.title} reason="notFound" />}
    </QueryScreen>
  );
}
