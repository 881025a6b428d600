import type {ComponentType, ReactElement} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {loadLazily} from '../../utils/loadLazily';

/** Downloads a component at its first mount, and reports a failure through its own props. */
export function createLazyComponent<Props extends object>(
  loadComponent: () => Promise<ComponentType<Props>>,
  reportFailure: (props: Props) => void,
): ComponentType<Props> {
  const Component = loadLazily(loadComponent);

  return function LazyComponent(props: Props): ReactElement {
    return (
      <ErrorBoundary fallback={null} onError={() => reportFailure(props)}>
        <Component {...props} />
      </ErrorBoundary>
    );
  };
}
