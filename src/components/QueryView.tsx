import type {ReactNode} from 'react';
import {QueryFallback, type QueryStatus} from './internal/QueryFallback';

interface QueryViewProps<Data> {
  query: QueryStatus & {data: Data | undefined};
  skeleton?: ReactNode;
  /** The query fills one part of a screen, so its error and offline states take one row. */
  isSection?: boolean;
  children: (data: Data) => ReactNode;
}

/** Cached data stays on screen when a refetch fails or is paused. */
export function QueryView<Data>({
  query,
  skeleton,
  isSection,
  children,
}: QueryViewProps<Data>): ReactNode {
  return query.data === undefined ? (
    <QueryFallback query={query} skeleton={skeleton} isSection={isSection} />
  ) : (
    children(query.data)
  );
}
