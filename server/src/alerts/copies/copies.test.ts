import {DAY_MS, HOUR_MS, MINUTE_MS} from '@finalka/domain/common/duration';
import assert from 'node:assert/strict';
import {after, describe, test} from 'node:test';
import {
  cancelTournament,
  createRegisteredPlayer,
  listAlerts,
  moveTournament,
  runJobsBeforeStart,
  seatAtFinalTable,
} from '../../../../test/support/alerts';
import {
  createTournament,
  createUser,
  createUsers,
  registerPlayer,
} from '../../../../test/support/factories';
import {runDueJobs} from '../../../../test/support/runDueJobs';
import {startTestServer} from '../../../../test/support/testServer';
import {revokeSessions} from '../../auth/sessions';
import {runTransaction} from '../../database/transaction';
import {acknowledgeAlert} from '../delivery';

const server = await startTestServer({
  environment: {
    ALERT_SMS_PER_PLAYER_PER_DAY: '2',
    ALERT_SMS_PER_CLUB_PER_DAY: '3',
  },
});
after(() => server.close());

const listMail = player => server.mailer.getMessagesTo(player.contact);
const listSubjects = player => listMail(player).map(message => message.subject);
const listSms = player => server.smsSender.getMessagesTo(player.contact);

function runJobsAfter(durationMs: number) {
  server.clock.advance(durationMs);
  return runDueJobs(server);
}

describe('an unacknowledged alert', () => {
  test('is copied after one minute, once', async () => {
    const {club, player, tournament} = await createRegisteredPlayer(server);
    await moveTournament(club, tournament, HOUR_MS);
    await runJobsAfter(MINUTE_MS - 1);
    assert.deepEqual(listMail(player), []);
    await runJobsAfter(1);
    assert.match(
      listMail(player)[0].text,
      /now starts on 2 March at 13:00 MSK/,
    );
    await runJobsAfter(HOUR_MS);
    assert.deepEqual(listSubjects(player), ['Finalka: Start time changed']);
  });

  test('is copied for the final table', async () => {
    const {club, player, tournament} = await createRegisteredPlayer(server, {
      startsInMs: HOUR_MS,
    });
    await seatAtFinalTable(club, tournament, player);
    await runJobsAfter(MINUTE_MS);
    assert.deepEqual(listSubjects(player), ['Finalka: Final table']);
  });

  test('tells a player who is promoted inside the last 30 minutes when to come', async () => {
    const {player, tournament} = await createRegisteredPlayer(server, {
      capacity: 2,
    });
    const params = {id: tournament.id};
    const waitingPlayer = await createUser(server);
    await registerPlayer(await createUser(server), tournament);
    await waitingPlayer.call('joinWaitlist', {params});
    await runJobsBeforeStart(server, tournament, 20 * MINUTE_MS);
    await player.call('cancelRegistration', {params});
    await runJobsAfter(MINUTE_MS);
    assert.match(
      listMail(waitingPlayer)[0].text,
      /now registered .* at \d\d:\d\d MSK/,
    );
  });

  test('is not copied once a device acknowledges it', async () => {
    const {club, player, tournament} = await createRegisteredPlayer(server);
    await cancelTournament(club, tournament);
    const [alert] = await listAlerts(player);
    await acknowledgeAlert(server.sql, player.id, alert.id);
    await runJobsAfter(MINUTE_MS);
    assert.deepEqual(listMail(player), []);
  });

  test('is not copied once its toggle is switched off', async () => {
    const {club, player, tournament} = await createRegisteredPlayer(server);
    await moveTournament(club, tournament, HOUR_MS);
    await player.call('updateMe', {body: {notifyTimeChange: false}});
    await runJobsAfter(MINUTE_MS);
    assert.deepEqual(listMail(player), []);
  });

  test('is copied to more players than one batch holds', async () => {
    const {club, tournament} = await createRegisteredPlayer(server);
    const players = await createUsers(server, 12);
    await Promise.all(
      players.map(player => registerPlayer(player, tournament)),
    );
    await cancelTournament(club, tournament);
    await runJobsAfter(MINUTE_MS);
    assert.deepEqual(
      players.map(player => listMail(player).length),
      Array(12).fill(1),
    );
  });

  test("keeps a tournament's title as typed", async () => {
    const title = '<b>{time}</b> $& %s';
    const {club, player, tournament} = await createRegisteredPlayer(server, {
      title,
    });
    await cancelTournament(club, tournament);
    await runJobsAfter(MINUTE_MS);
    assert.ok(listMail(player)[0].text.startsWith(`“${title}” on`));
  });
});

