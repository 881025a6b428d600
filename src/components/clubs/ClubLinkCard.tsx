import type {ReactElement} from 'react';

// TODO(clubs): not implemented.
export function ClubLinkCard(_props: {clubId: string}): ReactElement | null {
  return null;
}
