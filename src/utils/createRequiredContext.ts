import {createContext, useContext, type Provider} from 'react';

/** Creates a context without a default value, and a hook that throws outside its provider. */
export function createRequiredContext<Value>(
  providerName: string,
): [Provider<Value | null>, () => Value] {
  const Context = createContext<Value | null>(null);

  function useRequiredContext(): Value {
    const value = useContext(Context);
    if (value === null) {
      throw new Error(`${providerName} is missing from the component tree`);
    }
    return value;
  }

  return [Context.Provider, useRequiredContext];
}
