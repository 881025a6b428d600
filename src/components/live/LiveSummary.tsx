import {calculateAverageStack} from '@finalka/domain/live/averageStack';
import type {
  LiveState,
  OwnEntry,
  TournamentClock,
} from '@finalka/domain/live/schemas';
import {MIN_RATED_PLAYER_COUNT} from '@finalka/domain/rating/points';
import type {Tournament} from '@finalka/domain/tournaments/schemas';
import {
  hasLateRegistrationEnded,
  hasStarted,
} from '@finalka/domain/tournaments/status';
import Coffee from 'iconsax-react-nativejs/dist/esm/Coffee';
import Cup from 'iconsax-react-nativejs/dist/esm/Cup';
import Flag from 'iconsax-react-nativejs/dist/esm/Flag';
import Layer from 'iconsax-react-nativejs/dist/esm/Layer';
import Location from 'iconsax-react-nativejs/dist/esm/Location';
import People from 'iconsax-react-nativejs/dist/esm/People';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useClockReading, useLiveState} from '../../hooks/useClock';
import {useServerNow} from '../../hooks/useServerNow';
import {formatInteger, formatPlace} from '../../utils/format';
import {QueryView} from '../QueryView';
import {SectionHeader} from '../SectionHeader';
import {Skeleton} from '../Skeleton';
import {StatGrid, StatTile} from '../StatTile';
import {Text} from '../Text';
import {ClockFace} from './ClockFace';
import {formatDuration} from './formatClock';
import {StructureRow} from './StructureRow';

function NextBreakTile({clock}: {clock: TournamentClock}): ReactElement | null {
  const {t} = useTranslation();
  const {nextBreakInMs} = useClockReading(clock);
  if (nextBreakInMs === null) {
    return null;
  }
  return (
    <StatTile
      icon={Coffee}
      value={formatDuration(nextBreakInMs)}
      label={t('live.nextBreak')}
    />
  );
}

function PositionTile({entry}: {entry: OwnEntry}): ReactElement | null {
  const {t} = useTranslation();
  const {tableNumber, seatNumber, place} = entry;
  if (place === null && tableNumber === null) {
    return null;
  }
  return (
    <StatGrid>
      {place === null ? (
        <StatTile
          icon={Location}
          value={t('live.summary.seat', {tableNumber, seatNumber})}
          label={t('live.summary.ownSeat')}
        />
      ) : (
        <StatTile
          icon={Flag}
          value={formatPlace(place)}
          label={t('live.summary.ownResult')}
        />
      )}
    </StatGrid>
  );
}

function PointsNote({
  tournament,
  playerCount,
}: {
  tournament: Tournament;
  playerCount: number;
}): ReactElement | null {
  const {t} = useTranslation();
  const isFieldFinal = hasLateRegistrationEnded(tournament, useServerNow());
  const isRated = playerCount >= MIN_RATED_PLAYER_COUNT;
  if (isRated && isFieldFinal) {
    return null;
  }
  return (
    <Text variant="caption" tone="secondary">
      {isRated
        ? t('live.summary.provisional')
        : t('live.summary.unrated', {min: MIN_RATED_PLAYER_COUNT})}
    </Text>
  );
}

function LiveSection({
  tournament,
  state,
}: {
  tournament: Tournament;
  state: LiveState;
}): ReactElement {
  const {t} = useTranslation();
  const {clock, ownEntry, playerCount, remainingPlayerCount} = state;
  const averageStack = calculateAverageStack(state);
  return (
    <View className="gap-3">
      <SectionHeader title={t('live.summary.title')} />
      {clock && <ClockFace clock={clock} />}
      {ownEntry && <PositionTile entry={ownEntry} />}
      <StatGrid>
        {ownEntry && (
          <StatTile
            icon={Cup}
            value={t('live.points', {count: ownEntry.securedPoints})}
            label={t('live.summary.secured')}
          />
        )}
        <StatTile
          icon={People}
          value={t('common.countOfTotal', {
            value: remainingPlayerCount,
            total: playerCount,
          })}
          label={t('live.playersLeft')}
        />
        {averageStack !== null && (
          <StatTile
            icon={Layer}
            value={formatInteger(averageStack)}
            label={t('live.averageStack')}
          />
        )}
        {clock && <NextBreakTile clock={clock} />}
      </StatGrid>
      {ownEntry && (
        <PointsNote tournament={tournament} playerCount={playerCount} />
      )}
    </View>
  );
}

/** Before the start, "3 of 3 players left" would read to a visitor as a full tournament. */
function isLiveSectionVisible(
  tournament: Tournament,
  {clock, ownEntry, playerCount}: LiveState,
  now: Date,
): boolean {
  return (
    ownEntry !== null ||
    Boolean(clock?.anchor.runningSince) ||
    (playerCount > 0 && hasStarted(tournament, now))
  );
}

/** Before play it shows the structure alone, or nothing for a tournament without the clock. */
export function LiveSummary({
  tournament,
  now,
}: {
  tournament: Tournament;
  now: Date;
}): ReactElement | null {
  const query = useLiveState(tournament.id);
  const isInProgress =
    tournament.status === 'running' || tournament.status === 'final_table';
  if (!isInProgress && !query.data) {
    return null;
  }
  return (
    <QueryView
      isSection
      query={query}
      skeleton={<Skeleton className="h-28 rounded-3xl" />}>
      {state => (
        <>
          {isLiveSectionVisible(tournament, state, now) && (
            <LiveSection tournament={tournament} state={state} />
          )}
          {state.clock && <StructureRow clock={state.clock} />}
        </>
      )}
    </QueryView>
  );
}
