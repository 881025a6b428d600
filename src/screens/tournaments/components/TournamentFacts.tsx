import {toClubTime} from '@finalka/domain/common/clubTime';
import {HOUR_MS} from '@finalka/domain/common/duration';
import {
  MAX_POINTS,
  MIN_RATED_PLAYER_COUNT,
} from '@finalka/domain/rating/points';
import type {TournamentSummary} from '@finalka/domain/tournaments/schemas';
import {getIntervalMs} from '@finalka/domain/tournaments/times';
import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import Cup from 'iconsax-react-nativejs/dist/esm/Cup';
import Ticket from 'iconsax-react-nativejs/dist/esm/Ticket';
import Timer1 from 'iconsax-react-nativejs/dist/esm/Timer1';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {SectionHeader} from '../../../components/SectionHeader';
import {StatGrid, StatTile} from '../../../components/StatTile';
import {Text} from '../../../components/Text';
import {SeatProgress} from '../../../components/tournaments/SeatProgress';
import {
  formatBuyIn,
  formatSeatCount,
} from '../../../components/tournaments/tournamentText';
import {formatClubTime, formatDay} from '../../../utils/format';

/** A time this soon after the start needs no date, even past midnight. */
const SAME_NIGHT_INTERVAL_MS = 12 * HOUR_MS;

interface TournamentFactsProps {
  tournament: TournamentSummary;
  waitlistCount?: number;
}

export function TournamentFacts({
  tournament,
  waitlistCount = 0,
}: TournamentFactsProps): ReactElement {
  const {t} = useTranslation();
  const {
    startAt,
    lateRegEndAt,
    timeZone,
    buyIn,
    capacity,
    registeredCount,
    status,
  } = tournament;
  const lateRegEnd = toClubTime(lateRegEndAt, timeZone);
  const maxPlayerCount = status === 'finished' ? registeredCount : capacity;
  const isRated = maxPlayerCount >= MIN_RATED_PLAYER_COUNT;

  return (
    <>
      <StatGrid>
        <StatTile
          icon={Clock}
          value={formatClubTime(startAt, timeZone)}
          label={t('tournaments.detail.start')}
        />
        <StatTile
          icon={Timer1}
          value={t('tournaments.detail.untilTime', {time: lateRegEnd.time})}
          label={
            getIntervalMs(startAt, lateRegEndAt) < SAME_NIGHT_INTERVAL_MS
              ? t('tournaments.detail.lateRegistration')
              : t('tournaments.detail.lateRegistrationOn', {
                  day: formatDay(lateRegEnd.day, 'short'),
                })
          }
        />
        <StatTile
          icon={Ticket}
          value={formatBuyIn(buyIn)}
          label={t(
            buyIn > 0 ? 'tournaments.detail.paidAtClub' : 'tournaments.buyIn',
          )}
        />
        <StatTile
          icon={Cup}
          value={
            isRated
              ? t('tournaments.detail.upToPoints', {points: MAX_POINTS})
              : t('tournaments.detail.noPoints')
          }
          label={
            isRated
              ? t('tournaments.detail.points')
              : t('tournaments.detail.tooFewPlayers', {
                  min: MIN_RATED_PLAYER_COUNT,
                })
          }
        />
      </StatGrid>
      <Card className="gap-3">
        <SectionHeader
          title={t('tournaments.detail.players')}
          detail={formatSeatCount(tournament)}
        />
        <SeatProgress tournament={tournament} />
        {waitlistCount > 0 && (
          <Text variant="caption" tone="secondary">
            {t('tournaments.waitlist.size', {count: waitlistCount})}
          </Text>
        )}
      </Card>
    </>
  );
}
