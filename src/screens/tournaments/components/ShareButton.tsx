import {buildTournamentUrl} from '@finalka/domain/tournaments/links';
import type {TournamentSummary} from '@finalka/domain/tournaments/schemas';
import ExportCurve from 'iconsax-react-nativejs/dist/esm/ExportCurve';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../../components/IconButton';
import {formatStart} from '../../../components/tournaments/tournamentText';
import {useDevice} from '../../../device/DeviceContext';
import {useClientConfig} from '../../../hooks/useSystem';
import {useServerClient} from '../../../services/ServerClient';
import {showToast} from '../../../services/toasts';
import {joinDetails} from '../../../utils/joinDetails';

export function ShareButton({
  tournament,
}: {
  tournament: TournamentSummary;
}): ReactElement {
  const {t} = useTranslation();
  const {sharing} = useDevice();
  const {serverUrl} = useServerClient();
  const publicUrl = useClientConfig().data?.publicUrl ?? serverUrl;

  async function shareTournament(): Promise<void> {
    try {
      const outcome = await sharing.shareLink({
        title: joinDetails([
          tournament.title,
          formatStart(tournament),
          tournament.clubName,
        ]),
        url: buildTournamentUrl(publicUrl, tournament.id),
      });
      if (outcome === 'copied') {
        showToast({
          tone: 'success',
          message: t('tournaments.detail.linkCopied'),
        });
      }
    } catch {
      showToast({tone: 'error', message: t('tournaments.detail.shareFailed')});
    }
  }

  return (
    <IconButton
      variant="outline"
      icon={ExportCurve}
      iconVariant="Linear"
      label={t('tournaments.detail.share')}
      onPress={shareTournament}
    />
  );
}
