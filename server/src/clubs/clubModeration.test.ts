import {MAX_PENDING_REQUESTS} from '@finalka/domain/clubs/schemas';
import {HOUR_MS} from '@finalka/domain/common/duration';
import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, describe, test} from 'node:test';
import {
  CITY_IDS,
  createClub,
  createLiveTournament,
  createTournament,
  createUser,
  getModerator,
} from '../../../test/support/factories';
import {startTestServer} from '../../../test/support/testServer';

const CLUB_FIELDS = {
  name: 'Баттон',
  cityId: CITY_IDS.yekaterinburg,
  addressText: 'ул. Вайнера, 9',
  lat: 56.83,
  lng: 60.59,
  hours: '18:00–02:00',
};
const REASON = {reason: 'No club at this address'};

const server = await startTestServer();
const moderator = await getModerator(server);
after(() => server.close());

async function createRequest() {
  const requester = await createUser(server);
  const {id} = await requester.call('requestClub', {body: CLUB_FIELDS});
  return {requester, params: {id}};
}

async function listRequestStates(requester) {
  const {items} = await requester.call('listClubRequests');
  return items.map(({status, statusReason}) => [status, statusReason]);
}

async function listLoggedActions(targetId) {
  const {items} = await moderator.call('listModerationLog');
  return items
    .filter(entry => entry.targetId === targetId)
    .map(({action}) => action)
    .reverse();
}

function assignAdmin({id}, userId) {
  return moderator.call('assignClubAdmin', {params: {id}, body: {userId}});
}

describe('a club request', () => {
  test('is invisible to other players until it is approved', async () => {
    const {params} = await createRequest();
    const player = await createUser(server);
    await assert.rejects(player.call('getClub', {params}), {
      code: 'club_not_found',
    });
    await moderator.call('approveClub', {params});
    assert.equal((await player.call('getClub', {params})).status, 'verified');
  });

  test("enters the moderators' queue with its city's time zone", async () => {
    const {params} = await createRequest();
    const {items} = await moderator.call('listModeratedClubs');
    assert.equal(
      items.find(({id}) => id === params.id).timeZone,
      'Asia/Yekaterinburg',
    );
  });

  test('is stored once when sent twice', async () => {
    const {requester, params} = await createRequest();
    assert.equal(
      (await requester.call('requestClub', {body: CLUB_FIELDS})).id,
      params.id,
    );
  });

  test('is limited per player, also under concurrency', async () => {
    const requester = await createUser(server);
    const responses = await Promise.all(
      Array.from({length: MAX_PENDING_REQUESTS + 3}, (_, index) =>
        requester.request('requestClub', {
          body: {...CLUB_FIELDS, name: `Club ${index}`},
        }),
      ),
    );
    assert.equal(
      responses.filter(({body}) => body.code === 'too_many_club_requests')
        .length,
      3,
    );
    assert.equal(
      (await listRequestStates(requester)).length,
      MAX_PENDING_REQUESTS,
    );
  });

  test('shows its requester the reason for a rejection', async () => {
    const {requester, params} = await createRequest();
    await moderator.call('rejectClub', {params, body: REASON});
    assert.deepEqual(await listRequestStates(requester), [
      ['rejected', REASON.reason],
    ]);
  });

  test('cannot be rejected without a reason', async () => {
    const {params} = await createRequest();
    await assert.rejects(
      moderator.call('rejectClub', {params, body: {reason: ' '}}),
      {code: 'invalid_input'},
    );
  });

  test('is pending again after a correction', async () => {
    const {requester, params} = await createRequest();
    await moderator.call('rejectClub', {params, body: REASON});
    await requester.call('resubmitClubRequest', {
      params,
      body: {...CLUB_FIELDS, addressText: 'ул. Вайнера, 11'},
    });
    assert.deepEqual(await listRequestStates(requester), [['pending', null]]);
  });

  test('cannot be corrected or withdrawn once approved', async () => {
    const {requester, params} = await createRequest();
    await moderator.call('approveClub', {params});
    await assert.rejects(
      requester.call('resubmitClubRequest', {params, body: CLUB_FIELDS}),
      {code: 'club_already_approved'},
    );
    await assert.rejects(requester.call('withdrawClubRequest', {params}), {
      code: 'club_already_approved',
    });
  });

  test('can be withdrawn by its requester only', async () => {
    const {requester, params} = await createRequest();
    await assert.rejects(moderator.call('withdrawClubRequest', {params}), {
      code: 'club_request_not_found',
    });
    await requester.call('withdrawClubRequest', {params});
    assert.deepEqual(await listRequestStates(requester), []);
  });

  test("is erased with its requester's account", async () => {
    const {requester, params} = await createRequest();
    await requester.call('deleteMe');
    await assert.rejects(moderator.call('getModeratedClub', {params}), {
      code: 'club_not_found',
    });
  });

  test("outlives its requester's account once approved", async () => {
    const {requester, params} = await createRequest();
    await moderator.call('approveClub', {params});
    await requester.call('deleteMe');
    assert.equal(
      (await moderator.call('getModeratedClub', {params})).requester,
      null,
    );
  });
});

