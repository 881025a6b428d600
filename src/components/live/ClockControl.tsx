import type {ReactElement} from 'react';

// TODO(live): not implemented.
export function ClockControl(_props: {
  tournamentId: string;
}): ReactElement | null {
  return null;
}
