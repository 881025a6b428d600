import {DAY_MS, HOUR_MS, MINUTE_MS} from '@finalka/domain/common/duration';
import assert from 'node:assert/strict';
import {after, describe, test} from 'node:test';
import {
  cancelTournament,
  createRegisteredPlayer,
  listAlerts,
  listKinds,
  moveTournament,
  runJobsBeforeStart,
  seatAtFinalTable,
} from '../../../test/support/alerts';
import {
  CITY_IDS,
  createUser,
  registerPlayer,
  signIn,
} from '../../../test/support/factories';
import {startTestServer} from '../../../test/support/testServer';
import {openTestSocket} from '../../../test/support/testSocket';
import {runTransaction} from '../database/transaction';
import {createAlerts} from './createAlerts';
import {startAlertJob} from './scheduleStartAlert';
import {sweepAlertsJob} from './sweepAlertsJob';

const server = await startTestServer();
after(() => server.close());

/** Frames are handled in order, so the pong follows everything that earlier frames caused. */
async function flushSocket(socket) {
  socket.send({type: 'ping'});
  await socket.receive('pong');
}

async function replayAlerts(player) {
  const socket = await openTestSocket(server, player);
  socket.send({type: 'replay_alerts'});
  await flushSocket(socket);
  socket.close();
  return socket.unreadFrames.map(frame => frame.alert);
}

async function acknowledgeAlert(player, alert) {
  const socket = await openTestSocket(server, player);
  socket.send({type: 'acknowledge_alert', alertId: alert.id});
  await flushSocket(socket);
  socket.close();
}

describe('start alert', () => {
  test('is created 30 minutes before the start and no earlier', async () => {
    const {player, tournament} = await createRegisteredPlayer(server);
    await runJobsBeforeStart(server, tournament, 30 * MINUTE_MS + 1);
    assert.deepEqual(await listKinds(player), []);
    await runJobsBeforeStart(server, tournament, 30 * MINUTE_MS);
    assert.deepEqual(await listKinds(player), ['start']);
  });

  test('reaches a checked-in player', async () => {
    const {club, player, tournament, token} = await createRegisteredPlayer(
      server,
      {startsInMs: HOUR_MS},
    );
    await club.admin.call('checkIn', {body: {token}});
    await runJobsBeforeStart(server, tournament, 30 * MINUTE_MS);
    assert.deepEqual(await listKinds(player), ['start']);
  });

  test('is stored once when its job runs twice', async () => {
    const {player, tournament} = await createRegisteredPlayer(server);
    await runJobsBeforeStart(server, tournament, 30 * MINUTE_MS);
    await startAlertJob.run(server.context, {tournamentId: tournament.id});
    assert.deepEqual(await listKinds(player), ['start']);
  });

  test('moves with the tournament', async () => {
    const {club, player, tournament} = await createRegisteredPlayer(server);
    const movedTournament = await moveTournament(club, tournament, HOUR_MS);
    await runJobsBeforeStart(server, tournament, 30 * MINUTE_MS);
    assert.deepEqual(await listKinds(player), ['time_change']);
    await runJobsBeforeStart(server, movedTournament, 30 * MINUTE_MS);
    assert.deepEqual(await listKinds(player), ['start', 'time_change']);
  });

  test('is dropped for a cancelled tournament', async () => {
    const {club, player, tournament} = await createRegisteredPlayer(server);
    await cancelTournament(club, tournament);
    await runJobsBeforeStart(server, tournament, 30 * MINUTE_MS);
    assert.deepEqual(await listKinds(player), ['cancelled']);
  });

  test('is dropped for a cancelled registration', async () => {
    const {player, tournament} = await createRegisteredPlayer(server);
    await player.call('cancelRegistration', {params: {id: tournament.id}});
    await runJobsBeforeStart(server, tournament, 30 * MINUTE_MS);
    assert.deepEqual(await listKinds(player), []);
  });

  test('is still created by a late job before the start', async () => {
    const {player, tournament} = await createRegisteredPlayer(server);
    await runJobsBeforeStart(server, tournament, 1);
    assert.deepEqual(await listKinds(player), ['start']);
  });

  test('is not created once the tournament has started', async () => {
    const {player, tournament} = await createRegisteredPlayer(server);
    await runJobsBeforeStart(server, tournament, 0);
    assert.deepEqual(await listKinds(player), []);
  });

  test('reaches a player who registers inside the last 30 minutes', async () => {
    const {tournament} = await createRegisteredPlayer(server);
    const latePlayer = await createUser(server);
    await runJobsBeforeStart(server, tournament, 20 * MINUTE_MS);
    await registerPlayer(latePlayer, tournament);
    assert.deepEqual(await listKinds(latePlayer), ['start']);
  });

  test('is stored once when a registration precedes a late job', async () => {
    const {player, tournament} = await createRegisteredPlayer(server, {
      startsInMs: 20 * MINUTE_MS,
    });
    await runJobsBeforeStart(server, tournament, MINUTE_MS);
    assert.deepEqual(await listKinds(player), ['start']);
  });

  test('is not sent to a player who registers after the start', async () => {
    const {tournament} = await createRegisteredPlayer(server);
    const latePlayer = await createUser(server);
    server.clock.set(tournament.startAt);
    await registerPlayer(latePlayer, tournament);
    assert.deepEqual(await listKinds(latePlayer), []);
  });
});

