import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useSessionRevocation} from '../hooks/useAuth';
import {useSocketConnection} from '../hooks/useSocketConnection';
import {useThemeColors} from '../hooks/useThemeColors';
import {useServerClient} from '../services/ServerClient';
import {useSessionStore, useUserId, type Session} from '../store/sessionStore';
import {keepTabsAtRoot} from './keepTabsAtRoot';
import {createLinking} from './linking';
import {ScreenBoundary} from './ScreenBoundary';
import {STACK_SCREENS} from './screens';
import {SessionTasks} from './SessionTasks';
import {TabNavigator} from './TabNavigator';
import type {RootStackParamList, SessionPhase} from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

function getSessionPhase(session: Session | null): SessionPhase {
  if (!session) {
    return 'signedOut';
  }
  return session.hasProfile ? 'signedIn' : 'profileSetup';
}

export function RootNavigator(): ReactElement {
  const {t} = useTranslation();
  const {serverUrl} = useServerClient();
  const {page} = useThemeColors();
  const currentPhase = useSessionStore(({session}) => getSessionPhase(session));
  const userId = useUserId();
  const linking = useMemo(() => createLinking(serverUrl), [serverUrl]);
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      colors: {...DefaultTheme.colors, background: page},
    }),
    [page],
  );
  const screens = STACK_SCREENS.filter(
    ([, {phase = 'signedIn'}]) => phase === currentPhase || phase === 'always',
  );
  useSocketConnection();
  useSessionRevocation();

  return (
    <NavigationContainer
      linking={linking}
      theme={theme}
      documentTitle={{formatter: () => t('common.appName')}}>
      <Stack.Navigator
        // A link that was opened while signed out is followed after sign-in.
        UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
        UNSTABLE_router={keepTabsAtRoot}
        screenLayout={ScreenBoundary}
        screenOptions={{headerShown: false}}>
        {currentPhase === 'signedIn' && (
          <Stack.Screen name="Tabs" component={TabNavigator} />
        )}
        {screens.map(([name, {component}]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
      {currentPhase === 'signedIn' && userId !== undefined && (
        <SessionTasks userId={userId} />
      )}
    </NavigationContainer>
  );
}
