import {DAY_MS} from '@finalka/domain/common/duration';
import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {
  CITY_IDS,
  createClub,
  createFinishedTournament,
  createLiveTournament,
  createUser,
  createUsers,
  getModerator,
  registerPlayer,
} from '../../../test/support/factories';
import {insertResult} from '../../../test/support/ratingFactories';
import {runDueJobs} from '../../../test/support/runDueJobs';
import {startTestServer} from '../../../test/support/testServer';
import {escapeUserText} from './formatCsv';

// The server's clock is frozen on Friday 2030-03-01 at 09:00 UTC.
const server = await startTestServer();
after(() => server.close());

function createNamedUsers(displayNames) {
  return Promise.all(
    displayNames.map(displayName => createUser(server, {displayName})),
  );
}

function getAnalytics(club, unit) {
  return club.admin.call('getClubAnalytics', {
    params: {id: club.id},
    query: {unit},
  });
}

test('a name that starts like a formula gets an apostrophe', () => {
  for (const name of ['=1+1', '+79001234567', '-2+3', '@SUM(A1)', '＝1']) {
    assert.equal(escapeUserText(name), `'${name}`);
  }
});

test('a name that Excel would convert gets a tab', () => {
  for (const name of [
    '007',
    '1-2',
    '1e5',
    '12:30',
    '(5)',
    '#Н/Д',
    'Май 5',
    'MARCH1',
    'истина',
  ]) {
    assert.equal(escapeUserText(name), `\t${name}`);
  }
});

test('an ordinary name is unchanged', () => {
  for (const name of ['Северный Лис', 'Марина', 'Player 12']) {
    assert.equal(escapeUserText(name), name);
  }
});

test('the roster is in club time, by name, followed by the waiting list', async () => {
  const club = await createClub(server, {cityId: CITY_IDS.vladivostok});
  const [present, absent, waiting] = await createNamedUsers([
    'Як; "Туз"',
    'Ёж',
    '007',
  ]);
  const tournament = await createLiveTournament(server, club, [present], {
    capacity: 2,
  });
  const params = {id: tournament.id};
  await registerPlayer(absent, tournament);
  await waiting.call('joinWaitlist', {params});

  const csv = await club.admin.call('exportRoster', {params, language: 'ru'});
  assert.deepEqual(csv.toString().split('\r\n'), [
    '\ufeffИгрок;Статус;Запись (МСК+7);Вход (МСК+7);Стол;Место за столом;Ре-энтри;Место',
    'Ёж;Есть запись;01.03.2030 19:00;;;;0;',
    '"Як; ""Туз""";Вход отмечен;01.03.2030 19:00;01.03.2030 19:00;;;0;',
    '"\t007";Лист ожидания;;;;;;',
    '',
  ]);
});

test('the results are in order of place', async () => {
  const club = await createClub(server);
  const {id} = await createFinishedTournament(
    server,
    club,
    await createNamedUsers(['Zoe', '=1+1']),
  );

  const csv = await club.admin.call('exportResults', {params: {id}});
  assert.equal(
    csv.toString(),
    "\ufeffPlace;Player;Points;Final table;Re-entries\r\n1;Zoe;0;Yes;0\r\n2;'=1+1;0;;0\r\n",
  );
});

test('results cannot be exported before Finish', async () => {
  const club = await createClub(server);
  const {id} = await createLiveTournament(server, club, []);

  await assert.rejects(club.admin.call('exportResults', {params: {id}}), {
    code: 'export_before_finish',
  });
});

test('a player is new in the period of their first game in the club, and returning afterwards', async () => {
  const [club, otherClub] = [
    await createClub(server),
    await createClub(server),
  ];
  const [veteran, regular, newcomer] = await createUsers(server, 3);
  await insertResult(server, club, [veteran], {
    startAt: '2028-05-01T16:00:00Z',
  });
  await insertResult(server, otherClub, [newcomer], {
    startAt: '2030-01-10T16:00:00Z',
  });
  await insertResult(server, club, [veteran, regular], {
    startAt: '2030-01-10T16:00:00Z',
  });
  await insertResult(server, club, [regular], {
    startAt: '2030-01-17T16:00:00Z',
  });
  await insertResult(server, club, [veteran, regular, newcomer], {
    startAt: '2030-02-10T16:00:00Z',
  });

  const {periods, playerCount} = await getAnalytics(club, 'month');
  assert.equal(playerCount, 3);
  assert.deepEqual(
    periods.map(period => [
      period.startDate,
      period.checkInCount,
      period.newPlayerCount,
      period.returningPlayerCount,
    ]),
    [
      ['2029-10-01', 0, 0, 0],
      ['2029-11-01', 0, 0, 0],
      ['2029-12-01', 0, 0, 0],
      ['2030-01-01', 3, 1, 1],
      ['2030-02-01', 3, 1, 2],
      ['2030-03-01', 0, 0, 0],
    ],
  );
});

test('a week starts on Monday in club time', async () => {
  const club = await createClub(server, {cityId: CITY_IDS.vladivostok});
  await insertResult(server, club, await createUsers(server, 2), {
    startAt: '2030-02-24T14:30:00Z',
  });

  const {startDate, tournamentCount} = (
    await getAnalytics(club, 'week')
  ).periods.at(-1);
  assert.deepEqual([startDate, tournamentCount], ['2030-02-25', 1]);
});

test('a registered player who never arrived counts as a no-show only', async () => {
  const club = await createClub(server);
  const [present, absent] = await createUsers(server, 2);
  const tournament = await createLiveTournament(server, club, [present]);
  await registerPlayer(absent, tournament);
  await club.admin.call('finishTournament', {params: {id: tournament.id}});

  assert.deepEqual((await getAnalytics(club, 'month')).periods.at(-1), {
    startDate: '2030-03-01',
    tournamentCount: 1,
    checkInCount: 1,
    noShowCount: 1,
    newPlayerCount: 1,
    returningPlayerCount: 0,
  });
});

test('a voided tournament is not counted', async () => {
  const club = await createClub(server);
  const {id} = await insertResult(server, club, await createUsers(server, 2));
  await runDueJobs(server);
  const moderator = await getModerator(server);
  await moderator.call('voidResults', {
    params: {id},
    body: {reason: 'Never played'},
  });

  assert.equal((await getAnalytics(club, 'week')).playerCount, 0);
});

test('stored charts equal the computed ones', async () => {
  const club = await createClub(server);
  await insertResult(server, club, await createUsers(server, 2));
  const computed = await getAnalytics(club, 'week');

  assert.deepEqual(await getAnalytics(club, 'week'), computed);
});

test('a Finish is counted before the refresh job runs', async () => {
  const club = await createClub(server);
  await insertResult(server, club, await createUsers(server, 2));
  await runDueJobs(server);
  await insertResult(server, club, await createUsers(server, 3));

  assert.equal((await getAnalytics(club, 'week')).playerCount, 5);
});

test('stored charts give way to a new week', async t => {
  const club = await createClub(server);
  await insertResult(server, club, await createUsers(server, 2));
  await runDueJobs(server);
  server.clock.advance(7 * DAY_MS);
  t.after(() => server.clock.advance(-7 * DAY_MS));

  assert.equal(
    (await getAnalytics(club, 'week')).periods.at(-1).startDate,
    '2030-03-04',
  );
});
