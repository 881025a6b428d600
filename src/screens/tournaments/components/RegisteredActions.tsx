import {getCancellationError} from '@finalka/domain/registrations/rules';
import type {TournamentSummary} from '@finalka/domain/tournaments/schemas';
import {useNavigation} from '@react-navigation/native';
import ScanBarcode from 'iconsax-react-nativejs/dist/esm/ScanBarcode';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {usePass} from '../../../hooks/usePasses';
import {useCancelRegistration} from '../../../hooks/useRegistrations';

interface RegisteredActionsProps {
  tournament: TournamentSummary;
  now: Date;
}

export function RegisteredActions({
  tournament,
  now,
}: RegisteredActionsProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const cancellation = useCancelRegistration();
  const [isConfirming, setIsConfirming] = useState(false);
  const pass = usePass(tournament.id);
  const place = pass?.place ?? null;
  const canCancel = getCancellationError(tournament, {place}, now) === null;

  function cancelRegistration(): void {
    setIsConfirming(false);
    cancellation.mutate({params: {id: tournament.id}});
  }

  return (
    <>
      <Button
        variant={pass?.state === 'checked_in' ? 'tonal' : 'filled'}
        icon={ScanBarcode}
        label={t('tournaments.showQr')}
        onPress={() =>
          navigation.navigate('Pass', {tournamentId: tournament.id})
        }
      />
      {canCancel && (
        <Button
          variant="outline"
          label={t('tournaments.cancel.action')}
          isLoading={cancellation.isPending}
          onPress={() => setIsConfirming(true)}
        />
      )}
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('tournaments.cancel.title')}
        message={t('tournaments.cancel.message')}
        confirmLabel={t('tournaments.cancel.action')}
        cancelLabel={t('tournaments.cancel.keep')}
        isDestructive
        onConfirm={cancelRegistration}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
