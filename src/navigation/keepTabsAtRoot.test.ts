import {StackRouter} from '@react-navigation/native';
import {keepTabsAtRoot} from './keepTabsAtRoot';

function restoreStack(linkedNames, routeNames) {
  const {routes} = keepTabsAtRoot(StackRouter({})).getRehydratedState(
    {routes: linkedNames.map(name => ({name}))},
    {routeNames, routeParamList: {}, routeGetIdList: {}},
  );
  return routes.map(({name}) => name);
}

test('puts the tabs under a linked screen', () => {
  expect(restoreStack(['Settings'], ['Tabs', 'Settings'])).toEqual([
    'Tabs',
    'Settings',
  ]);
});

test('does not add the tabs twice', () => {
  expect(restoreStack(['Tabs', 'Settings'], ['Tabs', 'Settings'])).toEqual([
    'Tabs',
    'Settings',
  ]);
});

test('adds no tabs while signed out', () => {
  expect(restoreStack(['TvBoard'], ['SignIn', 'TvBoard'])).toEqual(['TvBoard']);
});
