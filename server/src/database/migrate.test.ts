import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {
  CITY_IDS,
  createClub,
  createTournament,
  getModerator,
} from '../../../test/support/factories';
import {
  createTestDatabase,
  startTestServer,
} from '../../../test/support/testServer';
import {connectDatabase} from './connect';
import {createMigrator} from './migrate';

const CLUB_ID = '00000000-0000-4000-8000-000000000001';

/** A database at migration 11, with one player who has a result at `CLUB_ID`. */
async function createOutdatedDatabase() {
  const database = await createTestDatabase();
  const sql = connectDatabase(database.url, 1);
  await createMigrator(sql).migrate('11');
  await sql`
    with player as (
      insert into users (display_name, city_id, created_at) values ('Пётр Ёлкин', ${CITY_IDS.kazan}, now()) returning id
    )
    insert into player_statistics select id, ${CLUB_ID}, 1, 1, 1, 1 from player`;
  await sql.end();
  return database;
}

const database = await createOutdatedDatabase();
const server = await startTestServer({databaseUrl: database.url});
after(async () => {
  await server.close();
  await database.drop();
});

const listNames = page => page.items.map(item => item.displayName);

test('the user search finds a player stored before its index', async () => {
  const moderator = await getModerator(server);
  assert.deepEqual(
    listNames(await moderator.call('searchUsers', {query: {q: 'елк'}})),
    ['Пётр Ёлкин'],
  );
});

test('the walk-in search finds a player stored before its index', async () => {
  const club = await createClub(server, {id: CLUB_ID});
  const {id} = await createTournament(server, club);
  assert.deepEqual(
    listNames(
      await club.admin.call('listWalkInCandidates', {
        params: {id},
        query: {q: 'елк'},
      }),
    ),
    ['Пётр Ёлкин'],
  );
});
