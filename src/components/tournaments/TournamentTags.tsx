import type {Pass} from '@finalka/domain/registrations/pass';
import {isEliminated} from '@finalka/domain/registrations/rules';
import type {TournamentSummary} from '@finalka/domain/tournaments/schemas';
import {
  getTournamentPhase,
  hasStarted,
  type TournamentPhase,
} from '@finalka/domain/tournaments/status';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Tint} from '../../constants/themeTones';
import {usePass} from '../../hooks/usePasses';
import {useIsWaitlisted} from '../../hooks/useWaitlists';
import {Tag} from '../Tag';

type PlayerStatus =
  'waitlisted' | 'registered' | 'checkedIn' | 'playing' | 'eliminated';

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

/** `hiddenPhases` would add nothing to the player's own status. */
const STATUS_TAGS: Record<
  PlayerStatus,
  {tint: Tint; hiddenPhases: TournamentPhase[]}
> = {
  waitlisted: {tint: 'warning', hiddenPhases: ['registration_open', 'full']},
  registered: {tint: 'lime', hiddenPhases: ['registration_open', 'full']},
  checkedIn: {tint: 'lime', hiddenPhases: ['check_in_open']},
  playing: {tint: 'lime', hiddenPhases: ['running']},
  eliminated: {tint: 'neutral', hiddenPhases: []},
};

/** A registration made on another device has no `pass` until the next sync. */
function getRegistrationStatus(
  pass: Pass | undefined,
  now: Date,
): PlayerStatus {
  if (pass?.state !== 'checked_in') {
    return 'registered';
  }
  if (isEliminated(pass)) {
    return 'eliminated';
  }
  return hasStarted(pass.tournament, now) ? 'playing' : 'checkedIn';
}

interface TournamentTagsProps {
  tournament: TournamentSummary;
  now: Date;
  isRegistered: boolean;
}

export function TournamentTags({
  tournament,
  now,
  isRegistered,
}: TournamentTagsProps): ReactElement {
  const {t} = useTranslation();
  const pass = usePass(tournament.id);
  const isWaitlisted = useIsWaitlisted(tournament.id);
  const phase = getTournamentPhase(tournament, now);
  const phaseTag = (
    <Tag tone={TINT_BY_PHASE[phase]} label={t(`tournaments.phase.${phase}`)} />
  );
  if (!isRegistered && !isWaitlisted) {
    return phaseTag;
  }

  const status = isRegistered ? getRegistrationStatus(pass, now) : 'waitlisted';
  const {tint, hiddenPhases} = STATUS_TAGS[status];
  return (
    <>
      <Tag tone={tint} label={t(`tournaments.playerStatus.${status}`)} />
      {!hiddenPhases.includes(phase) && phaseTag}
    </>
  );
}
