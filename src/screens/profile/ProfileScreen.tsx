import type {ReactElement} from 'react';

// TODO(accounts): not implemented.
export function ProfileScreen(): ReactElement | null {
  return null;
}
