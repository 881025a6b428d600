import {DAY_MS, MINUTE_MS} from '@finalka/domain/common/duration';
import type {Pass} from '@finalka/domain/registrations/pass';
import type {TournamentSummary} from '@finalka/domain/tournaments/schemas';
import {
  hasLateRegistrationEnded,
  hasStarted,
  isOnSchedule,
} from '@finalka/domain/tournaments/status';
import {useNavigation} from '@react-navigation/native';
import type {TFunction} from 'i18next';
import ScanBarcode from 'iconsax-react-nativejs/dist/esm/ScanBarcode';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ChevronRight} from '../../../components/glyphs';
import {HeroCard} from '../../../components/HeroCard';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {formatStartTime} from '../../../components/tournaments/tournamentText';
import {usePassStore} from '../../../store/passStore';
import {formatClubDate} from '../../../utils/format';
import {joinDetails} from '../../../utils/joinDetails';

function formatTimeUntilStart(
  t: TFunction,
  {startAt, timeZone}: TournamentSummary,
  now: Date,
): string {
  const remainingMs = Date.parse(startAt) - now.getTime();
  if (remainingMs <= 0) {
    return t('tournaments.nextPass.started');
  }
  if (remainingMs >= DAY_MS) {
    return formatClubDate(startAt, timeZone);
  }
  const totalMinutes = Math.ceil(remainingMs / MINUTE_MS);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return t('tournaments.nextPass.inMinutes', {minutes});
  }
  return minutes === 0
    ? t('tournaments.nextPass.inHours', {hours})
    : t('tournaments.nextPass.inHoursMinutes', {hours, minutes});
}

function isAtTable({state, tournament}: Pass, now: Date): boolean {
  return (
    state === 'checked_in' &&
    hasStarted(tournament, now) &&
    isOnSchedule(tournament, now)
  );
}

/** Opens the next pass or, once the player is at the table, the live tournament. */
export function NextPassCard({now}: {now: Date}): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const pass = usePassStore(({passes}) =>
    passes.find(
      candidate =>
        candidate.place === null &&
        (isAtTable(candidate, now) ||
          !hasLateRegistrationEnded(candidate.tournament, now)),
    ),
  );
  if (!pass) {
    return null;
  }

  const {tournament, tournamentId} = pass;
  const opensPass = !isAtTable(pass, now);
  return (
    <HeroCard
      className="flex-row items-center gap-3"
      onPress={() =>
        navigation.navigate(opensPass ? 'Pass' : 'TournamentDetail', {
          tournamentId,
        })
      }>
      <View className="flex-1">
        <Text variant="caption" tone="secondary">
          {joinDetails([
            t('tournaments.nextPass.title'),
            formatTimeUntilStart(t, tournament, now),
          ])}
        </Text>
        <Text variant="title2" numberOfLines={2}>
          {tournament.title}
        </Text>
        <Text variant="small" tone="secondary" numberOfLines={1}>
          {joinDetails([formatStartTime(tournament), tournament.clubName])}
        </Text>
      </View>
      <View
        role="img"
        aria-label={t(
          opensPass ? 'tournaments.showQr' : 'tournaments.pass.openTournament',
        )}
        className="h-14 w-14 items-center justify-center rounded-full bg-inverse">
        <Icon
          icon={opensPass ? ScanBarcode : ChevronRight}
          size={26}
          tone="onInverse"
        />
      </View>
    </HeroCard>
  );
}
