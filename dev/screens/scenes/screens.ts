import {randomInt} from 'node:crypto';
import {fill, press} from '../steps';
import type {SceneTable} from '../types';

/** Every screen, with its tabs and its main variants. */
export const SCREENS = {
  signIn: {user: null, path: '/'},
  signInCode: {
    user: null,
    path: '/',
    steps: [
      // Each visit needs its own address, because code requests are rate-limited per contact.
      (page, t) =>
        fill('auth.phoneOrEmail.label', `lis${randomInt(10_000)}@finalka.test`)(
          page,
          t,
        ),
      press('auth.getCode'),
      fill('auth.code.label', '407'),
    ],
  },
  profileSetup: {user: 'withoutProfile', path: '/'},

  schedule: {user: 'regular', path: '/'},
  tournamentOpen: {
    user: 'regular',
    path: ids => `/tournaments/${ids.openTournament}`,
  },
  tournamentRegistered: {
    user: 'regular',
    path: ids => `/tournaments/${ids.todayTournament}`,
  },
  tournamentFull: {
    user: 'regular',
    path: ids => `/tournaments/${ids.fullTournament}`,
  },
  tournamentWaiting: {
    user: 'waitingPlayer',
    path: ids => `/tournaments/${ids.fullTournament}`,
  },
  tournamentLive: {
    user: 'secondPlayer',
    path: ids => `/tournaments/${ids.liveTournament}`,
  },
  tournamentFinished: {
    user: 'regular',
    path: ids => `/tournaments/${ids.finishedTournament}`,
  },
  tournamentCancelled: {
    user: 'regular',
    path: ids => `/tournaments/${ids.cancelledTournament}`,
  },
  tournamentForStaff: {
    user: 'firstAdmin',
    path: ids => `/tournaments/${ids.todayTournament}`,
  },
  participants: {
    user: 'regular',
    path: ids => `/tournaments/${ids.todayTournament}/players`,
  },
  results: {
    user: 'regular',
    path: ids => `/tournaments/${ids.finishedTournament}/results`,
  },
  pass: {
    user: 'regular',
    path: ids => `/tournaments/${ids.todayTournament}/pass`,
  },
  passCheckedIn: {
    user: 'secondPlayer',
    path: ids => `/tournaments/${ids.liveTournament}/pass`,
  },

  clubs: {user: 'regular', path: '/clubs'},
  clubsMap: {
    user: 'regular',
    path: '/clubs',
    steps: [press('clubs.catalogue.map')],
  },
  club: {user: 'regular', path: ids => `/clubs/${ids.club}`},
  clubReviews: {user: 'regular', path: ids => `/clubs/${ids.club}?tab=reviews`},
  clubLeaders: {user: 'regular', path: ids => `/clubs/${ids.club}?tab=leaders`},
  reviewForm: {user: 'regular', path: ids => `/clubs/${ids.club}/review`},
  chat: {user: 'chatAuthor', path: ids => `/clubs/${ids.club}/chat`},
  clubRequests: {user: 'requester', path: '/club-requests'},
  clubForm: {user: 'regular', path: '/club-form'},

  rating: {user: 'regular', path: '/rating'},
  playerCard: {user: 'regular', path: ids => `/players/${ids.player}`},
  profile: {user: 'regular', path: '/profile'},
  profileForm: {user: 'regular', path: '/profile/edit'},
  achievements: {user: 'regular', path: '/achievements'},
  history: {user: 'regular', path: '/history'},
  inbox: {user: 'regular', path: '/alerts'},
  settings: {user: 'regular', path: '/settings'},
  addContact: {user: 'regular', path: '/settings/contact'},
  blockedUsers: {user: 'requester', path: '/profile/blocked'},

  clubTournaments: {user: 'firstAdmin', path: '/manage', layout: 'staff'},
  tournamentForm: {
    user: 'firstAdmin',
    path: ids => `/manage/tournament?copyOfId=${ids.openTournament}`,
    layout: 'staff',
  },
  scanner: {
    user: 'firstAdmin',
    path: ids => `/scanner?tournamentId=${ids.todayTournament}`,
    layout: 'staff',
  },
  liveControl: {
    user: 'secondAdmin',
    path: ids => `/tournaments/${ids.liveTournament}/control`,
    layout: 'staff',
  },
  liveControlBeforeStart: {
    user: 'firstAdmin',
    path: ids => `/tournaments/${ids.todayTournament}/control`,
    layout: 'staff',
  },
  liveControlFinished: {
    user: 'firstAdmin',
    path: ids => `/tournaments/${ids.finishedTournament}/control`,
    layout: 'staff',
  },
  floorLog: {
    user: 'secondAdmin',
    path: ids => `/tournaments/${ids.liveTournament}/log`,
    layout: 'staff',
  },
  clockStructure: {
    user: 'secondAdmin',
    path: ids => `/tournaments/${ids.liveTournament}/structure`,
    layout: 'staff',
  },
  analytics: {
    user: 'firstAdmin',
    path: ids => `/clubs/${ids.club}/analytics`,
    layout: 'staff',
  },
  board: {user: null, path: ids => `/tv/${ids.liveBoard}`, layout: 'board'},
  boardBeforeStart: {
    user: null,
    path: ids => `/tv/${ids.upcomingBoard}`,
    layout: 'board',
  },
  boardFinished: {
    user: null,
    path: ids => `/tv/${ids.finishedBoard}`,
    layout: 'board',
  },

  moderatorProfile: {user: 'moderator', path: '/profile'},
  clubsQueue: {user: 'moderator', path: '/moderation/clubs', layout: 'staff'},
  clubRequestModeration: {
    user: 'moderator',
    path: ids => `/moderation/clubs/${ids.pendingClub}`,
    layout: 'staff',
  },
  clubModeration: {
    user: 'moderator',
    path: ids => `/moderation/clubs/${ids.club}`,
    layout: 'staff',
  },
  reports: {user: 'moderator', path: '/moderation/reports', layout: 'staff'},
  userSearch: {
    user: 'moderator',
    path: '/moderation/users',
    steps: [fill('moderation.users.search', 'Мар')],
    layout: 'staff',
  },
  moderationLog: {user: 'moderator', path: '/moderation/log', layout: 'staff'},
  seasons: {user: 'moderator', path: '/seasons', layout: 'staff'},
  seasonForm: {user: 'moderator', path: '/seasons/edit', layout: 'staff'},
  resultCorrection: {
    user: 'moderator',
    path: ids => `/tournaments/${ids.finishedTournament}/correction`,
    layout: 'staff',
  },
  notFound: {user: 'moderator', path: '/no/such/path'},
} satisfies SceneTable;
