import {fill, press, waitForSheet, waitForSheetsToClose} from '../steps';
import type {Scene, SceneTable} from '../types';
import {SCREENS} from './screens';

/** Most demo players are named like «Тимур К.». */
const PLAYER_NAME = / [А-Я]\./;

function openSheet(screen: Scene, ...labels: (string | RegExp)[]): Scene {
  return {
    ...screen,
    layout: 'phone',
    steps: [
      ...(screen.steps ?? []),
      ...labels.flatMap(label => [press(label), waitForSheet]),
    ],
  };
}

const smallTournamentControl: Scene = {
  user: 'firstAdmin',
  path: ids => `/tournaments/${ids.smallTournament}/control`,
};

const decidedTournamentControl: Scene = {
  user: 'firstAdmin',
  path: ids => `/tournaments/${ids.decidedTournament}/control`,
};

export const SHEETS = {
  citySheet: openSheet(SCREENS.schedule, 'common.city.title'),
  datesSheet: openSheet(SCREENS.schedule, 'tournaments.filters.dates'),
  firstDaySheet: openSheet(
    SCREENS.schedule,
    'tournaments.filters.dates',
    'tournaments.filters.firstDay',
  ),
  buyInSheet: openSheet(SCREENS.schedule, 'tournaments.buyIn'),
  cancelRegistrationSheet: openSheet(
    SCREENS.tournamentRegistered,
    'tournaments.cancel.action',
  ),
  leaveWaitlistSheet: openSheet(
    SCREENS.tournamentWaiting,
    'tournaments.waitlist.leave',
  ),
  structureSheet: openSheet(SCREENS.tournamentLive, 'live.structure'),
  clubCitySheet: openSheet(SCREENS.clubs, 'common.city.all'),
  distanceSheet: openSheet(SCREENS.clubs, 'clubs.catalogue.distance'),
  deleteReviewSheet: openSheet(
    {...SCREENS.reviewForm, user: 'reviewAuthor'},
    'reviews.editor.delete',
  ),
  reviewSheet: openSheet(SCREENS.clubReviews, 'reviews.actions'),
  withdrawRequestSheet: openSheet(
    SCREENS.clubRequests,
    'clubs.requests.withdraw',
  ),
  chatRulesSheet: openSheet(SCREENS.chat, 'chat.rules.title'),
  messageSheet: openSheet({...SCREENS.chat, user: 'regular'}, /\d\d:\d\d/),
  reportSheet: openSheet(
    {...SCREENS.chat, user: 'regular'},
    /\d\d:\d\d/,
    'moderation.report.label',
  ),
  blockSheet: openSheet(
    {...SCREENS.chat, user: 'regular'},
    /\d\d:\d\d/,
    'moderation.block.label',
  ),
  seasonSheet: openSheet(SCREENS.rating, /[а-я] 20\d\d/),
  walkInCodeSheet: openSheet(SCREENS.profile, 'floor.myCode.title'),
  languageSheet: openSheet(SCREENS.settings, 'profile.language.title'),
  themeSheet: openSheet(SCREENS.settings, 'profile.theme.title'),
  removeContactSheet: openSheet(
    {...SCREENS.settings, user: 'secondPlayer'},
    'profile.contacts.removeLabel',
  ),
  signOutSheet: openSheet(SCREENS.profile, 'profile.signOut.action'),
  deleteAccountSheet: openSheet(SCREENS.profile, 'profile.deletion.action'),
  discardSheet: openSheet(
    {...SCREENS.profileForm, steps: [fill('profile.name.label', 'Южный Лис')]},
    'kit.back',
  ),

  tournamentMenuSheet: openSheet(SCREENS.clubTournaments, 'manage.moreActions'),
  cancelTournamentSheet: openSheet(
    SCREENS.clubTournaments,
    'manage.moreActions',
    'manage.cancel.action',
  ),
  datePickerSheet: openSheet(SCREENS.tournamentForm, 'manage.form.date'),
  timePickerSheet: openSheet(SCREENS.tournamentForm, 'manage.form.start'),
  byNameSheet: openSheet(SCREENS.scanner, 'floor.door.byName'),
  byCodeSheet: openSheet(SCREENS.scanner, 'floor.door.byCode'),
  newcomerSheet: openSheet(SCREENS.scanner, 'floor.door.newcomer'),
  doorTournamentSheet: openSheet(SCREENS.scanner, /дипстек/),
  waitlistSheet: openSheet(
    {
      user: 'fullTournamentAdmin',
      path: ids => `/tournaments/${ids.fullTournament}/control`,
    },
    'floor.door.waitlistCount',
  ),
  floorMenuSheet: openSheet(SCREENS.liveControl, 'floor.menu'),
  playerSheet: openSheet(SCREENS.liveControl, PLAYER_NAME),
  moveSheet: openSheet(SCREENS.liveControl, PLAYER_NAME, 'floor.player.move'),
  absentPlayerSheet: openSheet(SCREENS.liveControlBeforeStart, PLAYER_NAME),
  eliminatedPlayerSheet: openSheet(
    {...SCREENS.liveControl, steps: [press('floor.groups.out')]},
    PLAYER_NAME,
  ),
  balanceSheet: openSheet(SCREENS.liveControl, 'floor.tables.balance'),
  breakTableSheet: openSheet(
    {...smallTournamentControl, steps: [press('floor.tables.title')]},
    'floor.tables.break',
  ),
  finalDrawSheet: openSheet(smallTournamentControl, 'floor.finalTable.draw'),
  tablesSheet: openSheet(
    SCREENS.liveControl,
    'floor.menu',
    'floor.tables.formTitle',
  ),
  finalTableSheet: openSheet(
    smallTournamentControl,
    'floor.menu',
    'floor.finalTable.title',
  ),
  finishSheet: openSheet(
    smallTournamentControl,
    'floor.menu',
    'floor.finish.title',
  ),
  finishPreviewSheet: openSheet(decidedTournamentControl, 'floor.finish.title'),
  clockSetupSheet: openSheet(smallTournamentControl, 'live.control.setUp'),
  clockSheet: openSheet(SCREENS.liveControl, 'live.control.open'),
  boardLinkSheet: openSheet(SCREENS.liveControl, 'live.link.title'),
  createBoardLinkSheet: openSheet(smallTournamentControl, 'live.link.title'),
  revokeBoardLinkSheet: openSheet(
    SCREENS.liveControl,
    'live.link.title',
    'live.link.revoke',
  ),
  undoSheet: openSheet(SCREENS.floorLog, 'floor.undo'),
  levelSheet: openSheet(SCREENS.clockStructure, /\d\s\/\s\d/),
  removeClockSheet: openSheet(SCREENS.clockStructure, 'live.editor.remove'),
  savePresetSheet: openSheet(SCREENS.clockStructure, 'live.editor.keep'),
  resetPresetSheet: openSheet(
    SCREENS.clockStructure,
    'live.editor.keep',
    'common.reset',
  ),
  loadPresetSheet: openSheet(
    {
      ...SCREENS.clockStructure,
      steps: [fill('live.editor.startingStack', '12345')],
    },
    'live.presets.deep',
  ),

  rejectClubSheet: openSheet(
    SCREENS.clubRequestModeration,
    'clubs.moderation.reject',
  ),
  suspendClubSheet: openSheet(
    SCREENS.clubModeration,
    'clubs.moderation.suspend',
  ),
  assignAdminSheet: openSheet(
    SCREENS.clubModeration,
    'clubs.admins.assignById',
  ),
  removeAdminSheet: openSheet(
    SCREENS.clubModeration,
    'clubs.admins.removeNamed',
  ),
  userSheet: openSheet(SCREENS.userSearch, PLAYER_NAME),
  banSheet: openSheet(SCREENS.userSearch, PLAYER_NAME, 'moderation.ban.label'),
  placeSheet: openSheet(SCREENS.resultCorrection, PLAYER_NAME),
  correctionReasonSheet: openSheet(
    {
      ...SCREENS.resultCorrection,
      steps: [
        press(PLAYER_NAME),
        waitForSheet,
        fill('results.correction.place', '6'),
        press('results.correction.swap'),
        waitForSheetsToClose,
      ],
    },
    'common.save',
  ),
  voidSheet: openSheet(SCREENS.resultCorrection, 'results.void.open'),
} satisfies SceneTable;
