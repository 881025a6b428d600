import {MINUTE_MS} from '@finalka/domain/common/duration';
import assert from 'node:assert/strict';
import {after, describe, test} from 'node:test';
import {listAlerts, listKinds} from '../../../test/support/alerts';
import {
  CITY_IDS,
  createClub,
  createUser,
  getModerator,
} from '../../../test/support/factories';
import {runDueJobs} from '../../../test/support/runDueJobs';
import {startTestServer} from '../../../test/support/testServer';

const REASON = {reason: 'No club at this address'};

const server = await startTestServer();
const moderator = await getModerator(server);
after(() => server.close());

async function requestClub(requester) {
  const {id} = await requester.call('requestClub', {
    body: {
      name: 'River',
      cityId: CITY_IDS.kazan,
      addressText: '12 Bauman Street',
      lat: 55.79,
      lng: 49.12,
      hours: '17:00–02:00',
    },
  });
  return {id};
}

function sendCopies() {
  server.clock.advance(MINUTE_MS);
  return runDueJobs(server);
}

describe('the author of a club request', () => {
  test('is alerted to an approval, with a link to the club', async () => {
    const requester = await createUser(server);
    const params = await requestClub(requester);
    await moderator.call('approveClub', {params});
    const [{body, path}] = await listAlerts(requester);
    assert.deepEqual(
      [body, path],
      [
        '“River” is verified and listed in the catalogue.',
        `/clubs/${params.id}`,
      ],
    );
  });

  test('is alerted once to a repeated approval', async () => {
    const requester = await createUser(server);
    const params = await requestClub(requester);
    await moderator.call('approveClub', {params});
    await moderator.call('approveClub', {params});
    assert.deepEqual(await listKinds(requester), ['club_approved']);
  });

  test('gets an e-mail about a rejection, with a link to the requests', async () => {
    const requester = await createUser(server);
    const params = await requestClub(requester);
    await moderator.call('rejectClub', {params, body: REASON});
    await sendCopies();
    const [mail] = server.mailer.getMessagesTo(requester.contact);
    assert.match(
      mail.text,
      /^“River” was not approved.+\n\S+\/club-requests\n/,
    );
  });

  test('gets no e-mail about a rejection that was reversed', async () => {
    const requester = await createUser(server);
    const params = await requestClub(requester);
    await moderator.call('rejectClub', {params, body: REASON});
    await moderator.call('approveClub', {params});
    await sendCopies();
    assert.deepEqual(
      server.mailer.getMessagesTo(requester.contact).map(mail => mail.subject),
      ['Finalka: Club request approved'],
    );
  });

  test('can withdraw it after an SMS about its rejection', async () => {
    const requester = await createUser(server, {contact: '+79000000001'});
    const params = await requestClub(requester);
    await moderator.call('rejectClub', {params, body: REASON});
    await sendCopies();
    assert.equal(server.smsSender.getMessagesTo(requester.contact).length, 1);
    await requester.call('withdrawClubRequest', {params});
    assert.deepEqual(await listKinds(requester), []);
  });

  test('is not alerted to their own decision as a moderator', async () => {
    const params = await requestClub(moderator);
    await moderator.call('approveClub', {params});
    assert.deepEqual(await listKinds(moderator), []);
  });
});

describe("a club's admin", () => {
  test('is alerted to the assignment', async () => {
    const {id} = await createClub(server);
    const player = await createUser(server);
    await moderator.call('assignClubAdmin', {
      params: {id},
      body: {userId: player.id},
    });
    assert.deepEqual(await listKinds(player), ['admin_assigned']);
  });

  test('is alerted to a suspension and to its end', async () => {
    const {id, admin} = await createClub(server);
    await moderator.call('suspendClub', {params: {id}, body: REASON});
    await moderator.call('restoreClub', {params: {id}});
    assert.deepEqual((await listKinds(admin)).slice(0, 2), [
      'club_restored',
      'club_suspended',
    ]);
  });
});
