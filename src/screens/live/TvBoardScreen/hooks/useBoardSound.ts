import {useState} from 'react';
import {useDevice} from '../../../../device/DeviceContext';

export interface BoardSound {
  /** A browser may block audio until the first press, so the board starts as `unconfirmed`. */
  status: 'unconfirmed' | 'on' | 'muted';
  playChime: () => void;
  toggleSound: () => void;
  /** Call it from any other press handler. */
  confirmSound: () => void;
}

export function useBoardSound(): BoardSound {
  const {presentation} = useDevice();
  const [status, setStatus] = useState<BoardSound['status']>('unconfirmed');
  return {
    status,
    playChime() {
      if (status !== 'muted') {
        presentation?.playChime();
      }
    },
    toggleSound() {
      if (status === 'on') {
        setStatus('muted');
      } else {
        setStatus('on');
        presentation?.playChime();
      }
    },
    confirmSound() {
      if (status === 'unconfirmed') {
        setStatus('on');
      }
    },
  };
}
