import type {LinkingOptions} from '@react-navigation/native';
import {STACK_SCREENS} from './screens';
import type {RootStackParamList} from './types';

export function createLinking(
  serverUrl: string,
): LinkingOptions<RootStackParamList> {
  return {
    prefixes: ['finalka://', serverUrl],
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
