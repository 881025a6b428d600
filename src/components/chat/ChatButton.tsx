import type {ReactElement} from 'react';

// TODO(chat): not implemented.
export function ChatButton(_props: {clubId: string}): ReactElement | null {
  return null;
}
