import type {ReactElement} from 'react';

// TODO(rating): not implemented.
export function PlayerRecord(_props: {userId: string}): ReactElement | null {
  return null;
}
