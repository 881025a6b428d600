import {MINUTE_MS} from '@finalka/domain/common/duration';
import {resolveLateRegistrationEnd} from '@finalka/domain/floor/door';
import {hasStarted} from '@finalka/domain/tournaments/status';
import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../../components/Button';
import {ListRow} from '../../../../components/ListRow';
import {useFloorContext} from '../../FloorContext';
import {describeCheckInWindow} from '../../floorText';

const EXTENSION_MINUTES = [15, 30];

export function LateRegistrationRow(): ReactElement {
  const {t} = useTranslation();
  const {
    floor: {tournament},
    now,
    closeAndRun,
  } = useFloorContext();
  const currentEndMs = Date.parse(tournament.lateRegEndAt);
  const earliestEndMs = resolveLateRegistrationEnd(
    tournament,
    null,
    now,
  ).getTime();

  // Closed late registration reopens for the full `minutes`, counted from now.
  function extendRegistration(minutes: number): void {
    const endMs = Math.max(now.getTime(), currentEndMs) + minutes * MINUTE_MS;
    closeAndRun({
      name: 'setLateRegistration',
      lateRegEndAt: new Date(endMs).toISOString(),
    });
  }

  return (
    <View>
      <ListRow
        icon={Clock}
        title={t('floor.late.title')}
        subtitle={describeCheckInWindow(tournament, now)}
      />
      <View className="-mt-2 flex-row flex-wrap gap-x-1.5">
        {EXTENSION_MINUTES.map(minutes => (
          <Button
            key={minutes}
            label={t('floor.late.extend', {minutes})}
            variant="subtle"
            size="small"
            className="grow"
            onPress={() => extendRegistration(minutes)}
          />
        ))}
        <Button
          label={t(
            hasStarted(tournament, now)
              ? 'floor.late.closeNow'
              : 'floor.late.closeAtStart',
          )}
          variant="subtle"
          size="small"
          className="grow"
          disabled={currentEndMs <= earliestEndMs}
          onPress={() =>
            closeAndRun({name: 'setLateRegistration', lateRegEndAt: null})
          }
        />
      </View>
    </View>
  );
}
