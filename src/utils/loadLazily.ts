import {lazy, type ComponentType} from 'react';

/** React.lazy for a named export. */
export function loadLazily<Name extends string, Props>(
  loadModule: () => Promise<Record<NoInfer<Name>, ComponentType<Props>>>,
  name: Name,
): ComponentType<Props> {
  return lazy<ComponentType<Props>>(async () => ({
    default: (await loadModule())[name],
  }));
}
