import {DAY_MS, HOUR_MS} from '@finalka/domain/common/duration';
import {shiftInstant} from '@finalka/domain/tournaments/times';
import assert from 'node:assert/strict';
import {after, beforeEach, describe, test} from 'node:test';
import {listAlertKinds} from '../../../test/support/alerts';
import {
  CITY_IDS,
  createClub,
  createFinishedTournament,
  createLiveTournament,
  createTournament,
  createUser,
  createUsers,
  registerPlayer,
} from '../../../test/support/factories';
import {runDueJobs} from '../../../test/support/runDueJobs';
import {startTestServer} from '../../../test/support/testServer';

const server = await startTestServer();
after(() => server.close());

let club;
beforeEach(async () => {
  server.clock.set('2030-03-01T09:00:00Z');
  club = await createClub(server);
});

const getTournament = ({id}) =>
  club.admin.call('getTournament', {params: {id}});
const updateTournament = ({id}, body) =>
  club.admin.call('updateTournament', {params: {id}, body});
const cancelTournament = ({id}, body = {}) =>
  club.admin.call('cancelTournament', {params: {id}, body});

async function listSchedule() {
  const {items} = await club.admin.call('listTournaments', {
    query: {clubId: club.id, limit: 100},
  });
  return items;
}

describe('publishing', () => {
  test('a start in the past is rejected', async () => {
    await assert.rejects(createTournament(server, club, {startsInMs: 0}), {
      code: 'start_in_past',
    });
  });

  test('late registration cannot end before the start', async () => {
    await assert.rejects(
      createTournament(server, club, {lateRegEndAt: '2030-03-02T08:59:59Z'}),
      {code: 'late_registration_before_start'},
    );
  });

  test('late registration ends at the start by default', async () => {
    const tournament = await createTournament(server, club, {
      lateRegEndAt: undefined,
    });
    assert.equal(tournament.lateRegEndAt, tournament.startAt);
  });

  test('the season follows the day in club time', async () => {
    await server.sql`insert into seasons (name, start_date, end_date) values ('Лето', '2030-06-01', '2030-08-31')`;
    const times = {
      startAt: '2030-05-31T15:00:00Z',
      lateRegEndAt: '2030-05-31T16:00:00Z',
    };
    const easternClub = await createClub(server, {
      cityId: CITY_IDS.vladivostok,
    });
    assert.equal(
      (await createTournament(server, easternClub, times)).seasonName,
      'Лето',
    );
    const western = await createTournament(server, club, times);
    assert.equal(western.seasonName, null);
    assert.equal(
      (await updateTournament(western, {startAt: '2030-05-31T21:00:00Z'}))
        .seasonName,
      'Лето',
    );
  });

  test('concurrent retries with one idempotency key publish once', async () => {
    const [first, second] = await Promise.all(
      [1, 2].map(() => createTournament(server, club, {idempotencyKey: 'key'})),
    );
    assert.equal(first.id, second.id);
    assert.equal((await listSchedule()).length, 1);
  });

  test('an idempotency key reused with other fields is rejected', async () => {
    await createTournament(server, club, {idempotencyKey: 'key'});
    await assert.rejects(
      createTournament(server, club, {idempotencyKey: 'key', buyIn: 1}),
      {code: 'tournament_already_published'},
    );
  });
});

describe('editing', () => {
  test('moving the start alone moves late registration with it', async () => {
    const moved = await updateTournament(await createTournament(server, club), {
      startAt: '2030-03-02T19:00:00+03:00',
    });
    assert.deepEqual(
      [moved.startAt, moved.lateRegEndAt],
      ['2030-03-02T16:00:00.000Z', '2030-03-02T18:00:00.000Z'],
    );
  });

  test('a move keeps registrations and check-ins, and alerts both', async () => {
    const [present, absent] = await createUsers(server, 2);
    const tournament = await createLiveTournament(server, club, [present]);
    await registerPlayer(absent, tournament);
    await updateTournament(tournament, {
      startAt: shiftInstant(tournament.startAt, HOUR_MS),
    });
    for (const [player, expectedState] of [
      [present, 'checked_in'],
      [absent, 'registered'],
    ]) {
      assert.equal(
        (await player.call('getRegistration', {params: tournament})).state,
        expectedState,
      );
      assert.deepEqual(await listAlertKinds(player), ['time_change']);
    }
  });

  test('the same start in another offset alerts nobody', async () => {
    const player = await createUser(server);
    const tournament = await createTournament(server, club);
    await registerPlayer(player, tournament);
    await updateTournament(tournament, {startAt: '2030-03-02T12:00:00+03:00'});
    assert.deepEqual(await listAlertKinds(player), []);
  });

  test('the start cannot move after the first elimination', async () => {
    const players = await createUsers(server, 3);
    const tournament = await createLiveTournament(server, club, players);
    await club.admin.call('eliminatePlayer', {
      params: tournament,
      body: {userId: players[0].id},
    });
    await assert.rejects(
      updateTournament(tournament, {
        startAt: shiftInstant(tournament.startAt, HOUR_MS),
      }),
      {code: 'start_locked'},
    );
  });

  test('capacity cannot drop below the registered count', async () => {
    const tournament = await createTournament(server, club);
    for (const player of await createUsers(server, 3)) {
      await registerPlayer(player, tournament);
    }
    await assert.rejects(updateTournament(tournament, {capacity: 2}), {
      code: 'capacity_below_registered',
    });
    assert.equal(
      (await updateTournament(tournament, {capacity: 3})).capacity,
      3,
    );
  });

  test('omitted fields keep their values', async () => {
    const tournament = await createTournament(server, club, {
      description: 'Холдем',
      allowsReentry: true,
    });
    assert.deepEqual(await updateTournament(tournament, {title: 'Турбо'}), {
      ...tournament,
      title: 'Турбо',
    });
  });
});

