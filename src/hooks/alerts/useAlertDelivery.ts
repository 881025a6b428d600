import type {Alert} from '@finalka/domain/alerts/schemas';
import type {RouteName} from '@finalka/domain/api/routes';
import {useLinkTo, useNavigation} from '@react-navigation/native';
import {useQueryClient, type QueryClient} from '@tanstack/react-query';
import {useEffect, useEffectEvent, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {AppState} from 'react-native';
import {useDevice} from '../../device/DeviceContext';
import {presentAlert} from '../../services/alerts/presentAlert';
import {useServerClient} from '../../services/ServerClient';
import {showToast} from '../../services/toasts';
import {invalidateRoutes} from '../useApi';
import {useSocketFrame} from '../useSocket';

/** Alerts that arrive this close together share one toast, since each toast replaces the last. */
const BURST_INTERVAL_MS = 300;

const SCHEDULE_ROUTES: RouteName[] = [
  'listAlerts',
  'countUnreadAlerts',
  'listMyPasses',
  'listMyWaitlists',
  'listTournaments',
];

function refreshQueries(
  queryClient: QueryClient,
  {kind, tournamentId}: Alert,
): Promise<void> {
  // A correction reaches results, standings, statistics and badges alike, and a club decision changes rights.
  if (kind === 'result_corrected' || tournamentId === null) {
    return queryClient.invalidateQueries();
  }
  return queryClient.invalidateQueries({
    predicate: ({queryKey, queryHash}) =>
      SCHEDULE_ROUTES.includes(queryKey[0] as RouteName) ||
      queryHash.includes(tournamentId),
  });
}

/** Shows incoming alerts, refreshes what they concern, and opens an alert's screen on a press. */
export function useAlertDelivery(): void {
  const {t} = useTranslation();
  const {push} = useServerClient();
  const {notifications} = useDevice();
  const navigation = useNavigation();
  const linkTo = useLinkTo();
  const queryClient = useQueryClient();
  const burst = useRef({count: 0, endsAtMs: 0});

  function showAlertToast({title, body, path}: Alert): void {
    const count =
      Date.now() < burst.current.endsAtMs ? burst.current.count + 1 : 1;
    burst.current = {count, endsAtMs: Date.now() + BURST_INTERVAL_MS};
    showToast({
      tone: 'info',
      title:
        count === 1
          ? title
          : t('alerts.titleWithMore', {title, count: count - 1}),
      message: body,
      onPress: () =>
        count === 1 ? linkTo(path) : navigation.navigate('Inbox'),
    });
  }

  const handlePress = useEffectEvent(linkTo);
  const handleAlert = useEffectEvent((alert: Alert) => {
    refreshQueries(queryClient, alert);
    return presentAlert(alert, {
      notifications,
      isAppActive: AppState.currentState === 'active',
      showAlertToast,
    });
  });

  useSocketFrame('pass_changed', () =>
    invalidateRoutes(queryClient, SCHEDULE_ROUTES),
  );
  useEffect(() => push.onMessage(alert => handleAlert(alert)), [push]);
  useEffect(
    () => notifications.onPress(path => handlePress(path)),
    [notifications],
  );
}
