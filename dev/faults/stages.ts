import {DAY_MS, HOUR_MS, MINUTE_MS} from '@finalka/domain/common/duration';
import {randomUUID} from 'node:crypto';
import {pickItem} from '../pickItem';
import {openChatClient} from './chatClient';
import {allowRejection} from './network';
import {
  CAPACITY,
  expectAlerts,
  FINAL_TABLE_SIZE,
  listSeatedPlayers,
  type Night,
} from './night';
import {pollUntil} from '../pollUntil';

const CHAT_MEMBER_COUNT = 3;
/** Under 30 minutes, so the start alert is due at once. */
const MOVED_START_DELAY_MS = 25 * MINUTE_MS;
const ALERT_COPY_DELAY_MS = MINUTE_MS;

/** Lists the tasks that run concurrently. A stage starts when the previous one's tasks are done. */
type Stage = (night: Night) => (() => Promise<unknown>)[];

const getFutureInstant = (delayMs: number): string =>
  new Date(Date.now() + delayMs).toISOString();

async function publishTournament(
  {club}: Night,
  startDelayMs: number,
): Promise<string> {
  const {id} = await club.admin.call('createTournament', {
    body: {
      title: 'Вечерний турнир',
      startAt: getFutureInstant(startDelayMs),
      capacity: CAPACITY,
      buyIn: 0,
      idempotencyKey: randomUUID(),
    },
  });
  return id;
}

/** The player never acknowledges the alert, so its e-mail copy falls due. */
async function publishAndCancelTournament(night: Night): Promise<void> {
  const player = pickItem(night.players, 0);
  const params = {id: await publishTournament(night, DAY_MS)};
  await player.call('register', {params});
  await night.club.admin.call('cancelTournament', {params, body: {}});
  expectAlerts(night, 'cancelled', [player], params.id);
  night.dueMails.push({
    contact: player.contact,
    pattern: new RegExp(params.id),
    dueAtMs: Date.now() + ALERT_COPY_DELAY_MS,
  });
}

const announceNight: Stage = night => [
  async () => {
    night.tournamentId = await publishTournament(night, HOUR_MS);
  },
  () => publishAndCancelTournament(night),
  ...night.players.slice(0, CHAT_MEMBER_COUNT).map(player => async () => {
    await player.call('addFavourite', {params: {id: night.club.id}});
    night.chatClients.push(
      openChatClient(night.network, player, night.club.chatChannelId),
    );
  }),
];

const registerPlayers: Stage = night =>
  night.players.map(player => async () => {
    const params = {id: night.tournamentId};
    const registration = await allowRejection(
      'tournament_full',
      player.call('register', {params}),
    );
    if (registration) {
      night.registrations.set(player, registration);
    } else {
      const {position} = await player.call('joinWaitlist', {params});
      night.waitlistPositions.set(player, position);
    }
  });

const cancelOneRegistration: Stage = night => [
  async () => {
    const params = {id: night.tournamentId};
    const leavingPlayer = pickItem(listSeatedPlayers(night), 0);
    night.registrations.set(
      leavingPlayer,
      await leavingPlayer.call('cancelRegistration', {params}),
    );
    for (const [player, position] of night.waitlistPositions) {
      if (position === 1) {
        night.registrations.set(
          player,
          await player.call('getRegistration', {params}),
        );
        expectAlerts(night, 'promoted', [player]);
      }
    }
  },
];

const moveStart: Stage = night => [
  async () => {
    await night.club.admin.call('updateTournament', {
      params: {id: night.tournamentId},
      body: {startAt: getFutureInstant(MOVED_START_DELAY_MS)},
    });
    expectAlerts(night, 'time_change', listSeatedPlayers(night));
    expectAlerts(night, 'start', listSeatedPlayers(night));
  },
];

/** The first seated player does not arrive. */
const checkInPlayers: Stage = night =>
  listSeatedPlayers(night)
    .slice(1)
    .map(player => async () => {
      const token = night.registrations.get(player)?.token ?? '';
      await night.club.admin.call('checkIn', {
        body: {token, scanId: randomUUID()},
      });
      night.checkedInPlayers.push(player);
    });

const markFinalTable: Stage = night => [
  async () => {
    const finalists = night.checkedInPlayers.slice(0, FINAL_TABLE_SIZE);
    await night.club.admin.call('setFinalTable', {
      params: {id: night.tournamentId},
      body: {userIds: finalists.map(({id}) => id), actionId: randomUUID()},
    });
    expectAlerts(night, 'final_table', finalists);
  },
];

const eliminatePlayers: Stage = ({club, tournamentId, checkedInPlayers}) =>
  checkedInPlayers.slice(1).map(
    player => () =>
      club.admin.call('eliminatePlayer', {
        params: {id: tournamentId},
        body: {
          userId: player.id,
          place: checkedInPlayers.indexOf(player) + 1,
          actionId: randomUUID(),
        },
      }),
  );

const finishTournament: Stage = ({club, tournamentId, checkedInPlayers}) => [
  async () => {
    // A finished tournament sends no start alert, and a killed server's job is delayed by its lock.
    await pollUntil(`the start alert of ${tournamentId}`, async () => {
      const {items} = await pickItem(checkedInPlayers, 0).call('listAlerts', {
        query: {limit: 100},
      });
      return items.some(
        alert => alert.kind === 'start' && alert.tournamentId === tournamentId,
      );
    });
    await club.admin.call('finishTournament', {
      params: {id: tournamentId},
      body: {actionId: randomUUID()},
    });
  },
];

const sendChatMessages: Stage = night =>
  night.chatClients.map((client, index) => {
    const text = `Message ${night.messageTexts.length + index}`;
    return async () => {
      await client.sendMessage(text);
      night.messageTexts.push(text);
    };
  });

const requestNewcomerCode: Stage = night => [
  async () => {
    const contact = `${randomUUID()}@finalka.test`;
    const request = night.network.createClient('')('requestCode', {
      body: {contact},
    });
    // After a lost response, the retry is rejected by the resend delay.
    if ((await allowRejection('code_already_sent', request)) !== null) {
      night.dueMails.push({contact, pattern: /\d{6}/, dueAtMs: Date.now()});
    }
  },
];

/** Chat and sign-in continue through every stage. */
export const STAGES: Stage[] = [
  announceNight,
  registerPlayers,
  cancelOneRegistration,
  moveStart,
  checkInPlayers,
  markFinalTable,
  eliminatePlayers,
  finishTournament,
].map(stage => night => [
  ...stage(night),
  ...sendChatMessages(night),
  ...requestNewcomerCode(night),
]);
