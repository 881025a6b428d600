import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import Cup from 'iconsax-react-nativejs/dist/esm/Cup';
import Location from 'iconsax-react-nativejs/dist/esm/Location';
import Profile from 'iconsax-react-nativejs/dist/esm/Profile';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Glyph} from '../components/Icon';
import {TabBar} from '../components/TabBar';
import {TournamentsScreen} from '../screens/tournaments/TournamentsScreen';
import {loadScreen} from './loadScreen';
import {ScreenBoundary} from './ScreenBoundary';
import type {TabParamList} from './types';

const Tabs = createBottomTabNavigator<TabParamList>();

const ClubsScreen = loadScreen(
  () => import('../screens/clubs/ClubsScreen'),
  'ClubsScreen',
);
const RatingScreen = loadScreen(
  () => import('../screens/rating/RatingScreen'),
  'RatingScreen',
);
const ProfileScreen = loadScreen(
  () => import('../screens/profile/ProfileScreen'),
  'ProfileScreen',
);

function createTabOptions(
  title: string,
  TabGlyph: Glyph,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({color, size}) => (
      <TabGlyph variant="Bold" color={color} size={size} />
    ),
  };
}

export function TabNavigator(): ReactElement {
  const {t} = useTranslation();
  return (
    <Tabs.Navigator
      backBehavior="history"
      tabBar={props => <TabBar {...props} />}
      screenLayout={ScreenBoundary}
      screenOptions={{headerShown: false}}>
      <Tabs.Screen
        name="Tournaments"
        component={TournamentsScreen}
        options={createTabOptions(t('common.tabs.tournaments'), Calendar)}
      />
      <Tabs.Screen
        name="Clubs"
        component={ClubsScreen}
        options={createTabOptions(t('common.tabs.clubs'), Location)}
      />
      <Tabs.Screen
        name="Rating"
        component={RatingScreen}
        options={createTabOptions(t('common.tabs.rating'), Cup)}
      />
      <Tabs.Screen
        name="Profile"
        component={ProfileScreen}
        options={createTabOptions(t('common.tabs.profile'), Profile)}
      />
    </Tabs.Navigator>
  );
}
