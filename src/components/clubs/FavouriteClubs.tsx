import type {ReactElement} from 'react';

// TODO(clubs): not implemented.
export function FavouriteClubs(): ReactElement | null {
  return null;
}
