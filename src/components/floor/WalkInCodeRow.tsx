import type {ReactElement} from 'react';

// TODO(floor): not implemented.
export function WalkInCodeRow(): ReactElement | null {
  return null;
}
