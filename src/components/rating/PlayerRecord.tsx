import type {HistoryFilter, PlayerCard} from '@finalka/domain/players/schemas';
import {useFocusEffect, useNavigation} from '@react-navigation/native';
import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import ChartSquare from 'iconsax-react-nativejs/dist/esm/ChartSquare';
import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import Cup from 'iconsax-react-nativejs/dist/esm/Cup';
import People from 'iconsax-react-nativejs/dist/esm/People';
import {useCallback, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {usePlayerCard} from '../../hooks/usePlayers';
import {useUserId} from '../../store/sessionStore';
import {formatDecimal, formatInteger} from '../../utils/format';
import {joinDetails} from '../../utils/joinDetails';
import {Card} from '../Card';
import {ListGroup} from '../ListGroup';
import {ListRow} from '../ListRow';
import {QueryView} from '../QueryView';
import {SectionHeader} from '../SectionHeader';
import {StatGrid, StatTile} from '../StatTile';
import {Text} from '../Text';
import {AchievementStrip} from './AchievementStrip';
import {HistoryRow} from './HistoryRow';
import {StandingFigures} from './StandingFigures';

interface SectionProps {
  player: PlayerCard;
  isOwn: boolean;
}

function StatisticsTiles({player, isOwn}: SectionProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {played, wins, finalTables, averagePlace} = player.statistics;
  const linkHistory = (filter: HistoryFilter): (() => void) | undefined =>
    isOwn ? () => navigation.navigate('History', {filter}) : undefined;
  return (
    <StatGrid>
      <StatTile
        icon={Calendar}
        value={formatInteger(played)}
        label={t('players.played', {count: played})}
        onPress={linkHistory('all')}
      />
      <StatTile
        icon={Cup}
        value={formatInteger(wins)}
        label={t('players.wins', {count: wins})}
        onPress={linkHistory('wins')}
      />
      <StatTile
        icon={People}
        value={formatInteger(finalTables)}
        label={t('players.finalTables', {count: finalTables})}
        onPress={linkHistory('finalTables')}
      />
      <StatTile
        icon={ChartSquare}
        value={averagePlace === null ? '—' : formatDecimal(averagePlace)}
        label={t('players.averagePlace')}
      />
    </StatGrid>
  );
}

function SeasonSection({
  player: {season, standing},
}: Pick<SectionProps, 'player'>): ReactElement | null {
  const {t} = useTranslation();
  if (!season) {
    return null;
  }
  const details = standing
    ? [
        t('rating.winCount', {count: standing.wins}),
        t('rating.finalTableCount', {count: standing.finalTables}),
        standing.cityRank &&
          t('rating.rankInHomeCity', {rank: formatInteger(standing.cityRank)}),
      ]
    : [t('players.noSeasonGames')];
  return (
    <>
      <SectionHeader title={t('rating.seasonNamed', {name: season.name})} />
      <Card className="gap-2">
        <StandingFigures standing={standing} />
        <Text variant="caption" tone="secondary">
          {joinDetails(details)}
        </Text>
      </Card>
    </>
  );
}

function WinsSection({
  player: {recentWins, statistics},
  isOwn,
}: SectionProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const showAllAction = {
    label: t('players.history.all'),
    onPress: () => navigation.navigate('History', {filter: 'wins'}),
  };
  return (
    <>
      <SectionHeader
        title={t('players.tournamentsWon')}
        action={
          isOwn && statistics.wins > recentWins.length
            ? showAllAction
            : undefined
        }
      />
      <ListGroup>
        {recentWins.map(entry => (
          <HistoryRow key={entry.tournamentId} entry={entry} />
        ))}
        {recentWins.length === 0 && (
          <ListRow
            icon={Cup}
            title={t('players.noWins')}
            subtitle={t('players.noWinsHint')}
          />
        )}
        {isOwn && (
          <ListRow
            icon={Clock}
            title={t('players.history.title')}
            subtitle={t('players.history.hint')}
            onPress={() => navigation.navigate('History')}
          />
        )}
      </ListGroup>
    </>
  );
}

/** Statistics, badges, the season and recent wins. The user's own record links to its details. */
export function PlayerRecordSections({
  player,
}: Pick<SectionProps, 'player'>): ReactElement {
  const isOwn = useUserId() === player.userId;
  return (
    <View className="gap-3">
      <StatisticsTiles player={player} isOwn={isOwn} />
      <AchievementStrip earnedCodes={player.achievementCodes} isOwn={isOwn} />
      <SeasonSection player={player} />
      <WinsSection player={player} isOwn={isOwn} />
    </View>
  );
}

export function PlayerRecord({userId}: {userId: string}): ReactElement {
  const playerQuery = usePlayerCard(userId);
  const {refetch} = playerQuery;
  // Profile stays mounted while other players' results move the rank.
  useFocusEffect(
    useCallback(() => {
      refetch({cancelRefetch: false});
    }, [refetch]),
  );
  return (
    <QueryView isSection query={playerQuery}>
      {player => <PlayerRecordSections player={player} />}
    </QueryView>
  );
}
