import type {Alert, AlertKind} from '@finalka/domain/alerts/schemas';
import {t} from 'i18next';
import type {
  LocalNotification,
  NotificationChannelId,
} from '../../device/types/notifications';

const CHANNEL_BY_KIND: Partial<Record<AlertKind, NotificationChannelId>> = {
  start: 'start',
  time_change: 'time_change',
  final_table: 'final_table',
};

/** A newer notification replaces the older one of its kind, and a start alert replaces its reminder. */
export function getNotificationId(kind: AlertKind, subjectId: string): string {
  return `${kind}:${subjectId}`;
}

export function getChannel(
  id: NotificationChannelId,
): LocalNotification['channel'] {
  return {id, name: t(`alerts.channels.${id}`)};
}

export function toNotification({
  kind,
  tournamentId,
  path,
  title,
  body,
}: Pick<
  Alert,
  'kind' | 'tournamentId' | 'path' | 'title' | 'body'
>): LocalNotification {
  return {
    id: getNotificationId(kind, tournamentId ?? path),
    channel: getChannel(CHANNEL_BY_KIND[kind] ?? 'general'),
    title,
    body,
    path,
  };
}
