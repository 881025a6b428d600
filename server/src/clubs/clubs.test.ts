import {DAY_MS, HOUR_MS} from '@finalka/domain/common/duration';
import assert from 'node:assert/strict';
import {after, describe, test} from 'node:test';
import {createRegisteredPlayer, listKinds} from '../../../test/support/alerts';
import {
  CITY_IDS,
  createClub,
  createFinishedTournament,
  createTournament,
  createUser,
  createUsers,
  getModerator,
} from '../../../test/support/factories';
import {startTestServer} from '../../../test/support/testServer';

const server = await startTestServer();
const moderator = await getModerator(server);
const player = await createUser(server);
after(() => server.close());

function updateClub(club, body) {
  return club.admin.call('updateClub', {params: {id: club.id}, body});
}

function getTournament({id}) {
  return player.call('getTournament', {params: {id}});
}

describe('the catalogue', () => {
  test('pages through every verified club once, also among equal names', async () => {
    for (const status of [
      'verified',
      'verified',
      'verified',
      'pending',
      'rejected',
      'suspended',
    ]) {
      await createClub(server, {status});
    }
    await createClub(server, {cityId: CITY_IDS.moscow});

    const listedIds = [];
    let cursor;
    do {
      const page = await player.call('listClubs', {query: {limit: 2, cursor}});
      listedIds.push(...page.items.map(({id}) => id));
      cursor = page.nextCursor;
    } while (cursor);

    const verifiedClubs =
      await server.sql`select id from clubs where status = 'verified'`;
    assert.deepEqual(listedIds.sort(), verifiedClubs.map(({id}) => id).sort());
  });

  test('names the next tournament that has neither started nor been cancelled', async () => {
    const club = await createClub(server, {cityId: CITY_IDS.kaliningrad});
    await createTournament(server, club, {startsInMs: HOUR_MS});
    const cancelled = await createTournament(server, club, {
      startsInMs: DAY_MS,
    });
    await createTournament(server, club, {startsInMs: 3 * DAY_MS});
    const {id, title, startAt} = await createTournament(server, club, {
      startsInMs: 2 * DAY_MS,
    });
    await club.admin.call('cancelTournament', {params: {id: cancelled.id}});
    server.clock.advance(HOUR_MS);

    const {items} = await player.call('listClubs', {
      query: {cityId: CITY_IDS.kaliningrad},
    });
    assert.deepEqual(
      items.map(item => item.nextTournament),
      [{id, title, startAt}],
    );
  });
});

describe('editing a club', () => {
  test('keeps markup and emoji as typed', async () => {
    const club = await createClub(server);
    const changes = {
      name: '<i>A♠ & "K"</i> 🃏',
      addressText: "O'Neil st. \\ 1 🚪",
      hours: 'Пн–Пт 🕖\n<br> {{x}}',
    };
    await updateClub(club, changes);
    const {name, addressText, hours} = await player.call('getClub', {
      params: {id: club.id},
    });
    assert.deepEqual({name, addressText, hours}, changes);
  });

  test('ignores fields that only a moderator or the server sets', async () => {
    const {status, ratingAvg} = await updateClub(await createClub(server), {
      status: 'pending',
      ratingAvg: 5,
    });
    assert.deepEqual({status, ratingAvg}, {status: 'verified', ratingAvg: 0});
  });

  test('rejects an unknown city', async () => {
    await assert.rejects(updateClub(await createClub(server), {cityId: 1}), {
      code: 'city_unknown',
    });
  });

  test("is forbidden to another club's admin", async () => {
    const {id} = await createClub(server);
    const {admin} = await createClub(server);
    await assert.rejects(updateClub({id, admin}, {name: 'Mine'}), {
      code: 'forbidden',
    });
  });
});

describe("changing a club's city", () => {
  test('moves an unfinished tournament to the new city and zone at the same instant', async () => {
    const club = await createClub(server);
    const tournament = await createTournament(server, club);
    await updateClub(club, {cityId: CITY_IDS.vladivostok});
    const {cityId, timeZone, startAt} = await getTournament(tournament);
    assert.deepEqual(
      {cityId, timeZone, startAt},
      {
        cityId: CITY_IDS.vladivostok,
        timeZone: 'Asia/Vladivostok',
        startAt: tournament.startAt,
      },
    );
  });

  for (const [city, expectedKinds] of [
    ['yekaterinburg', ['time_change']],
    ['moscow', []],
  ]) {
    test(`from Kazan to ${city} creates the alerts [${expectedKinds}]`, async () => {
      const registered = await createRegisteredPlayer(server);
      await updateClub(registered.club, {cityId: CITY_IDS[city]});
      assert.deepEqual(await listKinds(registered.player), expectedKinds);
    });
  }

  test('assigns the season by the new club time', async () => {
    const season = await moderator.call('createSeason', {
      body: {name: 'April', startDate: '2030-04-01', endDate: '2030-04-30'},
    });
    const club = await createClub(server);
    const startAt = '2030-03-31T20:00:00+03:00';
    const tournament = await createTournament(server, club, {
      startAt,
      lateRegEndAt: startAt,
    });
    await updateClub(club, {cityId: CITY_IDS.vladivostok});
    assert.equal(tournament.seasonId, null);
    assert.equal((await getTournament(tournament)).seasonId, season.id);
  });

  test('leaves a finished tournament where it was played', async () => {
    const club = await createClub(server);
    const tournament = await createFinishedTournament(
      server,
      club,
      await createUsers(server, 2),
    );
    await updateClub(club, {cityId: CITY_IDS.vladivostok});
    assert.equal((await getTournament(tournament)).cityId, CITY_IDS.kazan);
  });

  test('includes tournaments that are published concurrently', async () => {
    const club = await createClub(server);
    const [, ...tournaments] = await Promise.all([
      updateClub(club, {cityId: CITY_IDS.yekaterinburg}),
      ...Array.from({length: 4}, () => createTournament(server, club)),
    ]);
    for (const tournament of tournaments) {
      assert.equal(
        (await getTournament(tournament)).cityId,
        CITY_IDS.yekaterinburg,
      );
    }
  });
});

describe('a favourite', () => {
  async function createFavourite() {
    const club = await createClub(server);
    const user = await createUser(server);
    const params = {id: club.id};
    await user.call('addFavourite', {params});
    return {user, params};
  }

  test('is listed once when added twice', async () => {
    const {user, params} = await createFavourite();
    await user.call('addFavourite', {params});
    const {items} = await user.call('listFavouriteClubs');
    assert.deepEqual(
      items.map(({id}) => id),
      [params.id],
    );
  });

  test('can be removed', async () => {
    const {user, params} = await createFavourite();
    assert.equal((await user.call('getClub', {params})).isFavourite, true);
    await user.call('removeFavourite', {params});
    assert.equal((await user.call('getClub', {params})).isFavourite, false);
  });

  test('is erased with the account', async () => {
    const {user} = await createFavourite();
    await user.call('deleteMe');
    const rows =
      await server.sql`select from favourites where user_id = ${user.id}`;
    assert.equal(rows.length, 0);
  });
});
