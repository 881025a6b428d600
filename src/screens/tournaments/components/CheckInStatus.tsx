import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Tag} from '../../../components/Tag';
import {Text} from '../../../components/Text';
import {useLiveState} from '../../../hooks/useClock';

/** Confirms the scan on the pass, with the drawn seat if the club uses seating. */
export function CheckInStatus({
  tournamentId,
}: {
  tournamentId: string;
}): ReactElement {
  const {t} = useTranslation();
  const {tableNumber, seatNumber} =
    useLiveState(tournamentId).data?.ownEntry ?? {};
  return (
    <View role="status" aria-live="polite" className="items-center gap-1">
      <Tag
        tone="success"
        icon={TickCircle}
        label={t('tournaments.playerStatus.checkedIn')}
      />
      {tableNumber ? (
        <Text variant="title1" className="text-center">
          {t('live.summary.seat', {tableNumber, seatNumber})}
        </Text>
      ) : null}
    </View>
  );
}
