import type {ReactElement} from 'react';

// TODO(alerts): not implemented.
export function AlertListener(): ReactElement | null {
  return null;
}
