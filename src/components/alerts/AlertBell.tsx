import type {ReactElement} from 'react';

// TODO(alerts): not implemented.
export function AlertBell(): ReactElement | null {
  return null;
}
