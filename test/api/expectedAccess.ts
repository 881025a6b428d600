// Stated apart from the route table, so that a wrong `access` there fails a test.
// A route that is in none of these lists is open to every signed-in player.

export const PUBLIC_ROUTES = [
  'getPhoto',
  'requestCode',
  'verifyCode',
  'signOut',
  'getBoard',
  'getTournamentCalendar',
  'getClientConfig',
];

export const ANY_CLUB_ADMIN_ROUTES = [
  'checkIn',
  'listClockPresets',
  'saveClockPreset',
  'resetClockPreset',
  'createTournament',
];

export const OWN_CLUB_ROUTES = [
  'getFloor',
  'checkInByName',
  'checkOutPlayer',
  'listWalkInCandidates',
  'admitWalkIn',
  'releaseAbsentPlayer',
  'setLateRegistration',
  'startTournament',
  'setFinalTable',
  'drawFinalTable',
  'eliminatePlayer',
  'reinstatePlayer',
  'reenterPlayer',
  'setTables',
  'movePlayer',
  'breakTable',
  'finishTournament',
  'undoFloorAction',
  'setClockStructure',
  'removeClock',
  'controlClock',
  'getBoardLink',
  'createBoardLink',
  'revokeBoardLink',
  'updateTournament',
  'cancelTournament',
];

export const OWN_CLUB_OR_MODERATOR_ROUTES = [
  'exportRoster',
  'exportResults',
  'listFloorLog',
  'correctResults',
  'getClubAnalytics',
  'updateClub',
];

export const MODERATOR_ROUTES = [
  'listModeratedClubs',
  'getModeratedClub',
  'approveClub',
  'rejectClub',
  'suspendClub',
  'restoreClub',
  'assignClubAdmin',
  'removeClubAdmin',
  'listReportCases',
  'dismissReports',
  'setContentHidden',
  'searchUsers',
  'banUser',
  'unbanUser',
  'listModerationLog',
  'createSeason',
  'updateSeason',
  'voidResults',
];
