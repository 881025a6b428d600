import type {TournamentPhase} from '@finalka/domain/tournaments/status';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Tint} from '../../constants/themeTones';
import {Tag} from '../Tag';

const TINT_BY_PHASE: Record<TournamentPhase, Tint> = {
  registration_open: 'neutral',
  full: 'warning',
  registration_closed: 'neutral',
  check_in_open: 'violet',
  running: 'violet',
  final_table: 'violet',
  unfinished: 'warning',
  finished: 'neutral',
  cancelled: 'error',
};

interface TournamentTagsProps {
  phase: TournamentPhase;
  isRegistered: boolean;
  isWaitlisted: boolean;
}

/** The player's own status replaces the phases that only say whether a seat is free. */
export function TournamentTags({
  phase,
  isRegistered,
  isWaitlisted,
}: TournamentTagsProps): ReactElement {
  const {t} = useTranslation();
  const hidesPhase =
    (isRegistered || isWaitlisted) &&
    (phase === 'registration_open' || phase === 'full');
  return (
    <>
      {isRegistered && <Tag tone="lime" label={t('tournaments.registered')} />}
      {isWaitlisted && !isRegistered && (
        <Tag tone="warning" label={t('tournaments.waitlist.tag')} />
      )}
      {!hidesPhase && (
        <Tag
          tone={TINT_BY_PHASE[phase]}
          label={t(`tournaments.phase.${phase}`)}
        />
      )}
    </>
  );
}
