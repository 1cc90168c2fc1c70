import { type ReactNode, useState } from 'react';

import { useIsOffline } from '@/hooks/common/use-services';
import { hasErrorCode, isRejection, NetworkError } from '@/lib/errors';

import { ErrorState } from './error-state';
import { Screen } from './screen';
import { ScrollContent } from './scroll-content';
import { SkeletonCard, SkeletonRows, SkeletonSummary } from './skeleton';

export interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => Promise<unknown>;
}

/** Returns cached data through any failure, except one that says the member may not have it. */
export function getVisibleData<Data>({ data, error }: QueryState<Data>): Data | undefined {
  return isRejection(error) ? undefined : data;
}

interface QueryFallbackProps {
  query: QueryState<unknown>;
  /** For use inside a card. */
  isCompact?: boolean;
  /** Replaces the skeleton of a list. */
  skeleton?: ReactNode;
}

/** The loading or error state of a query that has no data to show. */
export function QueryFallback({ query, isCompact = false, skeleton }: QueryFallbackProps) {
  // Each new attempt clears `query.error`, which would flash the skeleton on every poll.
  const offlineError = useIsOffline() ? new NetworkError('the server is unreachable') : null;
  const error = query.error ?? offlineError;
  if (error) return <ErrorState error={error} onRetry={query.refetch} isCompact={isCompact} />;
  return skeleton ?? (isCompact ? <SkeletonRows rowCount={2} /> : <SkeletonCard />);
}

interface QueryContentProps<Data> extends QueryFallbackProps {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders a part of a screen from a query. */
export function QueryContent<Data>({ children, ...props }: QueryContentProps<Data>) {
  const data = getVisibleData(props.query);
  return data === undefined ? <QueryFallback {...props} /> : children(data);
}

interface QueryScreenProps<Data> {
  query: QueryState<Data>;
  /** The header's title until the record has loaded. */
  title: string;
  children: (data: Data) => ReactNode;
}

/** Renders a whole screen from a query. `children` returns its own `Screen`. */
export function QueryScreen<Data>({ query, title, children }: QueryScreenProps<Data>) {
  const data = getVisibleData(query);
  if (data !== undefined) return children(data);
  return (
    <Screen title={title}>
      <ScrollContent>
        <QueryFallback
          query={query}
          skeleton={
            <>
              <SkeletonSummary />
              <SkeletonCard />
            </>
          }
        />
      </ScrollContent>
    </Screen>
  );
}

/**
 * A `QueryScreen` whose `children` is a form. If the record is deleted, an open form stays, with
 * its input and the last loaded version, and its save reports the deletion.
 */
export function QueryFormScreen<Data>({ query, ...props }: QueryScreenProps<Data>) {
  const data = getVisibleData(query);
  const [lastData, setLastData] = useState(data);
  if (data !== undefined && data !== lastData) setLastData(data);

  const isDeleted = lastData !== undefined && hasErrorCode(query.error, 'not_found');
  const lastLoadedQuery = { data: lastData, error: null, refetch: query.refetch };
  return <QueryScreen {...props} query={isDeleted ? lastLoadedQuery : query} />;
}