describe('the end of late registration', () => {
  async function runJobsAt(instant) {
    server.clock.set(instant);
    await runDueJobs(server);
  }

  test('closes a scheduled tournament', async () => {
    const tournament = await createTournament(server, club);
    await runJobsAt(tournament.lateRegEndAt);
    assert.equal(
      (await getTournament(tournament)).status,
      'registration_closed',
    );
  });

  test('leaves a running tournament running', async () => {
    const tournament = await createLiveTournament(
      server,
      club,
      await createUsers(server, 1),
    );
    await runJobsAt(tournament.lateRegEndAt);
    assert.equal((await getTournament(tournament)).status, 'running');
  });

  test('when extended, reopens registration until the new time', async () => {
    const tournament = await createTournament(server, club);
    await runJobsAt(tournament.lateRegEndAt);
    const extended = await updateTournament(tournament, {
      lateRegEndAt: shiftInstant(tournament.lateRegEndAt, HOUR_MS),
    });
    assert.equal(
      (await registerPlayer(club.admin, tournament)).state,
      'registered',
    );
    await runJobsAt(extended.lateRegEndAt);
    assert.equal(
      (await getTournament(tournament)).status,
      'registration_closed',
    );
  });
});

describe('cancelling', () => {
  test('alerts registered and waiting players once', async () => {
    const [first, second, waiting] = await createUsers(server, 3);
    const tournament = await createTournament(server, club, {capacity: 2});
    await registerPlayer(first, tournament);
    await registerPlayer(second, tournament);
    await waiting.call('joinWaitlist', {params: tournament});
    await cancelTournament(tournament);
    assert.equal((await cancelTournament(tournament)).status, 'cancelled');
    assert.deepEqual(await listAlertKinds(first), ['cancelled']);
    assert.deepEqual(await listAlertKinds(waiting), ['cancelled']);
  });

  test('ends editing and registration', async () => {
    const tournament = await cancelTournament(
      await createTournament(server, club),
    );
    await assert.rejects(updateTournament(tournament, {buyIn: 0}), {
      code: 'tournament_cancelled',
    });
    await assert.rejects(registerPlayer(club.admin, tournament), {
      code: 'tournament_cancelled',
    });
  });

  test('is rejected after Finish', async () => {
    const tournament = await createFinishedTournament(
      server,
      club,
      await createUsers(server, 2),
    );
    await assert.rejects(cancelTournament(tournament), {
      code: 'tournament_finished',
    });
  });
});

describe('a series', () => {
  async function createSeries() {
    // The first start is on Saturday, 2 March.
    await createTournament(server, club, {
      repeat: {weekdays: [2, 6], weekCount: 2},
    });
    return listSchedule();
  }

  test('has a tournament on each chosen weekday', async () => {
    const series = await createSeries();
    assert.deepEqual(
      series.map(({startAt}) => startAt.slice(5, 16)),
      ['03-02T09:00', '03-05T09:00', '03-09T09:00', '03-12T09:00'],
    );
  });

  test('is limited to 12 weeks', async () => {
    await assert.rejects(
      createTournament(server, club, {repeat: {weekdays: [1], weekCount: 13}}),
      {code: 'invalid_input'},
    );
  });

  test('an edit changes one tournament by default', async () => {
    const series = await createSeries();
    await updateTournament(series[1], {buyIn: 0});
    assert.deepEqual(
      (await listSchedule()).map(({buyIn}) => buyIn),
      [1500, 0, 1500, 1500],
    );
  });

  test('an edit of all that follow moves each by the same amount', async () => {
    const [first, ...following] = await createSeries();
    await updateTournament(following[0], {
      buyIn: 0,
      startAt: shiftInstant(following[0].startAt, DAY_MS),
      scope: 'following',
    });
    const expected = following.map(tournament => ({
      ...tournament,
      buyIn: 0,
      startAt: shiftInstant(tournament.startAt, DAY_MS),
      lateRegEndAt: shiftInstant(tournament.lateRegEndAt, DAY_MS),
    }));
    assert.deepEqual(await listSchedule(), [first, ...expected]);
  });

  test('cancelling all that follow keeps the earlier ones', async () => {
    const series = await createSeries();
    await cancelTournament(series[2], {scope: 'following'});
    assert.deepEqual(await listSchedule(), series.slice(0, 2));
  });
});

test('the calendar file needs no sign-in and escapes the text', async () => {
  const tournament = await createTournament(server, club, {
    title: 'A, B; C',
    description: 'x\r\nEND:VEVENT',
  });
  const {headers, body} = await server.anonymous.request(
    'getTournamentCalendar',
    {params: tournament},
  );
  const lines = body.toString().split('\r\n');
  assert.match(headers.get('content-type'), /^text\/calendar/);
  assert.ok(lines.includes('DTSTART:20300302T090000Z'));
  assert.ok(lines.includes('SUMMARY:A\\, B\\; C'));
  assert.equal(lines.filter(line => line.startsWith('END:VEVENT')).length, 1);
});
