import {useFavouriteClubs} from '../../hooks/useClubs';
import {usePlayerCard} from '../../hooks/usePlayers';

/** Saves Profile's data for reading offline, even if the tab was never opened. Mounted once while signed in. */
export function ProfileSync({userId}: {userId: string}): null {
  usePlayerCard(userId);
  useFavouriteClubs();
  return null;
}
