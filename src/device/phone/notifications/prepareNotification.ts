import notifee, {
  AndroidImportance,
  AndroidStyle,
  type Notification,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import type {LocalNotification} from '../../types/notifications';

/** Notifee parses titles and bodies as HTML on Android, and they contain names typed by users. */
function escapeText(text: string): string {
  return Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/\n/g, '<br>')
    : text;
}

/** Creates the Android channel, or renames it after a language change, and builds the payload. */
export async function prepareNotification({
  id,
  channel,
  title,
  body,
  path,
}: LocalNotification): Promise<Notification> {
  await notifee.createChannel(
    channel.id === 'connection'
      ? {
          ...channel,
          importance: AndroidImportance.LOW,
          vibration: false,
          badge: false,
        }
      : {...channel, importance: AndroidImportance.HIGH, sound: 'default'},
  );
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    data: {path},
    android: {
      channelId: channel.id,
      smallIcon: 'ic_notification',
      pressAction: {id: 'default'},
      // The server's copy of a reminder replaces the scheduled one without a second sound.
      onlyAlertOnce: true,
      ...(body && {
        style: {type: AndroidStyle.BIGTEXT, text: escapeText(body)},
      }),
    },
    ios: {sound: 'default', threadId: path},
  };
}
