import type {TournamentSummary} from '@finalka/domain/tournaments/schemas';
import {memo, type ReactElement} from 'react';
import {SectionHeader} from '../SectionHeader';
import {TournamentCard, type TournamentCardProps} from './TournamentCard';
import {formatStartDay, getStartDay} from './tournamentText';

interface ScheduleRowProps extends TournamentCardProps {
  previous: TournamentSummary | undefined;
}

/** A tournament's card, under a heading when it is the first of its day. */
export const ScheduleRow = memo(function ScheduleRow({
  previous,
  ...card
}: ScheduleRowProps): ReactElement {
  const {tournament, now} = card;
  const isFirstOfDay =
    !previous || getStartDay(previous) !== getStartDay(tournament);
  return (
    <>
      {isFirstOfDay && (
        <SectionHeader
          variant="subtle"
          title={formatStartDay(tournament, now)}
        />
      )}
      <TournamentCard {...card} />
    </>
  );
});
