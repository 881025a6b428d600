import {requireTable} from '@finalka/domain/floor/seats';
import {BUILT_IN_PRESETS} from '@finalka/domain/live/presets';
import type {Fragment} from 'postgres';
import type {ServerContext} from '../../server/src/context';
import {requireRow} from '../../server/src/database/rows';
import {callHandler, type DemoUser} from '../demo/callHandler';
import {seedDemo} from '../demo/seedDemo';
import {TEST_LOGINS} from '../demo/testLogins';

export type SceneUser =
  | keyof typeof TEST_LOGINS
  | 'chatAuthor'
  | 'reviewAuthor'
  | 'waitingPlayer'
  | 'fullTournamentAdmin'
  | 'eliminatedPlayer'
  | 'runnerUp'
  | 'requester'
  | 'rejectedRequester'
  | 'withoutProfile';

export type SceneIds = Record<
  | `${'open' | 'today' | 'full' | 'live' | 'small' | 'decided' | 'finished' | 'cancelled'}Tournament`
  | 'club'
  | 'pendingClub'
  | 'player'
  | 'liveBoard'
  | 'upcomingBoard'
  | 'finishedBoard',
  string
>;

export interface SceneData {
  users: Record<SceneUser, DemoUser>;
  ids: SceneIds;
}

async function findUsers({
  sql,
  clock,
}: ServerContext): Promise<SceneData['users']> {
  async function findUser(idQuery: Fragment): Promise<DemoUser> {
    return requireRow(
      await sql<
        DemoUser[]
      >`select id, club_id from users where id = (${idQuery} limit 1)`,
    );
  }

  function findLogin(name: keyof typeof TEST_LOGINS): Promise<DemoUser> {
    return findUser(
      sql`select user_id from contacts where contact = ${TEST_LOGINS[name].contact}`,
    );
  }

  const firstAdmin = await findLogin('firstAdmin');
  return {
    firstAdmin,
    secondAdmin: await findLogin('secondAdmin'),
    regular: await findLogin('regular'),
    secondPlayer: await findLogin('secondPlayer'),
    newcomer: await findLogin('newcomer'),
    moderator: await findLogin('moderator'),
    chatAuthor: await findUser(sql`
      select sender_id from messages join clubs on chat_channel_id = channel_id
      where clubs.id = ${firstAdmin.clubId} order by sequence`),
    reviewAuthor: await findUser(
      sql`select user_id from reviews where club_id = ${firstAdmin.clubId} and not hidden`,
    ),
    waitingPlayer: await findUser(sql`select user_id from waitlist_entries`),
    fullTournamentAdmin: await findUser(sql`
      select users.id from waitlist_entries join tournaments on tournaments.id = tournament_id
      join users on users.club_id = tournaments.club_id`),
    eliminatedPlayer: await findUser(sql`
      select user_id from registrations join tournament_clocks using (tournament_id) where place is not null`),
    runnerUp: await findUser(sql`
      select user_id from registrations join tournaments on tournaments.id = tournament_id
      where club_id = ${firstAdmin.clubId} and status = 'finished' and place = 2 order by start_at desc`),
    rejectedRequester: await findUser(
      sql`select requester_id from clubs where status = 'rejected'`,
    ),
    requester: await findUser(
      sql`select requester_id from clubs where status = 'pending'`,
    ),
    withoutProfile: requireRow(
      await sql<
        DemoUser[]
      >`insert into users (created_at) values (${clock.now()}) returning id, club_id`,
    ),
  };
}

/** Fills the first table, whatever the seat draw was. */
async function unbalanceTables(
  context: ServerContext,
  admin: DemoUser,
  id: string,
): Promise<void> {
  const floor = await callHandler(context, admin, 'getFloor', {params: {id}});
  const {freeSeats} = requireTable(floor, 1);
  for (const {userId} of requireTable(floor, 2).players.slice(
    0,
    freeSeats.length,
  )) {
    await callHandler(context, admin, 'movePlayer', {
      params: {id},
      body: {userId, tableNumber: 1},
    });
  }
}

async function eliminateAllButOne(
  context: ServerContext,
  admin: DemoUser,
  id: string,
): Promise<void> {
  const {players} = await callHandler(context, admin, 'getFloor', {
    params: {id},
  });
  for (const {userId} of players.slice(1)) {
    await callHandler(context, admin, 'eliminatePlayer', {
      params: {id},
      body: {userId},
    });
  }
}

/** Seeds the demo and the states that it lacks: a block, a second contact, a club's own preset, TV boards, and each next step of Live control. */
export async function seedScenes(context: ServerContext): Promise<SceneData> {
  const {sql} = context;
  await seedDemo(context);
  const users = await findUsers(context);
  const {firstAdmin, secondAdmin, requester} = users;

  async function findId(query: Fragment): Promise<string> {
    return requireRow(await sql<{id: string}[]>`${query} limit 1`).id;
  }

  async function createBoard(admin: DemoUser, id: string): Promise<string> {
    const {token} = await callHandler(context, admin, 'createBoardLink', {
      params: {id},
    });
    return token;
  }

  const club = await findId(
    sql`select id from clubs where id = ${firstAdmin.clubId}`,
  );
  const findClubTournament = (status: string, offset = 0): Promise<string> =>
    findId(sql`
      select id from tournaments where club_id = ${club} and status = ${status}
      order by abs(extract(epoch from start_at - ${context.clock.now()})), registered_count desc
      offset ${offset}`);
  const tournamentIds = {
    todayTournament: await findClubTournament('scheduled'),
    openTournament: await findClubTournament('scheduled', 1),
    cancelledTournament: await findId(
      sql`select id from tournaments where status = 'cancelled'`,
    ),
    finishedTournament: await findClubTournament('finished'),
    smallTournament: await findId(
      sql`select tournament_id as id from registrations where user_id = ${users.newcomer.id}`,
    ),
    decidedTournament: await findId(
      sql`select id from tournaments where club_id = ${club} and status = 'running' order by registered_count`,
    ),
    liveTournament: await findId(
      sql`select tournament_id as id from tournament_clocks`,
    ),
    fullTournament: await findId(
      sql`select tournament_id as id from waitlist_entries`,
    ),
  };

  await unbalanceTables(context, secondAdmin, tournamentIds.liveTournament);
  await eliminateAllButOne(
    context,
    firstAdmin,
    tournamentIds.decidedTournament,
  );
  await callHandler(context, firstAdmin, 'setTables', {
    params: {id: tournamentIds.smallTournament},
    body: {tableCount: 2, tableSize: 9},
  });
  await callHandler(context, secondAdmin, 'saveClockPreset', {
    params: {code: 'deep'},
    body: {structure: {...BUILT_IN_PRESETS.deep, startingStack: 60_000}},
  });

  const pendingClub = await findId(
    sql`select id from clubs where status = 'pending'`,
  );
  await callHandler(context, requester, 'blockUser', {
    params: {id: users.waitingPlayer.id},
  });
  await sql`
    insert into contacts (contact, user_id, verified_at)
    values ('dama@finalka.test', ${users.secondPlayer.id}, ${context.clock.now()})`;

  return {
    users,
    ids: {
      ...tournamentIds,
      club,
      pendingClub,
      player: users.secondPlayer.id,
      liveBoard: await createBoard(secondAdmin, tournamentIds.liveTournament),
      upcomingBoard: await createBoard(
        firstAdmin,
        tournamentIds.todayTournament,
      ),
      finishedBoard: await createBoard(
        firstAdmin,
        tournamentIds.finishedTournament,
      ),
    },
  };
}
