import {
  disableLongTimers,
  fill,
  goOffline,
  press,
  reloadWithFirstItem,
  scrollToEnd,
  waitForSheet,
} from '../steps';
import type {Scene, SceneTable} from '../types';
import {SCREENS} from './screens';
import {SHEETS} from './sheets';

const BASE_SCENES = {...SCREENS, ...SHEETS};

/** Derives a scene called `name.state` from each of `names`. */
function deriveScenes(
  state: string,
  overrides: Partial<Scene>,
  names: (keyof typeof BASE_SCENES)[],
): SceneTable {
  return Object.fromEntries(
    names.map(name => [
      `${name}.${state}`,
      {...BASE_SCENES[name], ...overrides},
    ]),
  );
}

const MAIN_SCREENS = [
  'schedule',
  'clubs',
  'rating',
  'profile',
  'tournamentRegistered',
  'club',
  'chat',
  'liveControl',
] satisfies (keyof typeof SCREENS)[];

export const STATES: SceneTable = {
  ...deriveScenes('loading', {apiFault: 'pending'}, MAIN_SCREENS),
  ...deriveScenes('error', {apiFault: 'failing'}, MAIN_SCREENS),
  ...deriveScenes('offline', {steps: [goOffline]}, [
    ...MAIN_SCREENS,
    'pass',
    'scanner',
  ]),
  ...deriveScenes('end', {isScrolledToEnd: true}, [
    'clubs',
    'profile',
    'tournamentRegistered',
    'tournamentLive',
    'tournamentFinished',
    'achievements',
    'tournamentForm',
    'clubForm',
    'analytics',
  ]),
  ...deriveScenes('empty', {dataset: 'empty'}, [
    'schedule',
    'rating',
    'profile',
    'club',
    'clubReviews',
    'clubLeaders',
    'pass',
    'chat',
    'history',
    'achievements',
    'inbox',
    'clubRequests',
    'blockedUsers',
    'clubTournaments',
    'analytics',
    'clubsQueue',
    'reports',
    'moderationLog',
    'seasons',
  ]),
  ...deriveScenes('longest', {dataset: 'longest'}, [
    ...MAIN_SCREENS,
    'tournamentLive',
    'results',
    'pass',
    'clubReviews',
    'clubRequests',
    'playerCard',
    'history',
    'inbox',
    'clubTournaments',
    'scanner',
    'floorLog',
    'board',
    'boardFinished',
    'clubsQueue',
    'clubModeration',
    'reports',
    'seasons',
    'playerSheet',
    'tournamentMenuSheet',
  ]),
  'clubs.empty': {
    ...SCREENS.clubs,
    steps: [fill('clubs.catalogue.search', 'Рояль')],
  },
  'clubs.denied': {...SCREENS.clubs, contextOptions: {permissions: []}},
  'clubsMap.clusters': {
    ...SCREENS.clubsMap,
    steps: [...SCREENS.clubsMap.steps, press('clubs.map.showAll')],
  },
  'clubsMap.selected': {
    ...SCREENS.clubsMap,
    steps: [...SCREENS.clubsMap.steps, press(/^Баттон/)],
  },
  'clubRequests.rejected': {...SCREENS.clubRequests, user: 'rejectedRequester'},
  'reviewForm.edit': {...SCREENS.reviewForm, user: 'reviewAuthor'},
  'reviewForm.invalid': {
    ...SCREENS.reviewForm,
    steps: [press('reviews.editor.publish')],
  },
  'chat.readOnly': {...SCREENS.chat, user: 'requester'},
  'chat.unsent': {
    ...SCREENS.chat,
    steps: [goOffline, fill('chat.message', 'Уже еду'), press('chat.send')],
  },
  'inbox.denied': {...SCREENS.inbox, contextOptions: {permissions: []}},
  'rating.unranked': {...SCREENS.rating, user: 'newcomer'},
  'schedule.playing': {...SCREENS.schedule, user: 'secondPlayer'},
  'schedule.filtered': {
    ...SCREENS.schedule,
    steps: [
      press('tournaments.filters.dates'),
      waitForSheet,
      press('tournaments.filters.weekend'),
    ],
  },
  'tournamentLive.eliminated': {
    ...SCREENS.tournamentLive,
    user: 'eliminatedPlayer',
  },
  'tournamentFinished.played': {
    ...SCREENS.tournamentFinished,
    user: 'runnerUp',
  },
  'profile.newAchievement': {
    ...SCREENS.profile,
    steps: [
      disableLongTimers,
      reloadWithFirstItem('/me/achievements', {isNew: true}),
      (page, t) => page.getByText(t('players.achievements.new')).waitFor(),
    ],
  },
  'history.crashed': {
    ...SCREENS.history,
    steps: [
      reloadWithFirstItem('/me/history', {startAt: 'invalid'}),
      (page, t) => page.getByText(t('common.crash.title')).waitFor(),
    ],
    expectedConsoleMessage: /Invalid time value/,
  },
  'rating.ownRow': {...SCREENS.rating, steps: [press('rating.showOwnRow')]},
  'signIn.invalid': {
    ...SCREENS.signIn,
    steps: [fill('auth.phoneOrEmail.label', '8 900'), press('auth.getCode')],
  },
  'profileSetup.invalid': {
    ...SCREENS.profileSetup,
    steps: [press('profile.setup.submit')],
  },
  'clubForm.invalid': {
    ...SCREENS.clubForm,
    steps: [press('clubs.form.submit')],
  },
  'scanner.denied': {...SCREENS.scanner, contextOptions: {permissions: []}},
  'scanner.checkedIn': {
    ...SCREENS.scanner,
    steps: [
      press('floor.door.byName'),
      waitForSheet,
      press('floor.player.checkIn'),
    ],
  },
  'schedule.waiting': {
    user: 'waitingPlayer',
    path: '/',
    steps: [
      (page, t) =>
        page
          .getByText(t('tournaments.playerStatus.waitlisted'))
          .scrollIntoViewIfNeeded(),
    ],
  },
  'schedule.admin': {user: 'firstAdmin', path: '/'},
  'schedule.moderator': {user: 'moderator', path: '/'},
  'clubTournaments.past': {
    ...SCREENS.clubTournaments,
    steps: [press('manage.past.tab')],
  },
  'clubTournaments.forbidden': {...SCREENS.clubTournaments, user: 'regular'},
  'tournamentForm.edit': {
    user: 'firstAdmin',
    path: ids => `/manage/tournament?tournamentId=${ids.todayTournament}`,
  },
  'tournamentForm.invalid': {
    user: 'firstAdmin',
    path: '/manage/tournament',
    steps: [fill('manage.form.capacity', '1'), press('manage.form.publish')],
  },
  'tournamentForm.series': {
    ...SCREENS.tournamentForm,
    steps: [press('manage.repeat.title'), scrollToEnd],
  },
  'reports.resolved': {
    ...SCREENS.reports,
    steps: [press('moderation.reports.resolved.tab')],
  },
  'userSearch.empty': {...SCREENS.userSearch, steps: []},
  'seasonForm.invalid': {
    ...SCREENS.seasonForm,
    steps: [press('rating.seasons.create')],
  },
  'board.revoked': {
    ...SCREENS.board,
    path: `/tv/${'a'.repeat(16)}`,
    expectedConsoleMessage: /status of 404/,
  },
  'liveControl.tables': {
    ...SCREENS.liveControl,
    layout: 'phone',
    steps: [press('floor.tables.title')],
  },
};
