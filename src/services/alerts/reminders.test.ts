import {createFakeNotifications} from '../../../test/fakes/createFakeNotifications';
import {useAlertStore} from '../../store/alertStore';
import {useServerClockStore} from '../../store/serverClockStore';
import {presentAlert} from './presentAlert';
import {reportReminders, scheduleReminders} from './reminders';

const TOURNAMENT = {
  id: 'evening',
  title: 'Deepstack',
  clubName: 'Button',
  startAt: '2030-03-01T16:00:00.000Z',
  timeZone: 'Europe/Moscow',
};
const REMINDER_TIME = '2030-03-01T15:30:00.000Z';
const START_ALERT = {
  id: 'alert',
  kind: 'start',
  tournamentId: 'evening',
  path: '/tournaments/evening',
  startAt: TOURNAMENT.startAt,
  title: 'Title',
  body: 'Body',
};

beforeEach(() => {
  jest.useFakeTimers({now: new Date('2030-03-01T09:00:00Z')});
  useAlertStore.setState(useAlertStore.getInitialState());
  useServerClockStore.setState({offsetMs: 0});
});

describe('device reminders', () => {
  test('a reminder fires 30 minutes before the start', async () => {
    const notifications = createFakeNotifications();
    await scheduleReminders(notifications, [TOURNAMENT]);
    expect([...notifications.scheduled]).toEqual([
      ['start:evening', REMINDER_TIME],
    ]);
  });

  test('a reminder allows for a device clock that is 10 minutes slow', async () => {
    const notifications = createFakeNotifications();
    useServerClockStore.setState({offsetMs: 600_000});
    await scheduleReminders(notifications, [TOURNAMENT]);
    expect(notifications.scheduled.get('start:evening')).toBe(
      '2030-03-01T15:20:00.000Z',
    );
  });

  test('a moved tournament moves its reminder', async () => {
    const notifications = createFakeNotifications();
    await scheduleReminders(notifications, [TOURNAMENT]);
    await scheduleReminders(notifications, [
      {...TOURNAMENT, startAt: '2030-03-01T17:00:00.000Z'},
    ]);
    expect([...notifications.scheduled.values()]).toEqual([
      '2030-03-01T16:30:00.000Z',
    ]);
  });

  test('a removed pass loses its reminder', async () => {
    const notifications = createFakeNotifications();
    await scheduleReminders(notifications, [TOURNAMENT]);
    await scheduleReminders(notifications, []);
    expect(notifications.scheduled.size).toBe(0);
  });

  test('only the 40 soonest tournaments get a reminder', async () => {
    const notifications = createFakeNotifications();
    const tournaments = Array.from({length: 60}, (_, index) => ({
      ...TOURNAMENT,
      id: String(index),
      startAt: new Date(Date.UTC(2030, 3, index)).toISOString(),
    }));
    await scheduleReminders(notifications, [...tournaments].reverse());
    expect([...notifications.scheduled.keys()]).toEqual(
      tournaments.slice(0, 40).map(({id}) => `start:${id}`),
    );
  });

  test('an inexact reminder is not reported, so the server still sends its copy', async () => {
    const api = {call: jest.fn()};
    await scheduleReminders(createFakeNotifications({isExact: false}), [
      TOURNAMENT,
    ]);
    await reportReminders(api);
    expect(api.call).not.toHaveBeenCalled();
  });

  test('a report is repeated until it succeeds', async () => {
    const api = {call: jest.fn().mockRejectedValueOnce(new Error('offline'))};
    await scheduleReminders(createFakeNotifications(), [TOURNAMENT]);
    await expect(reportReminders(api)).rejects.toThrow('offline');
    await reportReminders(api);
    await reportReminders(api);
    const expectedCall = [
      'saveDeviceReminders',
      {
        body: {
          reminders: [{tournamentId: 'evening', startAt: TOURNAMENT.startAt}],
        },
      },
    ];
    expect(api.call.mock.calls).toEqual([expectedCall, expectedCall]);
  });
});

describe('presentAlert', () => {
  const createOutputs = (isAppActive, options) => ({
    isAppActive,
    notifications: createFakeNotifications(options),
    showAlertToast: jest.fn(),
  });

  test('an open app shows a toast without the permission', async () => {
    const outputs = createOutputs(true, {isAllowed: false});
    expect(await presentAlert(START_ALERT, outputs)).toBe(true);
    expect(outputs.showAlertToast).toHaveBeenCalledWith(START_ALERT);
  });

  test("a background app uses the channel of the alert's toggle", async () => {
    const outputs = createOutputs(false);
    await presentAlert({...START_ALERT, kind: 'final_table'}, outputs);
    expect(outputs.notifications.shown).toMatchObject([
      {channel: {id: 'final_table'}, path: START_ALERT.path},
    ]);
  });

  test('an alert that cannot be shown is not acknowledged', async () => {
    expect(
      await presentAlert(START_ALERT, createOutputs(false, {isAllowed: false})),
    ).toBe(false);
  });

  test('an alert that is pushed and replayed together shows once', async () => {
    const outputs = createOutputs(true);
    await Promise.all([
      presentAlert(START_ALERT, outputs),
      presentAlert(START_ALERT, outputs),
    ]);
    expect(outputs.showAlertToast).toHaveBeenCalledTimes(1);
  });

  test('a start alert does not repeat a reminder that has fired', async () => {
    const outputs = createOutputs(true);
    await scheduleReminders(outputs.notifications, [TOURNAMENT]);
    jest.setSystemTime(new Date(REMINDER_TIME));
    outputs.notifications.scheduled.clear();
    await scheduleReminders(outputs.notifications, [TOURNAMENT]);
    expect(await presentAlert(START_ALERT, outputs)).toBe(true);
    expect(outputs.showAlertToast).not.toHaveBeenCalled();
  });

  test('a start alert cancels a reminder that is still pending', async () => {
    const outputs = createOutputs(true);
    await scheduleReminders(outputs.notifications, [TOURNAMENT]);
    await presentAlert(START_ALERT, outputs);
    expect(outputs.notifications.scheduled.size).toBe(0);
  });
});
