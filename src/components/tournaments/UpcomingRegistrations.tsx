import type {ReactElement} from 'react';

// TODO(tournaments): not implemented.
export function UpcomingRegistrations(): ReactElement | null {
  return null;
}
