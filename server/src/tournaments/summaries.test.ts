import {tournamentSummarySchema} from '@finalka/domain/tournaments/schemas';
import fc from 'fast-check';
import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {createClub, createTournament} from '../../../test/support/factories';
import {startTestServer} from '../../../test/support/testServer';

const server = await startTestServer();
after(() => server.close());

const nameArbitrary = fc.string({
  unit: fc.constantFrom(...`"\\/'{}[],:%<ёЯn🏆`),
  minLength: 2,
  maxLength: 30,
});

test("a schedule row equals the tournament's summary, whatever its title and club name contain", async () => {
  async function assertRowMatches(title, clubName) {
    const club = await createClub(server, {name: clubName});
    const tournament = await createTournament(server, club, {title});
    assert.deepEqual(
      await club.admin.call('listTournaments', {query: {clubId: club.id}}),
      {items: [tournamentSummarySchema.parse(tournament)], nextCursor: null},
    );
  }
  await fc.assert(
    fc.asyncProperty(nameArbitrary, nameArbitrary, assertRowMatches),
    {seed: 1, numRuns: 20},
  );
});
