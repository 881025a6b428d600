import type {Tournament} from '@finalka/domain/tournaments/schemas';
import type {ReactElement} from 'react';

// TODO(rating): not implemented.
export function TournamentResults(_props: {
  tournament: Tournament;
}): ReactElement | null {
  return null;
}
