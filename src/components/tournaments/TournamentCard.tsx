import type {TournamentSummary} from '@finalka/domain/tournaments/schemas';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {useIsNarrowWindow} from '../../hooks/useIsNarrowWindow';
import {usePass} from '../../hooks/usePasses';
import {formatClubTime, formatZoneIfDifferent} from '../../utils/format';
import {joinDetails} from '../../utils/joinDetails';
import {Card} from '../Card';
import {Text} from '../Text';
import {SeatProgress} from './SeatProgress';
import {TournamentTags} from './TournamentTags';
import {formatBuyIn, formatSeatCount} from './tournamentText';

export interface TournamentCardProps {
  tournament: TournamentSummary;
  now: Date;
  /** False in a list of one club's tournaments. */
  hasClubName?: boolean;
  /** Buttons under the pressable area. */
  actions?: ReactNode;
}

function BuyIn({
  amount,
  className,
}: {
  amount: number;
  className: string;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <View className={className}>
      <Text variant="smallStrong" className="leading-6">
        {formatBuyIn(amount)}
      </Text>
      {amount > 0 && (
        <Text variant="caption" tone="secondary">
          {t('tournaments.atClub')}
        </Text>
      )}
    </View>
  );
}

export function TournamentCard({
  tournament,
  now,
  hasClubName = true,
  actions,
}: TournamentCardProps): ReactElement {
  const navigation = useNavigation();
  const {id, title, startAt, timeZone, buyIn, clubName, city} = tournament;
  const isRegistered = usePass(id) !== undefined;
  const isNarrow = useIsNarrowWindow();
  const zoneName = formatZoneIfDifferent(startAt, timeZone);

  return (
    <Card className="p-0">
      <Pressable
        role="button"
        className="gap-3 rounded-3xl p-4 active:opacity-70"
        onPress={() =>
          navigation.navigate('TournamentDetail', {tournamentId: id})
        }>
        <View className="flex-row gap-2.5">
          <View className="min-w-[52px]">
            <Text variant="title3">{formatClubTime(startAt, timeZone)}</Text>
            {zoneName !== null && (
              <Text variant="caption" tone="secondary">
                {zoneName}
              </Text>
            )}
          </View>
          <View className="flex-1">
            <Text variant="bodyStrong" numberOfLines={2}>
              {title}
            </Text>
            {hasClubName && (
              <Text variant="caption" tone="secondary">
                {joinDetails([clubName, city])}
              </Text>
            )}
            {isNarrow && (
              <BuyIn
                amount={buyIn}
                className="flex-row flex-wrap items-baseline gap-x-1.5"
              />
            )}
          </View>
          {!isNarrow && <BuyIn amount={buyIn} className="items-end" />}
        </View>
        <View className="flex-row flex-wrap items-center gap-2">
          <TournamentTags
            tournament={tournament}
            now={now}
            isRegistered={isRegistered}
          />
          <View className="grow basis-28 flex-row items-center gap-3 pl-1">
            {/* The bar would add its bare percentage to the card's accessible name. */}
            <View aria-hidden className="flex-1">
              <SeatProgress tournament={tournament} />
            </View>
            <Text variant="caption" tone="secondary">
              {formatSeatCount(tournament)}
            </Text>
          </View>
        </View>
      </Pressable>
      {actions ? (
        <View className="-mt-1 flex-row items-center gap-2 px-4 pb-3">
          {actions}
        </View>
      ) : null}
    </Card>
  );
}
