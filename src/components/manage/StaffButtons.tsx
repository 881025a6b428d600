import type {TournamentSummary} from '@finalka/domain/tournaments/schemas';
import {isTerminalStatus} from '@finalka/domain/tournaments/status';
import {useNavigation} from '@react-navigation/native';
import Copy from 'iconsax-react-nativejs/dist/esm/Copy';
import More from 'iconsax-react-nativejs/dist/esm/More';
import PlayCircle from 'iconsax-react-nativejs/dist/esm/PlayCircle';
import Ranking from 'iconsax-react-nativejs/dist/esm/Ranking';
import Scan from 'iconsax-react-nativejs/dist/esm/Scan';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useIsNarrowWindow} from '../../hooks/useIsNarrowWindow';
import {Button} from '../Button';
import {IconButton} from '../IconButton';

interface StaffButtonsProps {
  tournament: TournamentSummary;
  onOpenMenu?: () => void;
}

/** The club staff's actions on a tournament, for a parent that lays them out in a row. */
export function StaffButtons({
  tournament: {id: tournamentId, status},
  onOpenMenu,
}: StaffButtonsProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowWindow();
  const icon = status === 'finished' ? Ranking : PlayCircle;

  if (status === 'cancelled') {
    return (
      <Button
        variant="tonal"
        size="medium"
        icon={Copy}
        label={t('manage.duplicate')}
        className="flex-1"
        onPress={() =>
          navigation.navigate('TournamentForm', {copyOfId: tournamentId})
        }
      />
    );
  }
  return (
    <>
      <Button
        variant="tonal"
        size="medium"
        icon={isNarrow ? undefined : icon}
        label={t(
          status === 'finished' ? 'results.title' : 'manage.liveControl',
        )}
        className="flex-1"
        onPress={() => navigation.navigate('LiveControl', {tournamentId})}
      />
      {!isTerminalStatus(status) && (
        <IconButton
          icon={Scan}
          label={t('manage.scanPasses')}
          onPress={() => navigation.navigate('Scanner', {tournamentId})}
        />
      )}
      {onOpenMenu && (
        <IconButton
          icon={More}
          iconVariant="Linear"
          label={t('manage.moreActions')}
          onPress={onOpenMenu}
        />
      )}
    </>
  );
}
