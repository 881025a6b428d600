import {MINUTE_MS} from '@finalka/domain/common/duration';
import {
  hasLateRegistrationEnded,
  hasStarted,
} from '@finalka/domain/tournaments/status';
import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import Lock from 'iconsax-react-nativejs/dist/esm/Lock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ListRow} from '../../../../components/ListRow';
import {Sheet} from '../../../../components/Sheet';
import {Text} from '../../../../components/Text';
import {useServerNow} from '../../../../hooks/useServerNow';
import {useFloorContext} from '../../FloorContext';
import {describeDoor, formatZonedTime} from '../../floorText';

const EXTENSION_MINUTES = [15, 30, 60];

function LateRegistrationChoices(): ReactElement {
  const {t} = useTranslation();
  const {
    floor: {tournament},
    closeAndRun,
  } = useFloorContext();
  const now = useServerNow();
  const isClosed = hasLateRegistrationEnded(tournament, now);
  const baseMs = Math.max(now.getTime(), Date.parse(tournament.lateRegEndAt));

  return (
    <View>
      <Text variant="small" tone="secondary" className="pb-2">
        {describeDoor(tournament, now)}
      </Text>
      {EXTENSION_MINUTES.map(minutes => {
        const lateRegEndAt = new Date(
          baseMs + minutes * MINUTE_MS,
        ).toISOString();
        return (
          <ListRow
            key={minutes}
            icon={Clock}
            title={t(isClosed ? 'floor.late.reopen' : 'floor.late.extend', {
              minutes,
            })}
            subtitle={t('floor.late.until', {
              time: formatZonedTime(lateRegEndAt, tournament.timeZone),
            })}
            trailing={null}
            onPress={() =>
              closeAndRun({name: 'setLateRegistration', lateRegEndAt})
            }
          />
        );
      })}
      {!isClosed && (
        <ListRow
          icon={Lock}
          isDestructive
          title={t(
            hasStarted(tournament, now)
              ? 'floor.late.closeNow'
              : 'floor.late.closeAtStart',
          )}
          trailing={null}
          onPress={() =>
            closeAndRun({name: 'setLateRegistration', lateRegEndAt: null})
          }
        />
      )}
    </View>
  );
}

export function LateRegistrationSheet(): ReactElement {
  const {t} = useTranslation();
  const {sheet, closeSheet} = useFloorContext();
  return (
    <Sheet
      isOpen={sheet?.name === 'lateRegistration'}
      onClose={closeSheet}
      title={t('floor.late.title')}>
      <LateRegistrationChoices />
    </Sheet>
  );
}
