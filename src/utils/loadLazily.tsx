import {useEffect, useState, type ComponentType, type ReactNode} from 'react';

/**
 * Loads a component at its first mount. A failure goes to the nearest error boundary, and the
 * next mount tries again. React.lazy would cache the failure, and Suspense keeps its fallback for
 * 300 ms even when the module loads at once, as it does on a phone.
 */
export function loadLazily<Props extends object>(
  loadComponent: () => Promise<ComponentType<Props>>,
  fallback: ReactNode = null,
): ComponentType<Props> {
  let loadedComponent: ComponentType<Props> | undefined;

  return function LazyComponent(props: Props): ReactNode {
    const [Component, setComponent] = useState(() => loadedComponent);
    const [loadError, setLoadError] = useState<Error>();

    useEffect(() => {
      if (!Component) {
        loadComponent().then(component => {
          loadedComponent = component;
          setComponent(() => component);
        }, setLoadError);
      }
    }, [Component]);

    if (loadError) {
      throw loadError;
    }
    return Component ? <Component {...props} /> : fallback;
  };
}
