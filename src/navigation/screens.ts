import {NotFoundScreen} from '../screens/notFound/NotFoundScreen';
import {alertScreens} from './alert/screens';
import {authScreens} from './auth/screens';
import {chatScreens} from './chat/screens';
import {clubScreens} from './club/screens';
import {floorScreens} from './floor/screens';
import {liveScreens} from './live/screens';
import {moderationScreens} from './moderation/screens';
import {profileScreens} from './profile/screens';
import {ratingScreens} from './rating/screens';
import {tournamentScreens} from './tournament/screens';
import type {ScreenDefinition, ScreenName} from './types';

export const STACK_SCREENS = Object.entries({
  ...alertScreens,
  ...authScreens,
  ...chatScreens,
  ...clubScreens,
  ...floorScreens,
  ...liveScreens,
  ...moderationScreens,
  ...profileScreens,
  ...ratingScreens,
  ...tournamentScreens,
  NotFound: {component: NotFoundScreen, path: '*'},
}) as [ScreenName, ScreenDefinition<ScreenName>][];
