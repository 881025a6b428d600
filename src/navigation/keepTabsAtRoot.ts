import type {
  NavigationAction,
  Router,
  StackNavigationState,
} from '@react-navigation/native';
import type {RootStackParamList} from './types';

type StackRouter<Action extends NavigationAction> = Router<
  StackNavigationState<RootStackParamList>,
  Action
>;

/**
 * A link that reaches a running, signed-out app is restored after sign-in as a stack of one screen.
 * This puts the tabs under it, so that Back leads somewhere.
 */
export function keepTabsAtRoot<Action extends NavigationAction>(
  router: StackRouter<Action>,
): Partial<StackRouter<Action>> {
  return {
    getRehydratedState(state, options) {
      if (state.stale === false || state.routes[0]?.name === 'Tabs') {
        return router.getRehydratedState(state, options);
      }
      return router.getRehydratedState(
        {routes: [{name: 'Tabs'}, ...state.routes]},
        options,
      );
    },
  };
}