describe('an admin', () => {
  test('can publish at once after the assignment, beside another admin', async () => {
    const club = await createClub(server);
    const admin = await createUser(server);
    await assignAdmin(club, ` ${admin.id.toUpperCase()}\n`);
    assert.equal((await createTournament(server, {admin})).clubId, club.id);
    assert.equal((await createTournament(server, club)).clubId, club.id);
  });

  test("can play in the club's own tournament", async () => {
    const club = await createClub(server);
    const {id} = await createLiveTournament(server, club, [club.admin]);
    const {state} = await club.admin.call('getRegistration', {params: {id}});
    assert.equal(state, 'checked_in');
  });

  test('loses the rights at once after the removal', async () => {
    const club = await createClub(server);
    await moderator.call('removeClubAdmin', {
      params: {id: club.id, userId: club.admin.id},
    });
    await assert.rejects(createTournament(server, club), {code: 'forbidden'});
  });

  test('cannot be assigned to a second club', async () => {
    const {admin} = await createClub(server);
    await assert.rejects(assignAdmin(await createClub(server), admin.id), {
      code: 'admin_of_another_club',
    });
  });

  test('cannot be assigned before the approval', async () => {
    const {requester, params} = await createRequest();
    await assert.rejects(assignAdmin(params, requester.id), {
      code: 'club_not_verified',
    });
  });

  test('must be an existing player', async () => {
    await assert.rejects(assignAdmin(await createClub(server), randomUUID()), {
      code: 'user_not_found',
    });
  });
});

describe('a suspension', () => {
  test('cancels future tournaments and leaves a started one', async () => {
    const club = await createClub(server);
    const started = await createLiveTournament(server, club, [
      await createUser(server),
    ]);
    const future = await createTournament(server, club);
    server.clock.advance(HOUR_MS);
    await moderator.call('suspendClub', {params: {id: club.id}, body: REASON});
    const tournaments = await Promise.all(
      [started, future].map(({id}) =>
        moderator.call('getTournament', {params: {id}}),
      ),
    );
    assert.deepEqual(
      tournaments.map(({status}) => status),
      ['running', 'cancelled'],
    );
  });

  test('shows its reason to the admins and hides the club from players', async () => {
    const club = await createClub(server);
    const params = {id: club.id};
    await moderator.call('suspendClub', {params, body: REASON});
    assert.equal(
      (await club.admin.call('getClub', {params})).statusReason,
      REASON.reason,
    );
    await assert.rejects((await createUser(server)).call('getClub', {params}), {
      code: 'club_not_found',
    });
  });

  test("removes the admins' rights until the club is restored", async () => {
    const club = await createClub(server);
    const params = {id: club.id};
    await moderator.call('suspendClub', {params, body: REASON});
    await assert.rejects(createTournament(server, club), {code: 'forbidden'});
    await moderator.call('restoreClub', {params});
    assert.equal((await createTournament(server, club)).status, 'scheduled');
  });

  test('is not ended by an approval', async () => {
    const {id} = await createClub(server, {status: 'suspended'});
    await assert.rejects(moderator.call('approveClub', {params: {id}}), {
      code: 'club_status_conflict',
    });
  });
});

describe("the moderators' log", () => {
  test('has each change of status once, even when repeated', async () => {
    const {params} = await createRequest();
    for (const routeName of [
      'rejectClub',
      'approveClub',
      'suspendClub',
      'restoreClub',
    ]) {
      await Promise.all(
        [1, 2].map(() => moderator.call(routeName, {params, body: REASON})),
      );
    }
    assert.deepEqual(await listLoggedActions(params.id), [
      'reject_club',
      'approve_club',
      'suspend_club',
      'restore_club',
    ]);
  });

  test("has an admin's assignment and removal", async () => {
    const club = await createClub(server);
    const {id: userId} = await createUser(server);
    await assignAdmin(club, userId);
    await moderator.call('removeClubAdmin', {params: {id: club.id, userId}});
    assert.deepEqual(await listLoggedActions(userId), [
      'assign_admin',
      'remove_admin',
    ]);
  });
});
