import {
  focusManager,
  onlineManager,
  useIsRestoring,
} from '@tanstack/react-query';
import {PersistQueryClientProvider} from '@tanstack/react-query-persist-client';
import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import {AppState} from 'react-native';
import {useDevice} from '../device/DeviceContext';
import {createPersistOptions, createQueryClient} from '../services/queryCache';
import {resetUserStores} from '../store/persistedStores';
import {useSessionStore} from '../store/sessionStore';

/** Without it, the first screen renders twice: as a skeleton, and again with the saved data. */
function RestoreGate({children}: PropsWithChildren): ReactNode {
  return useIsRestoring() ? null : children;
}

/** Owns the server-data cache, and erases one person's data before the next can see it. */
export function QueryProvider({children}: PropsWithChildren): ReactElement {
  const {storage, network, notifications} = useDevice();
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => createPersistOptions(storage));

  useEffect(() => {
    onlineManager.setEventListener(setOnline => network.subscribe(setOnline));
    focusManager.setEventListener(setFocused => {
      const subscription = AppState.addEventListener('change', state =>
        setFocused(state === 'active'),
      );
      return () => subscription.remove();
    });
  }, [network]);

  useEffect(
    () =>
      useSessionStore.subscribe(({session}, {session: previousSession}) => {
        if (session?.userId !== previousSession?.userId) {
          queryClient.clear();
          persistOptions.persister.removeClient();
          resetUserStores();
          notifications.cancelAll();
        }
      }),
    [queryClient, persistOptions, notifications],
  );

  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={persistOptions}>
      <RestoreGate>{children}</RestoreGate>
    </PersistQueryClientProvider>
  );
}
