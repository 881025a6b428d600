import {useEffect, useReducer} from 'react';
import {getServerNow, useServerClockStore} from '../store/serverClockStore';

/** The server's current time, whatever the device's clock says. Re-renders every `intervalMs`. */
export function useServerNow(intervalMs: number = 15_000): Date {
  const [now, readClock] = useReducer(getServerNow, undefined, getServerNow);

  useEffect(() => {
    const timer = setInterval(readClock, intervalMs);
    const unsubscribe = useServerClockStore.subscribe(() => readClock());
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [intervalMs]);

  return now;
}
