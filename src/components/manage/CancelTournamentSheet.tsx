import type {TournamentSummary} from '@finalka/domain/tournaments/schemas';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useTournament, useTournamentMutation} from '../../hooks/useTournaments';
import {showToast} from '../../services/toasts';
import {ConfirmSheet} from '../ConfirmSheet';
import {SwitchRow} from '../SwitchRow';
import {formatStart} from '../tournaments/tournamentText';

interface CancelTournamentSheetProps {
  isOpen: boolean;
  tournament: TournamentSummary;
  onClose: () => void;
}

export function CancelTournamentSheet({
  isOpen,
  tournament,
  onClose,
}: CancelTournamentSheetProps): ReactElement {
  const {t} = useTranslation();
  const [includesFollowing, setIncludesFollowing] = useState(false);
  const isInSeries = Boolean(useTournament(tournament.id).data?.seriesId);
  const cancellation = useTournamentMutation('cancelTournament');

  function closeSheet(): void {
    setIncludesFollowing(false);
    onClose();
  }

  function cancelTournament(): void {
    cancellation.mutate(
      {
        params: {id: tournament.id},
        body: {scope: includesFollowing ? 'following' : 'single'},
      },
      {
        onSuccess: () =>
          showToast({
            tone: 'success',
            message: t(
              includesFollowing
                ? 'manage.cancel.doneSeries'
                : 'manage.cancel.done',
            ),
          }),
        onSettled: closeSheet,
      },
    );
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      title={t('manage.cancel.title')}
      message={t('manage.cancel.message', {
        title: tournament.title,
        start: formatStart(tournament),
      })}
      confirmLabel={t(
        includesFollowing
          ? 'manage.cancel.actionSeries'
          : 'manage.cancel.action',
      )}
      cancelLabel={t('manage.cancel.keep')}
      isDestructive
      isLoading={cancellation.isPending}
      onConfirm={cancelTournament}
      onClose={closeSheet}>
      {isInSeries && (
        <SwitchRow
          title={t('manage.cancel.following')}
          value={includesFollowing}
          onChange={setIncludesFollowing}
        />
      )}
    </ConfirmSheet>
  );
}
