import type {ReactElement} from 'react';

// TODO(tournaments): not implemented.
export function TournamentsScreen(): ReactElement | null {
  return null;
}
