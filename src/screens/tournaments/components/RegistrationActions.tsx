import {
  isRegistrationOpen,
  isWaitlistOpen,
} from '@finalka/domain/registrations/rules';
import type {TournamentSummary} from '@finalka/domain/tournaments/schemas';
import {isFull} from '@finalka/domain/tournaments/status';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {useRegister} from '../../../hooks/useRegistrations';
import {useJoinWaitlist} from '../../../hooks/useWaitlists';
import {RegisteredActions} from './RegisteredActions';
import {WaitlistActions} from './WaitlistActions';

interface RegistrationActionsProps {
  tournament: TournamentSummary;
  now: Date;
  isRegistered: boolean;
  waitlistPosition: number | null;
}

export function RegistrationActions({
  tournament,
  now,
  isRegistered,
  waitlistPosition,
}: RegistrationActionsProps): ReactElement {
  const {t} = useTranslation();
  const registration = useRegister(tournament);
  const waitlistJoin = useJoinWaitlist();
  const params = {id: tournament.id};
  const hasWaitlist = isWaitlistOpen(tournament, now) && isFull(tournament);

  if (isRegistered) {
    return <RegisteredActions tournament={tournament} now={now} />;
  }
  if (!isRegistrationOpen(tournament, now)) {
    return (
      <Button
        variant="tonal"
        label={t('tournaments.phase.registration_closed')}
        disabled
      />
    );
  }
  if (hasWaitlist && waitlistPosition !== null) {
    return (
      <WaitlistActions
        tournamentId={tournament.id}
        position={waitlistPosition}
      />
    );
  }
  return (
    <>
      {hasWaitlist && (
        <Button
          label={t('tournaments.waitlist.join')}
          isLoading={waitlistJoin.isPending}
          onPress={() => waitlistJoin.mutate({params})}
        />
      )}
      {/* Enabled when full: only the server knows whether a seat has just been freed. */}
      <Button
        variant={hasWaitlist ? 'outline' : 'filled'}
        label={t('tournaments.register')}
        isLoading={registration.isPending}
        onPress={() => registration.mutate({params})}
      />
    </>
  );
}
