import type {ReactNode} from 'react';
import {ErrorState, OfflineState} from '../ErrorState';
import {SkeletonList} from '../Skeleton';

/** The part of a TanStack query result that does not depend on its data type. */
export interface QueryStatus {
  error: Error | null;
  isPaused: boolean;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
}

interface QueryFallbackProps {
  query: QueryStatus;
  skeleton?: ReactNode;
  isSection?: boolean;
}

/** What a query shows while it has no data. */
export function QueryFallback({
  query,
  skeleton = <SkeletonList />,
  isSection = false,
}: QueryFallbackProps): ReactNode {
  if (query.isPaused) {
    return <OfflineState isCompact={isSection} />;
  }
  if (query.error && !query.isFetching) {
    return (
      <ErrorState
        message={query.error.message}
        onRetry={query.refetch}
        isCompact={isSection}
      />
    );
  }
  return skeleton;
}
