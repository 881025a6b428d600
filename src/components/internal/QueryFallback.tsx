import type {ReactNode} from 'react';
import {RequestError} from '../../services/ApiClient';
import {ErrorState, OfflineState} from '../ErrorState';
import {SkeletonList} from '../Skeleton';
import {
  UnavailableState,
  type UnavailableStateProps,
} from '../UnavailableState';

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

/** Recognises the errors of a link that is mistyped, outdated or meant for another role. */
function describeLinkError(error: Error | null): UnavailableStateProps | null {
  if (!(error instanceof RequestError)) {
    return null;
  }
  if (error.status === 404) {
    return {kind: 'notFound', title: error.message};
  }
  if (error.code === 'invalid_input' && error.details.field === 'id') {
    return {kind: 'notFound'};
  }
  return error.code === 'forbidden' ? {kind: 'forbidden'} : null;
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
  const linkError = describeLinkError(query.error);
  if (linkError && !isSection) {
    return <UnavailableState {...linkError} />;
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
