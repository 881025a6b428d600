import {seedDemo} from '../../dev/demo/seedDemo';
import {TEST_LOGINS} from '../../dev/demo/testLogins';
import {signIn} from './factories';

/** Seeds the demo and signs in each of its test logins. */
export async function loadDemo(server) {
  const {sql} = server;
  await seedDemo(server.context);

  const users = {};
  for (const [name, {contact}] of Object.entries(TEST_LOGINS)) {
    const [user] = await sql`
      select users.*, contact from users join contacts on contacts.user_id = users.id where contact = ${contact}`;
    users[name] = await signIn(server, user);
  }

  const [club] =
    await sql`select * from clubs where id = ${users.firstAdmin.clubId}`;
  const tournaments = await sql`
    select distinct on (status) * from tournaments where club_id = ${club.id}
    order by status, registered_count desc`;
  const [season] = await sql`select * from seasons order by start_date desc`;
  return {
    users,
    club,
    season,
    tournaments: Object.fromEntries(
      tournaments.map(tournament => [tournament.status, tournament]),
    ),
  };
}
