import {type ComponentType, lazy, type ReactElement, Suspense} from 'react';
import {ErrorBoundary} from 'react-error-boundary';

/** Downloads a component at its first mount, and reports a failure through its own props. */
export function createLazyComponent<Props extends object>(
  loadComponent: () => Promise<ComponentType<Props>>,
  reportFailure: (props: Props) => void,
): ComponentType<Props> {
  const createLoader = (): ComponentType<Props> =>
    lazy(async () => ({default: await loadComponent()}));
  let Loader = createLoader();

  return function LazyComponent(props: Props): ReactElement {
    function handleError(): void {
      // React.lazy caches a rejection, so the next mount needs a new loader to retry.
      Loader = createLoader();
      reportFailure(props);
    }

    return (
      <ErrorBoundary fallback={null} onError={handleError}>
        <Suspense fallback={null}>
          <Loader {...props} />
        </Suspense>
      </ErrorBoundary>
    );
  };
}