describe('toggles', () => {
  for (const [toggle, expectedKinds] of [
    ['notifyStart', ['final_table', 'time_change']],
    ['notifyTimeChange', ['final_table', 'start']],
    ['notifyFinalTable', ['start', 'time_change']],
  ]) {
    test(`${toggle} switches off its own kind only`, async () => {
      const {club, player, tournament} = await createRegisteredPlayer(server, {
        user: {[toggle]: false},
      });
      await runJobsBeforeStart(
        server,
        await moveTournament(club, tournament, HOUR_MS),
        30 * MINUTE_MS,
      );
      await seatAtFinalTable(club, tournament, player);
      assert.deepEqual(await listKinds(player), expectedKinds);
    });
  }

  test('a cancellation ignores all toggles', async () => {
    const {club, player, tournament} = await createRegisteredPlayer(server, {
      user: {
        notifyStart: false,
        notifyTimeChange: false,
        notifyFinalTable: false,
      },
    });
    await cancelTournament(club, tournament);
    assert.deepEqual(await listKinds(player), ['cancelled']);
  });

  test('a time change that is switched off still refreshes the pass', async () => {
    const {club, player, tournament} = await createRegisteredPlayer(server, {
      user: {notifyTimeChange: false},
    });
    const socket = await openTestSocket(server, player);
    await moveTournament(club, tournament, HOUR_MS);
    assert.deepEqual(await socket.receive('pass_changed'), {
      type: 'pass_changed',
    });
  });
});

