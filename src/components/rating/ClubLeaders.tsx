import type {ReactElement} from 'react';

// TODO(rating): not implemented.
export function ClubLeaders(_props: {clubId: string}): ReactElement | null {
  return null;
}
