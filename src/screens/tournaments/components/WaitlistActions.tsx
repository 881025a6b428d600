import People from 'iconsax-react-nativejs/dist/esm/People';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {Notice} from '../../../components/Notice';
import {useLeaveWaitlist} from '../../../hooks/useWaitlists';

interface WaitlistActionsProps {
  tournamentId: string;
  position: number;
}

export function WaitlistActions({
  tournamentId,
  position,
}: WaitlistActionsProps): ReactElement {
  const {t} = useTranslation();
  const waitlistLeave = useLeaveWaitlist();
  const [isConfirming, setIsConfirming] = useState(false);

  function leaveWaitlist(): void {
    setIsConfirming(false);
    waitlistLeave.mutate({params: {id: tournamentId}});
  }

  return (
    <>
      <Notice
        icon={People}
        title={t('tournaments.waitlist.position', {position})}
        message={t('tournaments.waitlist.hint')}
      />
      <Button
        variant="outline"
        label={t('tournaments.waitlist.leave')}
        isLoading={waitlistLeave.isPending}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('tournaments.waitlist.leaveTitle')}
        message={t('tournaments.waitlist.leaveMessage')}
        confirmLabel={t('tournaments.waitlist.leave')}
        cancelLabel={t('tournaments.waitlist.stay')}
        isDestructive
        onConfirm={leaveWaitlist}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
