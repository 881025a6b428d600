import {
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
} from '@react-navigation/native';
import {Linking} from 'react-native';
import {getSession} from '../store/sessionStore';
import {authScreens} from './auth/screens';
import {STACK_SCREENS} from './screens';
import type {RootStackParamList} from './types';

export function createLinking(
  serverUrl: string,
): LinkingOptions<RootStackParamList> {
  let pendingPath = '/';

  return {
    prefixes: ['finalka://', serverUrl],
    // The default drops the link when a phone takes more than 150 ms to report it.
    getInitialURL: () => Linking.getInitialURL(),
    getStateFromPath(path, config) {
      pendingPath = getSession()?.hasProfile ? '/' : path;
      return getStateFromPath(path, config);
    },
    // The address keeps the opened link during sign-in and setup, so that a reload does not lose it.
    getPathFromState(state, config) {
      if (state.routes.some(({name}) => name in authScreens)) {
        return pendingPath;
      }
      pendingPath = '/';
      return getPathFromState(state, config);
    },
    config: {
      // Back from a linked screen leads to the tabs.
      initialRouteName: 'Tabs',
      screens: {
        Tabs: {
          screens: {
            Tournaments: '',
            Clubs: 'clubs',
            Rating: 'rating',
            Profile: 'profile',
          },
        },
        ...Object.fromEntries(
          STACK_SCREENS.map(([name, {path}]) => [name, path]),
        ),
      },
    },
  };
}
