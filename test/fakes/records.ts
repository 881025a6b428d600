// Each record has the fields of all its views. A route's response schema drops the rest.
export const createId = (index: number) =>
  `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;

export const NOW = '2030-03-01T15:30:00.000Z';
export const YESTERDAY = '2030-02-28T16:00:00.000Z';

export const CITY = {
  id: 1,
  name: 'Казань',
  region: 'Татарстан',
  hasNamesake: false,
  timeZone: 'Europe/Moscow',
  lat: 55.79,
  lng: 49.11,
  population: 1_200_000,
};
const IN_CITY = {cityId: CITY.id, city: CITY.name, timeZone: CITY.timeZone};

export const PLAYER = {
  userId: createId(1),
  displayName: 'Anna',
  photoUrl: null,
};

export const CLUB = {
  ...IN_CITY,
  id: createId(2),
  name: 'Kicker',
  addressText: 'ул. Баумана, 12',
  lat: CITY.lat,
  lng: CITY.lng,
  hours: '18:00–02:00',
  status: 'verified',
  statusReason: null,
  createdAt: YESTERDAY,
  ratingAvg: 5,
  reviewCount: 1,
  starCounts: [0, 0, 0, 0, 1],
  chatChannelId: createId(3),
  nextTournament: null,
  isFavourite: true,
  ownReview: null,
  requester: PLAYER,
  admins: [PLAYER],
  futureTournamentCount: 1,
};
export const IN_CLUB = {...IN_CITY, clubId: CLUB.id, clubName: CLUB.name};

/** A moderator who also administers CLUB, and so can open every screen. */
export const USER = {
  ...IN_CLUB,
  id: createId(4),
  displayName: 'Boris',
  photoUrl: null,
  role: 'moderator',
  contacts: ['boris@example.ru'],
  language: 'en',
  createdAt: YESTERDAY,
  notifyStart: true,
  notifyTimeChange: true,
  notifyFinalTable: true,
};

export const SEASON = {
  id: createId(5),
  name: 'Spring',
  startDate: '2030-02-01',
  endDate: '2030-05-31',
  active: true,
};

export const TOURNAMENT = {
  ...IN_CLUB,
  id: createId(6),
  title: 'Deepstack',
  startAt: '2030-03-01T16:30:00.000Z',
  lateRegEndAt: '2030-03-01T18:00:00.000Z',
  capacity: 18,
  buyIn: 1500,
  description: 'Slow levels',
  allowsReentry: true,
  status: 'running',
  seasonId: SEASON.id,
  seasonName: SEASON.name,
  seriesId: null,
  registeredCount: 2,
  registrationState: 'registered',
  waitlistCount: 0,
  waitlistPosition: null,
  updatedAt: YESTERDAY,
};

export const PASS = {
  id: createId(7),
  tournamentId: TOURNAMENT.id,
  userId: USER.id,
  token: 'a'.repeat(32),
  state: 'registered',
  checkedInAt: null,
  finalTable: false,
  place: null,
  points: null,
  tournament: TOURNAMENT,
};

export const SEATED_PLAYER = {
  ...PLAYER,
  state: 'checked_in',
  checkedInAt: NOW,
  finalTable: false,
  place: null,
  reentryCount: 0,
  tableNumber: 1,
  seatNumber: 4,
};

export const STRUCTURE = {
  startingStack: 20_000,
  levels: [
    {kind: 'blinds', minutes: 20, smallBlind: 100, bigBlind: 200, ante: 0},
    {kind: 'break', minutes: 10},
    {kind: 'blinds', minutes: 20, smallBlind: 200, bigBlind: 400, ante: 400},
  ],
};

export const LIVE_STATE = {
  clock: {
    structure: STRUCTURE,
    anchor: {levelIndex: 0, remainingMs: 768_000, runningSince: null},
  },
  playerCount: 1,
  remainingPlayerCount: 1,
  reentryCount: 0,
  ownEntry: null,
};

export const RESULT = {
  ...PLAYER,
  ...IN_CLUB,
  tournamentId: TOURNAMENT.id,
  title: 'Turbo Thursday',
  startAt: YESTERDAY,
  place: 1,
  playerCount: 8,
  finalTable: true,
  points: 130,
  isCorrected: false,
  isVoided: false,
};

export const STANDING = {
  ...PLAYER,
  ...IN_CITY,
  id: `${SEASON.id}_${PLAYER.userId}`,
  seasonId: SEASON.id,
  points: 130,
  played: 1,
  wins: 1,
  finalTables: 1,
  rank: 1,
  cityRank: null,
};

export const MESSAGE = {
  id: createId(8),
  channelId: CLUB.chatChannelId,
  sequence: 1,
  revision: 0,
  clientId: null,
  senderId: PLAYER.userId,
  senderName: PLAYER.displayName,
  senderPhotoUrl: null,
  state: 'visible',
  text: 'Any seats left?',
  sentAt: NOW,
};