describe('socket delivery', () => {
  test("an alert is pushed in the player's language and in club time", async () => {
    server.clock.set('2031-03-01T13:30:00Z');
    const {club, player, tournament} = await createRegisteredPlayer(server, {
      user: {language: 'ru'},
      cityId: CITY_IDS.vladivostok,
    });
    const socket = await openTestSocket(server, player);
    await moveTournament(club, tournament, HOUR_MS);
    const {alert} = await socket.receive('alert');
    assert.equal(
      alert.body,
      '«Вечерний дипстек» теперь начнётся 3 марта в 00:30 МСК+7.',
    );
  });

  test('an alert is replayed until it is acknowledged', async () => {
    const {club, player, tournament} = await createRegisteredPlayer(server);
    await moveTournament(club, tournament, HOUR_MS);
    const [alert] = await listAlerts(player);
    assert.deepEqual(await replayAlerts(player), [alert]);
    await acknowledgeAlert(player, alert);
    assert.deepEqual(await replayAlerts(player), []);
  });

  test("a player cannot acknowledge another's alert", async () => {
    const {club, player, tournament} = await createRegisteredPlayer(server);
    await moveTournament(club, tournament, HOUR_MS);
    const [alert] = await listAlerts(player);
    await acknowledgeAlert(club.admin, alert);
    assert.deepEqual(await replayAlerts(player), [alert]);
  });

  test('a replay leaves out a time change that a cancellation outdated', async () => {
    const {club, player, tournament} = await createRegisteredPlayer(server);
    await moveTournament(club, tournament, HOUR_MS);
    await cancelTournament(club, tournament);
    assert.deepEqual(
      (await replayAlerts(player)).map(alert => alert.kind),
      ['cancelled'],
    );
  });

  test('a replay needs authentication', async () => {
    const socket = await openTestSocket(server);
    socket.send({type: 'replay_alerts'});
    assert.equal((await socket.receive('error')).code, 'unauthorized');
  });
});

describe('inbox', () => {
  async function createInbox(alertCount: number) {
    const {club, player, tournament} = await createRegisteredPlayer(server);
    for (let index = 1; index <= alertCount; index++) {
      await moveTournament(club, tournament, index * HOUR_MS);
    }
    return {player, alerts: await listAlerts(player)};
  }

  test('an alert rolls back with its transaction', async () => {
    const {player, tournament} = await createRegisteredPlayer(server);
    await assert.rejects(
      runTransaction(server.context, async transaction => {
        await createAlerts(transaction, {
          kind: 'cancelled',
          tournamentId: tournament.id,
          userIds: [player.id],
        });
        throw new Error('rollback');
      }),
      /rollback/,
    );
    assert.deepEqual(await listKinds(player), []);
  });

  test('the next page continues after the cursor', async () => {
    const {player, alerts} = await createInbox(3);
    const {nextCursor} = await player.call('listAlerts', {query: {limit: 2}});
    assert.deepEqual(
      await player.call('listAlerts', {query: {cursor: nextCursor}}),
      {items: [alerts[2]], nextCursor: null},
    );
  });

  test('marking as read leaves newer alerts unread', async () => {
    const {player, alerts} = await createInbox(3);
    await player.call('markAlertsRead', {body: {newestAlertId: alerts[1].id}});
    assert.deepEqual(await player.call('countUnreadAlerts'), {unreadCount: 1});
  });

  test('alerts are deleted after 90 days', async () => {
    const {player} = await createInbox(1);
    server.clock.advance(90 * DAY_MS);
    await sweepAlertsJob.run(server.context, {});
    assert.deepEqual(await listKinds(player), ['time_change']);
    server.clock.advance(1);
    await sweepAlertsJob.run(server.context, {});
    assert.deepEqual(await listKinds(player), []);
  });
});

describe('device tokens', () => {
  const saveToken = (user, token) =>
    user.call('saveDeviceToken', {body: {token, platform: 'android'}});
  const listTokens = async user =>
    (
      await server.sql`select token from device_tokens where user_id = ${user.id}`
    ).map(row => row.token);

  test('a token belongs to whoever registered it last', async () => {
    const [firstUser, secondUser] = [
      await createUser(server),
      await createUser(server),
    ];
    await saveToken(firstUser, 'shared-phone-token');
    await saveToken(secondUser, 'shared-phone-token');
    assert.deepEqual(await listTokens(firstUser), []);
    assert.deepEqual(await listTokens(secondUser), ['shared-phone-token']);
  });

  test("unregistering keeps the user's other device", async () => {
    const user = await createUser(server);
    await saveToken(user, 'first-phone-token');
    await saveToken(await signIn(server, user), 'second-phone-token');
    await user.call('deleteDeviceToken');
    assert.deepEqual(await listTokens(user), ['second-phone-token']);
  });
});
