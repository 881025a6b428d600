import type {ReactElement} from 'react';

// TODO(chat): not implemented.
export function ContentActionsSheet(_props: {
  content: {
    kind: 'message' | 'review';
    id: string;
    authorId: string;
    authorName: string;
  } | null;
  onClose: () => void;
}): ReactElement | null {
  return null;
}