describe('the start alert', () => {
  const saveReminder = (player, {id, startAt}) =>
    player.call('saveDeviceReminders', {
      body: {reminders: [{tournamentId: id, startAt}]},
    });

  async function isStartCopied(player, tournament) {
    await runJobsBeforeStart(server, tournament, 30 * MINUTE_MS);
    await runJobsAfter(MINUTE_MS);
    return listMail(player).some(({text}) => text.includes('starts at'));
  }

  test('is copied when no device holds a reminder', async () => {
    const {player, tournament} = await createRegisteredPlayer(server);
    assert.equal(await isStartCopied(player, tournament), true);
  });

  test('is not copied when a device holds a reminder', async () => {
    const {player, tournament} = await createRegisteredPlayer(server);
    await saveReminder(player, tournament);
    assert.equal(await isStartCopied(player, tournament), false);
  });

  test('is copied when the reminder is for an earlier start time', async () => {
    const {club, player, tournament} = await createRegisteredPlayer(server);
    await saveReminder(player, tournament);
    const movedTournament = await moveTournament(club, tournament, HOUR_MS);
    assert.equal(await isStartCopied(player, movedTournament), true);
  });

  test("is copied when the reminder's device has signed out", async () => {
    const {player, tournament} = await createRegisteredPlayer(server);
    await saveReminder(player, tournament);
    await runTransaction(server.context, transaction =>
      revokeSessions(transaction, [player.sessionId]),
    );
    assert.equal(await isStartCopied(player, tournament), true);
  });
});

describe('merging', () => {
  test('several edits give one message with the last time', async () => {
    server.clock.set('2031-03-01T09:00:00Z');
    const {club, player, tournament} = await createRegisteredPlayer(server);
    for (const hourCount of [1, 2, 3]) {
      await moveTournament(club, tournament, hourCount * HOUR_MS);
      await runJobsAfter(MINUTE_MS / 2);
    }
    await runJobsAfter(MINUTE_MS);
    assert.deepEqual(
      listMail(player).map(({text}) => text.match(/\d\d:\d\d/g)),
      [['15:00']],
    );
  });

  test('a cancellation replaces a pending time change', async () => {
    const {club, player, tournament} = await createRegisteredPlayer(server);
    await moveTournament(club, tournament, HOUR_MS);
    await cancelTournament(club, tournament);
    await runJobsAfter(MINUTE_MS);
    assert.deepEqual(listSubjects(player), ['Finalka: Tournament cancelled']);
  });

  test('two tournaments share one message', async () => {
    const {club, player, tournament} = await createRegisteredPlayer(server, {
      title: 'First',
    });
    const secondTournament = await createTournament(server, club, {
      title: 'Second',
    });
    await registerPlayer(player, secondTournament);
    await cancelTournament(club, tournament);
    await moveTournament(club, secondTournament, HOUR_MS);
    await runJobsAfter(MINUTE_MS);
    assert.deepEqual(
      listMail(player).map(({text}) => text.match(/First|Second/g)),
      [['First', 'Second']],
    );
  });
});

