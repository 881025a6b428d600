import type {ReactElement} from 'react';

// TODO(live): not implemented.
export function BoardLinkButton(_props: {
  tournamentId: string;
}): ReactElement | null {
  return null;
}
