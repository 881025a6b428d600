import {getCheckInOpensAt} from '@finalka/domain/floor/door';
import type {Pass} from '@finalka/domain/registrations/pass';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {HeroCard} from '../../../components/HeroCard';
import {Icon} from '../../../components/Icon';
import {PersonAvatar} from '../../../components/shared/PersonAvatar';
import {Text} from '../../../components/Text';
import {QrCode} from '../../../components/tournaments/QrCode';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {
  formatClubDate,
  formatClubTime,
  formatZoneIfDifferent,
} from '../../../utils/format';
import {joinDetails} from '../../../utils/joinDetails';
import {CheckInStatus} from './CheckInStatus';

const MAX_QR_SIZE = 300;
/** The screen's gutters plus the card's border and padding. */
const HORIZONTAL_INSETS = 82;
/** Below this window height the avatar would push the code off the screen. */
const MIN_HEIGHT_FOR_AVATAR = 720;

export function PassCard({pass}: {pass: Pass}): ReactElement {
  const {t} = useTranslation();
  const {width, height} = useWindowDimensions();
  const user = useCurrentUser().data;
  const {title, clubName, startAt, lateRegEndAt, timeZone} = pass.tournament;
  const isCheckedIn = pass.state === 'checked_in';
  const zoneName = formatZoneIfDifferent(startAt, timeZone);

  return (
    <>
      <HeroCard className="items-center gap-3 p-5">
        {!isCheckedIn && height >= MIN_HEIGHT_FOR_AVATAR && (
          <PersonAvatar person={user} size={56} hasRing />
        )}
        <Text variant="title2" className="text-center">
          {user?.displayName}
        </Text>
        {isCheckedIn && <CheckInStatus tournamentId={pass.tournamentId} />}
        <QrCode
          value={pass.token}
          label={t('tournaments.pass.qrLabel')}
          size={Math.min(MAX_QR_SIZE, width - HORIZONTAL_INSETS)}
        />
        <View className="mt-1 flex-row items-center gap-3 self-stretch border-t border-primary/15 pt-3">
          <View className="flex-1">
            <Text variant="bodyStrong" numberOfLines={2}>
              {title}
            </Text>
            <Text variant="caption" tone="secondary">
              {joinDetails([clubName, formatClubDate(startAt, timeZone)])}
            </Text>
          </View>
          <View className="items-end">
            <Text variant="title1">{formatClubTime(startAt, timeZone)}</Text>
            {zoneName !== null && (
              <Text variant="caption" tone="secondary">
                {zoneName}
              </Text>
            )}
          </View>
        </View>
      </HeroCard>
      {!isCheckedIn && (
        <>
          <View className="flex-row items-center justify-center gap-2">
            <Icon icon={TickCircle} size={18} tone="secondary" />
            <Text variant="small" tone="secondary" className="shrink">
              {t('tournaments.pass.worksOffline')}
            </Text>
          </View>
          <Text variant="small" tone="secondary" className="text-center">
            {t('tournaments.pass.checkInWindow', {
              from: formatClubTime(
                getCheckInOpensAt(pass.tournament),
                timeZone,
              ),
              to: formatClubTime(lateRegEndAt, timeZone),
            })}
          </Text>
        </>
      )}
    </>
  );
}
