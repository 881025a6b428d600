import {HOUR_MS} from '@finalka/domain/common/duration';
import assert from 'node:assert/strict';
import {after, before, beforeEach, test} from 'node:test';
import {
  checkInPlayer,
  createClub,
  createTournament,
  createUsers,
  registerPlayer,
  signIn,
} from '../../../test/support/factories';
import {
  createSeason,
  insertPlayers,
  insertResult,
} from '../../../test/support/ratingFactories';
import {runDueJobs} from '../../../test/support/runDueJobs';
import {startTestServer} from '../../../test/support/testServer';
import {openTestSocket} from '../../../test/support/testSocket';

let server, club, player, rival;
let year = 2030;

before(async () => {
  server = await startTestServer();
});
after(() => server.close());
beforeEach(async () => {
  year += 1;
  server.clock.set(`${year}-04-15T12:00:00Z`);
  await createSeason(server, `${year}-03-01`, `${year}-05-31`);
  club = await createClub(server);
  [player, rival] = await createUsers(server, 2);
});

async function readAchievement(user, code) {
  const {items} = await (await signIn(server, user)).call('listMyAchievements');
  return items.find(achievement => achievement.code === code);
}

const isEarned = async (user, code) =>
  (await readAchievement(user, code)).earnedAt !== null;

async function endSeason(offsetMs = 0) {
  server.clock.set(`${year}-06-01T00:00:00+03:00`);
  server.clock.advance(offsetMs);
  await runDueJobs(server);
}

test('a new player has six locked achievements with titles and conditions', async () => {
  const {items} = await player.call('listMyAchievements');
  assert.deepEqual(
    items.map(({title}) => title),
    [
      'First check-in',
      'First win',
      '10 tournaments played',
      '5 final tables',
      'Top-100 in a season',
      'Tournaments played in 5 clubs',
    ],
  );
  assert.ok(
    items.every(({condition, earnedAt}) => condition && earnedAt === null),
  );
});

test('first_check_in is earned by the check-in, not by the registration', async () => {
  const tournament = await createTournament(server, club, {
    startsInMs: HOUR_MS,
  });
  await registerPlayer(player, tournament);
  assert.equal(await isEarned(player, 'first_check_in'), false);
  await checkInPlayer(club, player, tournament);
  assert.equal(await isEarned(player, 'first_check_in'), true);
});

test('undoing the only check-in withdraws first_check_in', async () => {
  const tournament = await createTournament(server, club, {
    startsInMs: HOUR_MS,
  });
  await checkInPlayer(club, player, tournament);
  await player.call('cancelRegistration', {params: {id: tournament.id}});
  assert.equal(await isEarned(player, 'first_check_in'), false);
});

test('first_win is earned by first place, also in an unrated game', async () => {
  await insertResult(server, club, [player, rival]);
  assert.deepEqual(
    [await isEarned(player, 'first_win'), await isEarned(rival, 'first_win')],
    [true, false],
  );
});

for (const [code, target, playOnce] of [
  ['ten_tournaments', 10, () => insertResult(server, club, [rival, player])],
  [
    'five_final_tables',
    5,
    () => insertResult(server, club, [rival, player], {finalTableSize: 2}),
  ],
  [
    'five_clubs',
    5,
    async () => {
      const newClub = await createClub(server);
      await insertResult(server, newClub, [rival, player]);
      await insertResult(server, newClub, [rival, player]);
    },
  ],
]) {
  test(`${code} is locked at ${target - 1} and earned at ${target}`, async () => {
    await Promise.all(Array.from({length: target - 1}, playOnce));
    const {progress, earnedAt} = await readAchievement(player, code);
    assert.deepEqual(
      {progress, earnedAt},
      {progress: target - 1, earnedAt: null},
    );
    await playOnce();
    assert.equal(
      (await readAchievement(player, code)).earnedAt,
      server.clock.now().toISOString(),
    );
  });
}

test("top_100 shows today's rank until the season ends", async () => {
  await insertResult(server, club, [
    rival,
    player,
    ...(await insertPlayers(server, 4)),
  ]);
  await endSeason(-1);
  const {currentRank, earnedAt} = await readAchievement(player, 'top_100');
  assert.deepEqual({currentRank, earnedAt}, {currentRank: 2, earnedAt: null});
});

test('top_100 goes to rank 100 and not to rank 101', async () => {
  const field = await insertPlayers(server, 101);
  await insertResult(server, club, field);
  await endSeason();
  assert.deepEqual(
    [
      await isEarned(field[99], 'top_100'),
      await isEarned(field[100], 'top_100'),
    ],
    [true, false],
  );
});

test('top_100 needs points above zero', async () => {
  await insertResult(server, club, [player, rival]);
  await endSeason();
  assert.equal(await isEarned(player, 'top_100'), false);
});

test("top_100 follows a tournament of the season's last evening that finishes after midnight", async () => {
  const field = await insertPlayers(server, 100);
  await insertResult(server, club, field);
  await endSeason(HOUR_MS);
  await insertResult(server, club, [player, ...field.slice(0, 5)], {
    startAt: `${year}-05-31T20:00:00+03:00`,
  });
  assert.deepEqual(
    [await isEarned(player, 'top_100'), await isEarned(field[99], 'top_100')],
    [true, false],
  );
});

test('an achievement is new until it is celebrated, and later wins do not renew it', async () => {
  await insertResult(server, club, [player, rival]);
  assert.equal((await readAchievement(player, 'first_win')).isNew, true);
  await player.call('markAchievementCelebrated', {params: {code: 'first_win'}});
  await insertResult(server, club, [player, rival]);
  assert.equal((await readAchievement(player, 'first_win')).isNew, false);
});

test("a Finish reaches the player's open socket", async () => {
  const socket = await openTestSocket(server, player);
  await insertResult(server, club, [rival, player]);
  assert.deepEqual(await socket.receive('record_changed'), {
    type: 'record_changed',
  });
  socket.close();
});

test('the public card has statistics and no contact', async () => {
  await insertResult(server, club, [player, rival]);
  await insertResult(server, club, [rival, player], {finalTableSize: 2});
  await insertResult(server, club, [rival, player]);
  const card = await rival.call('getPlayer', {params: {id: player.id}});
  assert.deepEqual(card.statistics, {
    played: 3,
    wins: 1,
    finalTables: 2,
    averagePlace: 1.7,
  });
  assert.ok(!JSON.stringify(card).includes(player.contact));
});

test('the history pages through the wins, latest first', async () => {
  for (const [title, order] of Object.entries({
    First: [player, rival],
    Lost: [rival, player],
    Last: [player, rival],
  })) {
    server.clock.advance(HOUR_MS);
    await insertResult(server, club, order, {title});
  }
  const readWins = cursor =>
    player.call('listMyHistory', {query: {filter: 'wins', limit: 1, cursor}});
  const firstPage = await readWins();
  const secondPage = await readWins(firstPage.nextCursor);
  assert.deepEqual(
    [
      firstPage.items[0].title,
      secondPage.items[0].title,
      secondPage.nextCursor,
    ],
    ['Last', 'First', null],
  );
});
