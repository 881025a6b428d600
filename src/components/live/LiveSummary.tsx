import type {Tournament} from '@finalka/domain/tournaments/schemas';
import type {ReactElement} from 'react';

// TODO(live): not implemented.
export function LiveSummary(_props: {
  tournament: Tournament;
}): ReactElement | null {
  return null;
}
