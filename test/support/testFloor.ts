import {HOUR_MS} from '@finalka/domain/common/duration';
import {
  createClub,
  createTournament,
  createUsers,
  registerPlayer,
} from './factories';

/** Staff calls for one tournament. */
export function createFloorClient(admin, tournament) {
  const params = {id: tournament.id};
  const getFloor = () => admin.call('getFloor', {params});
  const runAction = (routeName, body = {}) =>
    admin.call(routeName, {params, body});

  /** The roster entries of `users`, in their order. */
  async function getPlayers(users) {
    const {players} = await getFloor();
    return users.map(user => players.find(player => player.userId === user.id));
  }

  return {
    params,
    getFloor,
    getPlayers,
    runAction,
    getPlaces: async users =>
      (await getPlayers(users)).map(player => player.place),
    getStatus: async () => (await getFloor()).tournament.status,
    listLog: async () =>
      (await admin.call('listFloorLog', {params, query: {limit: 100}})).items,
    undoEntry: entry =>
      admin.call('undoFloorAction', {params: {...params, entryId: entry.id}}),
    async eliminatePlayers(users) {
      for (const user of users) {
        await runAction('eliminatePlayer', {userId: user.id});
      }
    },
  };
}

/** A new club's tournament that starts in an hour. `players` are checked in; `absentPlayers` hold a pass `token`. */
export async function createTestFloor(
  server,
  {playerCount = 0, absentCount = 0, ...fields} = {},
) {
  const club = await createClub(server);
  const tournament = await createTournament(server, club, {
    startsInMs: HOUR_MS,
    ...fields,
  });
  const registerUsers = async userCount =>
    Promise.all(
      (await createUsers(server, userCount)).map(async user => ({
        ...user,
        token: (await registerPlayer(user, tournament)).token,
      })),
    );
  const scanPass = ({token}, scanId = undefined) =>
    club.admin.call('checkIn', {body: {token, scanId}});
  const players = await registerUsers(playerCount);
  await Promise.all(players.map(player => scanPass(player)));
  return {
    club,
    tournament,
    players,
    absentPlayers: await registerUsers(absentCount),
    scanPass,
    ...createFloorClient(club.admin, tournament),
  };
}
