import type {TournamentSummary} from '@finalka/domain/tournaments/schemas';
import {isFull} from '@finalka/domain/tournaments/status';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ProgressBar} from '../ProgressBar';

interface SeatProgressProps {
  tournament: TournamentSummary;
}

export function SeatProgress({tournament}: SeatProgressProps): ReactElement {
  const {t} = useTranslation();
  return (
    <ProgressBar
      label={t('tournaments.seatsTaken')}
      value={tournament.registeredCount}
      max={tournament.capacity}
      tone={isFull(tournament) ? 'warning' : 'lime'}
    />
  );
}
