import type {ReactElement} from 'react';

// TODO(alerts): not implemented.
export function OfflineBanner(): ReactElement | null {
  return null;
}
