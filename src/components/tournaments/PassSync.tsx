import {usePassSync} from '../../hooks/usePasses';

/** Keeps the saved passes current, whichever screen is open. Mounted once while signed in. */
export function PassSync(): null {
  usePassSync();
  return null;
}