describe('a mail outage', () => {
  async function runOutage(durationMs: number) {
    server.mailer.isAvailable = false;
    await runJobsAfter(MINUTE_MS);
    await runJobsAfter(durationMs - MINUTE_MS);
    server.mailer.isAvailable = true;
    await runJobsAfter(durationMs / 10);
  }

  test('delays a copy', async () => {
    const {club, player, tournament} = await createRegisteredPlayer(server);
    await cancelTournament(club, tournament);
    await runOutage(3 * HOUR_MS);
    assert.deepEqual(listSubjects(player), ['Finalka: Tournament cancelled']);
  });

  test('drops a copy that has become stale', async () => {
    const {club, player, tournament} = await createRegisteredPlayer(server, {
      startsInMs: HOUR_MS,
    });
    await seatAtFinalTable(club, tournament, player);
    await runOutage(HOUR_MS);
    assert.deepEqual(listMail(player), []);
  });
});

describe('SMS copies', () => {
  let phoneNumberCount = 0;
  const createPhoneNumber = () => `+${79000000000 + ++phoneNumberCount}`;
  const createSmsPlayer = (fields = {}) =>
    createRegisteredPlayer(server, {
      user: {contact: createPhoneNumber()},
      startsInMs: 7 * DAY_MS,
      ...fields,
    });

  async function moveRepeatedly(club, tournament, hourCounts: number[]) {
    for (const hourCount of hourCounts) {
      await moveTournament(club, tournament, hourCount * HOUR_MS);
      await runJobsAfter(MINUTE_MS);
    }
  }

  test("stop at the player's cap for a day", async () => {
    const {club, player, tournament} = await createSmsPlayer();
    await moveRepeatedly(club, tournament, [1, 2, 3]);
    assert.equal(listSms(player).length, 2);
    await runJobsAfter(DAY_MS);
    await moveRepeatedly(club, tournament, [4]);
    assert.equal(listSms(player).length, 3);
  });

  test("stop at the club's cap", async () => {
    const {club, player, tournament} = await createSmsPlayer();
    const otherPlayers = await Promise.all(
      Array.from({length: 5}, () =>
        createUser(server, {contact: createPhoneNumber()}),
      ),
    );
    await Promise.all(
      otherPlayers.map(otherPlayer => registerPlayer(otherPlayer, tournament)),
    );
    await moveRepeatedly(club, tournament, [1]);
    assert.equal([player, ...otherPlayers].flatMap(listSms).length, 3);
  });

  test('leave sign-in codes available at the cap', async () => {
    const {club, player, tournament} = await createSmsPlayer();
    await moveRepeatedly(club, tournament, [1, 2, 3]);
    await server.anonymous.call('requestCode', {
      body: {contact: player.contact},
    });
    assert.match(server.smsSender.getLastCode(player.contact), /^\d{6}$/);
  });

  test("go to the player's e-mail past the cap", async () => {
    const {club, player, tournament} = await createSmsPlayer();
    const contact = 'second-contact@finalka.test';
    server.clock.advance(1);
    await server.sql`insert into contacts ${server.sql({contact, userId: player.id, verifiedAt: server.clock.now()})}`;
    await moveRepeatedly(club, tournament, [1, 2, 3]);
    assert.deepEqual(listSubjects({contact}), ['Finalka: Start time changed']);
  });

  test('do not count failed attempts against the cap', async () => {
    const {club, player, tournament} = await createSmsPlayer();
    server.smsSender.isAvailable = false;
    await moveRepeatedly(club, tournament, [1, 2, 3]);
    server.smsSender.isAvailable = true;
    await runJobsAfter(MINUTE_MS);
    assert.equal(listSms(player).length, 1);
  });

  test('name two tournaments briefly and count the rest', async () => {
    const title = 'Я'.repeat(80);
    const {club, player} = await createSmsPlayer();
    for (let index = 0; index < 5; index++) {
      const tournament = await createTournament(server, club, {title});
      await registerPlayer(player, tournament);
      await cancelTournament(club, tournament);
    }
    await runJobsAfter(MINUTE_MS);
    assert.match(
      listSms(player)[0].text,
      /^Finalka: (“Я{29}…” [^“]+){2}3 more in the app\.$/,
    );
  });
});
