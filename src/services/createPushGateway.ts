import {focusManager} from '@tanstack/react-query';
import type {ApiClient} from './ApiClient';
import type {PushGateway} from './PushGateway';
import type {SocketClient} from './SocketClient';

export function createPushGateway(
  api: ApiClient,
  socket: SocketClient,
): PushGateway {
  // `send` does nothing unless the socket is open.
  const requestReplay = (): boolean => socket.send({type: 'replay_alerts'});

  return {
    register: (token, platform) =>
      api.call('saveDeviceToken', {body: {token, platform}}),
    unregister: () => api.call('deleteDeviceToken', {}),
    onMessage(handler) {
      const unsubscribers = [
        socket.onFrame(async frame => {
          if (frame.type === 'alert' && (await handler(frame.alert))) {
            socket.send({type: 'acknowledge_alert', alertId: frame.alert.id});
          }
        }),
        socket.onStatusChange(requestReplay),
        // An alert that could not be shown in the background can be shown now.
        focusManager.subscribe(isFocused => isFocused && requestReplay()),
      ];
      requestReplay();
      return () => unsubscribers.forEach(unsubscribe => unsubscribe());
    },
  };
}
