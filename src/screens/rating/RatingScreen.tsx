import type {ReactElement} from 'react';

// TODO(rating): not implemented.
export function RatingScreen(): ReactElement | null {
  return null;
}
