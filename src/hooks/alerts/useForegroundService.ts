import {MINUTE_MS} from '@finalka/domain/common/duration';
import type {Pass} from '@finalka/domain/registrations/pass';
import {isTerminalStatus} from '@finalka/domain/tournaments/status';
import {buildTournamentPath} from '@finalka/domain/tournaments/links';
import {useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useDevice} from '../../device/DeviceContext';
import {getChannel} from '../../services/alerts/toNotification';
import {usePassStore} from '../../store/passStore';
import {invalidateRoutes} from '../useApi';
import {useIsAppActive} from '../useAppStatus';

const PASS_REFRESH_INTERVAL_MS = 2 * MINUTE_MS;

function isPlaying({state, place, tournament: {status}}: Pass): boolean {
  return state === 'checked_in' && place === null && !isTerminalStatus(status);
}

/** On Android, keeps the socket open in the background while the user is checked in and still playing. */
export function useForegroundService(): void {
  const {t} = useTranslation();
  const {foregroundService} = useDevice().notifications;
  const queryClient = useQueryClient();
  const isAppActive = useIsAppActive();
  const {id: tournamentId, title} =
    usePassStore(({passes}) => passes.find(isPlaying)?.tournament) ?? {};

  // Android starts a service only in the foreground. Starting it again only updates its notification.
  useEffect(() => {
    if (tournamentId && title && isAppActive) {
      foregroundService
        ?.start({
          id: 'connection',
          channel: getChannel('connection'),
          title,
          body: t('alerts.connection.body'),
          path: buildTournamentPath(tournamentId),
        })
        .catch(console.warn);
    }
  }, [foregroundService, tournamentId, title, isAppActive, t]);

  useEffect(() => {
    if (!foregroundService || !tournamentId) {
      return;
    }
    // An elimination sends no alert, so the pass is polled for it.
    const timer = setInterval(
      () => invalidateRoutes(queryClient, ['listMyPasses']),
      PASS_REFRESH_INTERVAL_MS,
    );
    return () => {
      clearInterval(timer);
      foregroundService.stop().catch(console.warn);
    };
  }, [foregroundService, tournamentId, queryClient]);
}
