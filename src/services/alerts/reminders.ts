import {
  getStartAlertTime,
  MAX_DEVICE_REMINDER_COUNT,
} from '@finalka/domain/alerts/rules';
import type {DeviceReminder} from '@finalka/domain/alerts/schemas';
import {formatAlert} from '@finalka/domain/alerts/text';
import {buildTournamentPath} from '@finalka/domain/tournaments/links';
import type {Tournament} from '@finalka/domain/tournaments/schemas';
import type {Notifications} from '../../device/types/notifications';
import {useAlertStore} from '../../store/alertStore';
import {getServerNow, useServerClockStore} from '../../store/serverClockStore';
import {getLanguage} from '../../utils/i18n';
import type {ApiClient} from '../ApiClient';
import {getNotificationId, toNotification} from './toNotification';

export type ReminderTournament = Pick<
  Tournament,
  'id' | 'title' | 'clubName' | 'startAt' | 'timeZone'
>;

function scheduleReminder(
  notifications: Notifications,
  tournament: ReminderTournament,
): Promise<boolean> {
  const text = formatAlert(
    {...tournament, kind: 'start', tournamentTitle: tournament.title},
    getLanguage(),
  );
  // The system fires it by the device's clock, which can be wrong.
  const fireAtMs =
    getStartAlertTime(tournament.startAt).getTime() -
    useServerClockStore.getState().offsetMs;
  return notifications.schedule(
    toNotification({
      ...text,
      kind: 'start',
      tournamentId: tournament.id,
      path: buildTournamentPath(tournament.id),
    }),
    new Date(fireAtMs),
  );
}

/** The reminders that this device has already shown for tournaments that are yet to start. */
export async function listFiredReminders(
  notifications: Notifications,
): Promise<DeviceReminder[]> {
  const scheduledIds = await notifications.getScheduledIds();
  const now = getServerNow();
  return useAlertStore
    .getState()
    .reminders.filter(
      ({tournamentId, startAt}) =>
        getStartAlertTime(startAt) <= now &&
        now < new Date(startAt) &&
        !scheduledIds.includes(getNotificationId('start', tournamentId)),
    );
}

/** Leaves the device with one reminder for each of the soonest `tournaments`, and with no others. */
export async function scheduleReminders(
  notifications: Notifications,
  tournaments: ReminderTournament[],
): Promise<void> {
  const reminders = await listFiredReminders(notifications);
  const upcomingTournaments = tournaments
    .filter(({startAt}) => getStartAlertTime(startAt) > getServerNow())
    .sort(
      (first, second) => Date.parse(first.startAt) - Date.parse(second.startAt),
    )
    .slice(0, MAX_DEVICE_REMINDER_COUNT - reminders.length);

  const expectedIds = upcomingTournaments.map(({id}) =>
    getNotificationId('start', id),
  );
  const obsoleteIds = (await notifications.getScheduledIds()).filter(
    id => !expectedIds.includes(id),
  );
  await Promise.all(obsoleteIds.map(id => notifications.cancel(id)));

  for (const tournament of upcomingTournaments) {
    if (await scheduleReminder(notifications, tournament)) {
      // The server keeps the first entry per tournament, so a new start precedes a fired one.
      reminders.unshift({
        tournamentId: tournament.id,
        startAt: tournament.startAt,
      });
    }
  }
  if (
    JSON.stringify(reminders) !==
    JSON.stringify(useAlertStore.getState().reminders)
  ) {
    useAlertStore.setState({reminders, areRemindersReported: false});
  }
}

/** Tells the server which start alerts need no e-mail or SMS copy. */
export async function reportReminders(api: ApiClient): Promise<void> {
  const {reminders, areRemindersReported} = useAlertStore.getState();
  if (!areRemindersReported) {
    await api.call('saveDeviceReminders', {body: {reminders}});
    useAlertStore.setState({areRemindersReported: true});
  }
}
