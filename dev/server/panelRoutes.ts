import {createSession} from '../../server/src/auth/sessions';
import type {Server} from '../../server/src/createServer';
import {requireRow} from '../../server/src/database/rows';
import {runTransaction} from '../../server/src/database/transaction';
import {seedDemo} from '../demo/seedDemo';
import {TEST_LOGINS} from '../demo/testLogins';
import type {FakeSender} from '../fakes/FakeSender';
import type {PanelPass} from '../panelApi';

const OUTBOX_MESSAGE_COUNT = 30;
const PASS_COUNT = 5;

export function registerPanelRoutes(
  {app, context}: Server,
  sender: FakeSender,
): void {
  const {sql, accessTokens} = context;

  app.get('/dev/logins', async () => Object.values(TEST_LOGINS));

  app.post<{Body: {contact: string}}>('/dev/sessions', async ({body}) => {
    const {userId} = requireRow(
      await sql<
        {userId: string}[]
      >`select user_id from contacts where contact = ${body.contact}`,
      'user_not_found',
    );
    const {sessionId, refreshToken} = await runTransaction(
      context,
      transaction => createSession(transaction, userId),
    );
    return {
      userId,
      hasProfile: true,
      refreshToken,
      accessToken: accessTokens.sign({userId, sessionId}),
    };
  });

  app.get('/dev/outbox', async () =>
    sender.messages.slice(-OUTBOX_MESSAGE_COUNT).reverse(),
  );

  app.get<{Querystring: {q: string}}>(
    '/dev/passes',
    async ({query}) => sql<PanelPass[]>`
      select token, state, users.display_name as player_name,
        tournaments.title as tournament_title, clubs.name as club_name
      from registrations
      join users on users.id = registrations.user_id
      join tournaments on tournaments.id = registrations.tournament_id
      join clubs on clubs.id = tournaments.club_id
      where concat_ws(' ', users.display_name, tournaments.title, clubs.name) ilike ${`%${query.q}%`}
      order by registrations.registered_at desc
      limit ${PASS_COUNT}`,
  );

  app.post('/dev/demo', async () => {
    await seedDemo(context);
    return {};
  });
}
