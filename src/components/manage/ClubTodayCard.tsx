import {toClubTime} from '@finalka/domain/common/clubTime';
import {HOUR_MS} from '@finalka/domain/common/duration';
import type {TournamentSummary} from '@finalka/domain/tournaments/schemas';
import {useNavigation} from '@react-navigation/native';
import Building from 'iconsax-react-nativejs/dist/esm/Building';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSchedule} from '../../hooks/useTournaments';
import {joinDetails} from '../../utils/joinDetails';
import {HeroCard} from '../HeroCard';
import {ListRow} from '../ListRow';
import {Text} from '../Text';
import {
  formatSeatCount,
  formatStartTime,
  getStartDay,
} from '../tournaments/tournamentText';
import {StaffButtons} from './StaffButtons';

const MAX_TOURNAMENT_COUNT = 3;
/** Also covers a start shortly after midnight. */
const LOOKAHEAD_MS = 6 * HOUR_MS;

function isDue(tournament: TournamentSummary, now: Date): boolean {
  const today = toClubTime(now, tournament.timeZone).day;
  return (
    getStartDay(tournament) <= today ||
    Date.parse(tournament.startAt) - now.getTime() < LOOKAHEAD_MS
  );
}

interface ClubTodayCardProps {
  clubId: string;
  now: Date;
}

/** An admin's links from the first screen to the club's list and to today's unfinished tournaments. */
export function ClubTodayCard({clubId, now}: ClubTodayCardProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const schedule = useSchedule({clubId}).data?.pages[0]?.items ?? [];
  // The schedule is ordered by start, so the due tournaments come first.
  const tournaments = schedule
    .slice(0, MAX_TOURNAMENT_COUNT)
    .filter(tournament => isDue(tournament, now));

  return (
    <HeroCard className="py-1">
      <ListRow
        icon={Building}
        title={t('manage.title')}
        subtitle={t('manage.titleHint')}
        onPress={() => navigation.navigate('ClubTournaments')}
      />
      {tournaments.map(tournament => (
        <View key={tournament.id} className="gap-1 border-t border-line py-2.5">
          <View className="flex-row items-center gap-2">
            <Text variant="bodyStrong" numberOfLines={1} className="flex-1">
              {joinDetails([formatStartTime(tournament), tournament.title])}
            </Text>
            <Text variant="small" tone="secondary">
              {formatSeatCount(tournament)}
            </Text>
          </View>
          <View className="flex-row items-center gap-2">
            <StaffButtons tournament={tournament} />
          </View>
        </View>
      ))}
    </HeroCard>
  );
}
