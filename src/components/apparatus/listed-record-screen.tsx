import { type ReactNode, useState } from 'react';

import { UnavailableState } from '@/components/common/error-state';
import { QueryScreen, type QueryState } from '@/components/common/query-content';
import { Screen } from '@/components/common/screen';

interface ListedRecordScreenProps<Item> {
  title: string;
  query: QueryState<Item[]>;
  recordId: string;
  children: (record: Item) => ReactNode;
}

/**
 * Renders the form of a record that the API returns only in a list. `children` receives the record
 * as first loaded, so a refetch neither changes the base of the edits nor unmounts the form.
 */
export function ListedRecordScreen<Item extends { id: string }>({
  title,
  query,
  recordId,
  children,
}: ListedRecordScreenProps<Item>) {
  const listed = query.data?.find(({ id }) => id === recordId);
  const [record, setRecord] = useState(listed);
  if (listed && !record) setRecord(listed);

  if (record) return children(record);
  return (
    <QueryScreen title={title} query={query}>
      {() => (
        <Screen title={title}>
          <UnavailableState reason="notFound" />
        </Screen>
      )}
    </QueryScreen>
  );
}
