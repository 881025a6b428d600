import type {ReactElement} from 'react';

// TODO(tournaments): not implemented.
export function ClubSchedule(_props: {clubId: string}): ReactElement | null {
  return null;
}
