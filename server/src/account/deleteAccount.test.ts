import {DAY_MS, HOUR_MS} from '@finalka/domain/common/duration';
import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import sharp from 'sharp';
import {postMessages} from '../../../test/support/chat';
import {requestCode} from '../../../test/support/codes';
import {
  CITY_IDS,
  createClub,
  createFinishedTournament,
  createTournament,
  createUser,
  createUsers,
  getModerator,
  registerPlayer,
  signIn,
} from '../../../test/support/factories';
import {
  createSeason,
  readStandings,
} from '../../../test/support/ratingFactories';
import {runDueJobs} from '../../../test/support/runDueJobs';
import {startTestServer} from '../../../test/support/testServer';
import {runTransaction} from '../database/transaction';
import {rebuildDerivedTables} from '../results/rebuildDerivedTables';

const PERSONAL_DATA = {
  name: 'Северный Лис',
  email: 'severny.lis@finalka.test',
  phone: '9123456789',
  review: 'Начинают вовремя, дилеры знают правила',
  message: 'Кто сегодня идёт на дипстек?',
  requestedClub: 'Лисья нора',
  deviceToken: 'device-token-of-the-deleted-user',
};

const PRIVATE_TABLES = [
  'alerts',
  'blocks',
  'clubs',
  'contacts',
  'device_tokens',
  'favourites',
  'report_cases',
  'reviews',
  'sessions',
  'walk_in_codes',
];

let server;
let user;
let otherDevice;
let rival;
let club;
let season;
let finishedTournament;
let futureTournament;
let photoUrl;
let originalStandings;
let originalMatches;
let originalTables;

/** Reads every column of every table in every schema as text, and bytea as hexadecimal. */
async function findTablesContaining(text) {
  const {sql} = server;
  const tables = await sql`
    select schemaname, tablename from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')
    order by tablename`;
  const matchingTables = [];
  for (const {schemaname, tablename} of tables) {
    const {count} = await sql`
      select from ${sql(schemaname)}.${sql(tablename)} as record
      where strpos(to_jsonb(record)::text, ${text}) > 0
        or strpos(to_jsonb(record)::text, ${Buffer.from(text).toString('hex')}) > 0`;
    if (count > 0) {
      matchingTables.push(tablename);
    }
  }
  return matchingTables;
}

async function findStoredPersonalData() {
  const storedKeys = [];
  for (const [key, text] of Object.entries(PERSONAL_DATA)) {
    if ((await findTablesContaining(text)).length > 0) {
      storedKeys.push(key);
    }
  }
  return storedKeys;
}

async function fillAccount() {
  const {phone, deviceToken} = PERSONAL_DATA;
  const photo = await sharp({
    create: {width: 8, height: 8, channels: 3, background: 'red'},
  })
    .png()
    .toBuffer();
  ({photoUrl} = await user.call('updateMe', {
    body: {photo: photo.toString('base64')},
  }));
  await user.call('addContact', {
    body: {contact: phone, code: await requestCode(server, phone)},
  });
  await user.call('saveDeviceToken', {
    body: {token: deviceToken, platform: 'android'},
  });
  await user.call('createWalkInCode');
  await requestCode(server, user.contact);
}

async function postContent() {
  const params = {id: club.id};
  await user.call('addFavourite', {params});
  await user.call('saveReview', {
    params,
    body: {stars: 5, text: PERSONAL_DATA.review},
  });
  const [message] = await postMessages(server, club, user, [
    PERSONAL_DATA.message,
  ]);
  await rival.call('reportContent', {
    body: {kind: 'message', contentId: message.id},
  });
  await user.call('blockUser', {params: {id: rival.id}});

  const request = await user.call('requestClub', {
    body: {...club, admin: undefined, name: PERSONAL_DATA.requestedClub},
  });
  const moderator = await getModerator(server);
  await moderator.call('rejectClub', {
    params: {id: request.id},
    body: {reason: `${PERSONAL_DATA.name}, уточните адрес`},
  });
  await moderator.call('assignClubAdmin', {params, body: {userId: user.id}});
}

/** Leaves the user in a full tournament with an unsent alert, and `rival` first on its waiting list. */
async function takeFutureSeat() {
  futureTournament = await createTournament(server, club, {
    capacity: 2,
    startsInMs: 7 * DAY_MS,
  });
  const params = {id: futureTournament.id};
  await registerPlayer(user, futureTournament);
  await registerPlayer(club.admin, futureTournament);
  await rival.call('joinWaitlist', {params});
  const startAt = new Date(Date.parse(futureTournament.startAt) + HOUR_MS);
  await club.admin.call('updateTournament', {params, body: {startAt}});
}

