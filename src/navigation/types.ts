import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {ComponentType} from 'react';
import type {AlertParamList} from './alert/params';
import type {AuthParamList} from './auth/params';
import type {ChatParamList} from './chat/params';
import type {ClubParamList} from './club/params';
import type {FloorParamList} from './floor/params';
import type {LiveParamList} from './live/params';
import type {ModerationParamList} from './moderation/params';
import type {ProfileParamList} from './profile/params';
import type {RatingParamList} from './rating/params';
import type {TournamentParamList} from './tournament/params';

export type TabParamList = {
  Tournaments: undefined;
  Clubs: {view?: string} | undefined;
  Rating: {seasonId?: string; cityId?: string} | undefined;
  Profile: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  NotFound: undefined;
} & AlertParamList &
  AuthParamList &
  ChatParamList &
  ClubParamList &
  FloorParamList &
  LiveParamList &
  ModerationParamList &
  ProfileParamList &
  RatingParamList &
  TournamentParamList;

export type ScreenName = keyof RootStackParamList;
export type ScreenProps<Name extends ScreenName> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> =
  BottomTabScreenProps<TabParamList, Name>;

export type SessionPhase = 'signedOut' | 'profileSetup' | 'signedIn';

export interface ScreenDefinition<Name extends ScreenName> {
  component: ComponentType<ScreenProps<Name>>;
  /** The screen's link, after `finalka://` or the server's address. */
  path: string;
  /** When the screen exists. The default is `signedIn`. */
  phase?: SessionPhase | 'always';
}

export type ScreenTable<ParamList> = {
  [Name in keyof ParamList & ScreenName]: ScreenDefinition<Name>;
};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation types useNavigation through this namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging needs an interface
    interface RootParamList extends RootStackParamList {}
  }
}
