import {isOnSchedule} from '@finalka/domain/tournaments/status';
import {useNavigation} from '@react-navigation/native';
import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import ScanBarcode from 'iconsax-react-nativejs/dist/esm/ScanBarcode';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useServerNow} from '../../hooks/useServerNow';
import {useWaitlistedTournaments} from '../../hooks/useWaitlists';
import {usePassStore} from '../../store/passStore';
import {joinDetails} from '../../utils/joinDetails';
import {IconButton} from '../IconButton';
import {ListGroup} from '../ListGroup';
import {ListRow} from '../ListRow';
import {SectionHeader} from '../SectionHeader';
import {formatStart} from './tournamentText';

const COLLAPSED_ROW_COUNT = 3;

export function UpcomingRegistrations(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const now = useServerNow();
  const [isExpanded, setIsExpanded] = useState(false);
  const passes = usePassStore(state => state.passes);
  const hasPass = (tournamentId: string): boolean =>
    passes.some(pass => pass.tournamentId === tournamentId);
  const tournaments = useWaitlistedTournaments()
    .filter(({id}) => !hasPass(id))
    .concat(passes.map(pass => pass.tournament))
    .filter(tournament => isOnSchedule(tournament, now))
    .sort(
      (first, second) => Date.parse(first.startAt) - Date.parse(second.startAt),
    );
  const visibleTournaments = isExpanded
    ? tournaments
    : tournaments.slice(0, COLLAPSED_ROW_COUNT);

  return (
    <View className="gap-3">
      <SectionHeader
        title={t('tournaments.upcoming.title')}
        action={
          visibleTournaments.length < tournaments.length
            ? {label: t('common.showAll'), onPress: () => setIsExpanded(true)}
            : undefined
        }
      />
      <ListGroup>
        {tournaments.length === 0 && (
          <ListRow
            icon={Calendar}
            title={t('tournaments.upcoming.empty')}
            subtitle={t('tournaments.upcoming.emptyHint')}
            onPress={() => navigation.navigate('Tabs', {screen: 'Tournaments'})}
          />
        )}
        {visibleTournaments.map(tournament => (
          <ListRow
            key={tournament.id}
            title={tournament.title}
            subtitle={joinDetails([
              formatStart(tournament),
              tournament.clubName,
              hasPass(tournament.id)
                ? null
                : t('tournaments.playerStatus.waitlisted'),
            ])}
            onPress={() =>
              navigation.navigate('TournamentDetail', {
                tournamentId: tournament.id,
              })
            }
            action={
              hasPass(tournament.id) && (
                <IconButton
                  icon={ScanBarcode}
                  label={t('tournaments.showQr')}
                  onPress={() =>
                    navigation.navigate('Pass', {tournamentId: tournament.id})
                  }
                />
              )
            }
          />
        ))}
      </ListGroup>
    </View>
  );
}
