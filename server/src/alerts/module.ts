import type {alertRoutes} from '@finalka/domain/alerts/routes';
import {runTransaction} from '../database/transaction';
import type {ServerModule} from '../serverModule';
import {sendCopiesJob} from './copies/sendCopiesJob';
import {acknowledgeAlert, replayAlerts} from './delivery';
import {
  deleteDeviceToken,
  saveDeviceReminders,
  saveDeviceToken,
} from './devices';
import {countUnreadAlerts, listAlerts, markAlertsRead} from './inbox';
import {startAlertJob} from './scheduleStartAlert';
import {sweepAlertsJob} from './sweepAlertsJob';

export const alertModule: ServerModule<typeof alertRoutes> = {
  routes: {
    listAlerts: ({sql}, {actor, query, language}) =>
      listAlerts(sql, actor.userId, query, language),
    countUnreadAlerts: ({sql}, {actor}) => countUnreadAlerts(sql, actor.userId),
    markAlertsRead: ({sql}, {actor, body}) =>
      markAlertsRead(sql, actor.userId, body.newestAlertId),
    saveDeviceToken: (context, {actor, body}) =>
      runTransaction(context, transaction =>
        saveDeviceToken(transaction, actor, body),
      ),
    deleteDeviceToken: (context, {actor}) =>
      runTransaction(context, transaction =>
        deleteDeviceToken(transaction, actor.sessionId),
      ),
    saveDeviceReminders: (context, {actor, body}) =>
      runTransaction(context, transaction =>
        saveDeviceReminders(transaction, actor.sessionId, body.reminders),
      ),
  },
  frames: {
    replay_alerts: replayAlerts,
    acknowledge_alert: ({sql}, connection, {alertId}) =>
      acknowledgeAlert(sql, connection.requireCaller().userId, alertId),
  },
  jobs: [startAlertJob, sendCopiesJob, sweepAlertsJob],
};
