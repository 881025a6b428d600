import type {ReactElement} from 'react';

// TODO(chat): not implemented.
export function UnreadBadge(_props: {clubId: string}): ReactElement | null {
  return null;
}
