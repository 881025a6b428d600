import {fireEvent, screen} from '@testing-library/react-native';
import {createLinking} from '../../src/navigation/linking';
import {
  CLUB,
  MESSAGE,
  PLAYER,
  RESULT,
  SEASON,
  TOURNAMENT,
  USER,
} from '../fakes/records';
import {renderApp, SERVER_URL, SESSION} from './support/renderApp';

const {Tabs, ...stackPaths} = createLinking(SERVER_URL).config.screens;
const PATHS = {...Tabs.screens, ...stackPaths};
const PARAMS = {
  clubId: CLUB.id,
  tournamentId: TOURNAMENT.id,
  userId: PLAYER.userId,
  token: 'board',
};
const SESSIONS = {SignIn: null, ProfileSetup: {...SESSION, hasProfile: false}};
const RESPONSES = {ProfileSetup: {getMe: {...USER, displayName: null}}};

/** For each screen, a text that it shows only once its data has loaded. */
const EXPECTED_TEXTS = {
  Tournaments: '1,500',
  Clubs: CLUB.name,
  Rating: PLAYER.displayName,
  Profile: RESULT.title,
  Inbox: 'New start time',
  SignIn: 'Get code',
  ProfileSetup: 'Home city',
  ClubChat: MESSAGE.text,
  ClubDetail: CLUB.hours,
  WriteReview: CLUB.name,
  ClubForm: CLUB.city,
  ClubRequests: CLUB.name,
  ClubsQueue: CLUB.name,
  ClubModeration: PLAYER.displayName,
  Scanner: TOURNAMENT.title,
  LiveControl: PLAYER.displayName,
  FloorLog: PLAYER.displayName,
  TvBoard: '12:48',
  ClockStructure: '200 / 400',
  ClubAnalytics: '347',
  Reports: MESSAGE.text,
  UserSearch: PLAYER.displayName,
  ModerationLog: CLUB.name,
  BlockedUsers: PLAYER.displayName,
  EditProfile: USER.city,
  Settings: USER.contacts[0],
  AddContact: 'Get code',
  Achievements: 'Win a tournament',
  History: RESULT.title,
  PlayerCard: RESULT.title,
  Seasons: SEASON.name,
  SeasonForm: 'Jun',
  Results: PLAYER.displayName,
  ResultCorrection: PLAYER.displayName,
  TournamentDetail: TOURNAMENT.description,
  Pass: TOURNAMENT.title,
  Participants: PLAYER.displayName,
  ClubTournaments: TOURNAMENT.title,
  TournamentForm: '19:00',
  NotFound: 'No such page',
};

const findHostElements = predicate =>
  screen.UNSAFE_root.findAll(
    element => typeof element.type === 'string' && predicate(element),
  );

/** A browser draws these. A phone throws. */
const findStringsOutsideText = () =>
  findHostElements(({type}) => type !== 'Text').flatMap(({children}) =>
    children.filter(child => typeof child === 'string'),
  );

/** A class name reaches a native view only through a component that NativeWind does not style. */
const findUnappliedClasses = () =>
  findHostElements(({props}) => props.className).map(
    ({props}) => props.className,
  );

/** The board draws nothing until it knows its size, and the test renderer computes no layout. */
function layOutBoard() {
  fireEvent(
    findHostElements(
      ({props}) => props.onLayout && props.style?.overflow === 'hidden',
    ).at(-1),
    'layout',
    {nativeEvent: {layout: {x: 0, y: 0, width: 390, height: 700}}},
  );
}

test('every screen has an expected text', () => {
  expect(Object.keys(EXPECTED_TEXTS).sort()).toEqual(Object.keys(PATHS).sort());
});

test.each(Object.entries(PATHS))(
  '%s renders from its link',
  async (name, pattern) => {
    await renderApp(
      pattern.replace(/:(\w+)/g, (_match, param) => PARAMS[param]),
      {session: SESSIONS[name], responses: RESPONSES[name]},
    );
    if (name === 'TvBoard') {
      layOutBoard();
    }

    expect(
      screen.getAllByText(EXPECTED_TEXTS[name], {exact: false})[0],
    ).toBeVisible();
    expect(findStringsOutsideText()).toEqual([]);
    expect(findUnappliedClasses()).toEqual([]);
  },
);
