import type {ServerFrame, ServerFrameOf} from '@finalka/domain/socket/frames';
import {useEffect, useEffectEvent, useSyncExternalStore} from 'react';
import {useServerClient} from '../services/ServerClient';
import type {SocketStatus} from '../services/SocketClient';

export function useSocketStatus(): SocketStatus {
  const {socket} = useServerClient();
  return useSyncExternalStore(socket.onStatusChange, socket.getStatus);
}

export function useSocketFrame<Type extends ServerFrame['type']>(
  type: Type,
  listener: (frame: ServerFrameOf<Type>) => void,
): void {
  const {socket} = useServerClient();
  const handleFrame = useEffectEvent((frame: ServerFrame) => {
    if (frame.type === type) {
      listener(frame as ServerFrameOf<Type>);
    }
  });
  useEffect(() => socket.onFrame(frame => handleFrame(frame)), [socket]);
}
