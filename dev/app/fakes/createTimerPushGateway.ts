import type {Alert, AlertKind} from '@finalka/domain/alerts/schemas';
import {formatAlert} from '@finalka/domain/alerts/text';
import {buildTournamentPath} from '@finalka/domain/tournaments/links';
import type {ApiClient} from '../../../src/services/ApiClient';
import type {PushGateway} from '../../../src/services/PushGateway';
import {getLanguage} from '../../../src/utils/i18n';

const INTERVAL_MS = 15_000;
const KINDS: AlertKind[] = ['start', 'time_change', 'final_table'];

async function createTestAlert(
  api: ApiClient,
  kind: AlertKind = 'start',
): Promise<Alert | null> {
  const {
    items: [tournament],
  } = await api.call('listTournaments', {query: {limit: 1}});
  if (!tournament) {
    return null;
  }
  return {
    id: `test-${Date.now()}`,
    kind,
    tournamentId: tournament.id,
    startAt: tournament.startAt,
    path: buildTournamentPath(tournament.id),
    createdAt: new Date().toISOString(),
    isRead: false,
    ...formatAlert(
      {...tournament, kind, tournamentTitle: tournament.title},
      getLanguage(),
    ),
  };
}

/** Stores the token on the server, and delivers test alerts about the next tournament from a timer. */
export function createTimerPushGateway(api: ApiClient): PushGateway {
  return {
    register: (token, platform) =>
      api.call('saveDeviceToken', {body: {token, platform}}),
    unregister: () => api.call('deleteDeviceToken', {}),
    onMessage(handler) {
      let kindIndex = 0;
      const timer = setInterval(() => {
        createTestAlert(api, KINDS[kindIndex])
          .then(alert => alert && handler(alert))
          .catch(console.warn);
        kindIndex = (kindIndex + 1) % KINDS.length;
      }, INTERVAL_MS);
      return () => clearInterval(timer);
    },
  };
}
