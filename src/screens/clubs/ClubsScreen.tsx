import type {ReactElement} from 'react';

// TODO(clubs): not implemented.
export function ClubsScreen(): ReactElement | null {
  return null;
}