before(async () => {
  server = await startTestServer();
  club = await createClub(server);
  season = await createSeason(server, '2030-01-01', '2030-12-31');
  user = await createUser(server, {
    displayName: PERSONAL_DATA.name,
    contact: PERSONAL_DATA.email,
  });
  otherDevice = await signIn(server, user);
  const rivals = await createUsers(server, 5);
  [rival] = rivals;
  finishedTournament = await createFinishedTournament(server, club, [
    user,
    ...rivals,
  ]);
  await fillAccount();
  await postContent();
  await takeFutureSeat();
  originalStandings = await readStandings(rival, season);
  originalMatches = await findStoredPersonalData();
  originalTables = await findTablesContaining(user.id);

  await user.call('deleteMe');
});
after(() => server.close());

test("the database holds none of the person's name, contacts or texts", async () => {
  assert.deepEqual(originalMatches, Object.keys(PERSONAL_DATA));
  assert.deepEqual(await findStoredPersonalData(), []);
});

test("none of the person's private records remain", async () => {
  const remainingTables = await findTablesContaining(user.id);
  const erasedTables = originalTables.filter(
    table => !remainingTables.includes(table),
  );
  assert.deepEqual(
    PRIVATE_TABLES.filter(table => !erasedTables.includes(table)),
    [],
  );
});

test("nobody's points or rank change", async () => {
  const summarizeStandings = standings =>
    standings.map(({userId, points, rank}) => ({userId, points, rank}));
  assert.deepEqual(
    summarizeStandings(await readStandings(rival, season)),
    summarizeStandings(originalStandings),
  );
});

test("nobody's city rank changes", async () => {
  const standings = await readStandings(rival, season, {
    cityId: CITY_IDS.kazan,
  });
  assert.equal(standings.find(({userId}) => userId === rival.id).cityRank, 2);
});

test('the result stays under "Deleted player"', async () => {
  const {items} = await rival.call('listResults', {
    params: {id: finishedTournament.id},
  });
  assert.deepEqual(
    [items.length, items[0].displayName, items[0].points],
    [6, 'Deleted player', 130],
  );
});

test('the future seat goes to the waiting list', async () => {
  const {state} = await rival.call('getRegistration', {
    params: {id: futureTournament.id},
  });
  assert.equal(state, 'registered');
});

test('the photo is gone', async () => {
  assert.equal((await fetch(server.url + photoUrl)).status, 404);
});

test('every device is signed out', async () => {
  await assert.rejects(otherDevice.call('getMe'), {status: 401});
  await assert.rejects(
    server.anonymous.call('refreshSession', {
      body: {refreshToken: otherDevice.refreshToken},
    }),
    {status: 401},
  );
});

test('a write that was in progress during the deletion is erased by the job', async () => {
  const {sql, clock} = server;
  const lateWriter = await createUser(server);
  await lateWriter.call('deleteMe');
  await sql`insert into favourites ${sql({userId: lateWriter.id, clubId: club.id, createdAt: clock.now()})}`;
  clock.advance(HOUR_MS);
  await runDueJobs(server);
  assert.deepEqual(await findTablesContaining(lateWriter.id), ['users']);
});

async function correctPlaces(author, tournament, [winner, runnerUp], reason) {
  const places = [
    {userId: winner.id, place: 1},
    {userId: runnerUp.id, place: 2},
  ];
  await author.call('correctResults', {
    params: {id: tournament.id},
    body: {places, reason},
  });
}

test("a recount keeps the deleted player in the city's table", async () => {
  await runTransaction(server.context, rebuildDerivedTables);
  const [leader] = await readStandings(rival, season, {cityId: CITY_IDS.kazan});
  assert.equal(leader.userId, user.id);
});

test("the person's name is erased from the reasons that others wrote", async () => {
  const displayName = 'Полярная Сова';
  const ownClub = await createClub(server);
  const admin = await createUser(server, {displayName, clubId: ownClub.id});
  const moderator = await getModerator(server);
  const tournament = await createFinishedTournament(server, ownClub, [
    admin,
    ownClub.admin,
  ]);
  const reason = `${displayName} — на втором месте`;
  await correctPlaces(moderator, tournament, [ownClub.admin, admin], reason);
  await moderator.call('suspendClub', {
    params: {id: ownClub.id},
    body: {reason},
  });
  await admin.call('deleteMe');
  assert.deepEqual(await findTablesContaining(displayName), []);
});

test('the reasons that the person wrote are erased', async () => {
  const reason = 'Места перепутаны в протоколе';
  const otherClub = await createClub(server);
  const moderator = await getModerator(server);
  const [first, second] = await createUsers(server, 2);
  const tournament = await createFinishedTournament(server, otherClub, [
    first,
    second,
  ]);
  await correctPlaces(moderator, tournament, [second, first], reason);
  await moderator.call('suspendClub', {
    params: {id: otherClub.id},
    body: {reason},
  });
  await moderator.call('deleteMe');
  assert.deepEqual(await findTablesContaining(reason), []);
});
