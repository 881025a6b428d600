import {summarizePass} from '@finalka/domain/floor/door';
import {countCheckedIn} from '@finalka/domain/floor/roster';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../../components/Button';
import {Chip} from '../../../../components/Chip';
import {Text} from '../../../../components/Text';
import {useFloor} from '../../../../hooks/useFloor';
import {DoorSheets} from '../../components/DoorSheets';
import {FloorProvider} from '../../components/FloorProvider';
import {useFloorContext} from '../../FloorContext';
import type {Admission} from '../hooks/useScanner';

const DOOR_SHEETS = ['byName', 'byCode', 'newcomer'] as const;

interface DoorButtonsProps {
  /** Present when the club has more than one tournament open for check-in. */
  onChooseTournament?: () => void;
}

function DoorButtons({onChooseTournament}: DoorButtonsProps): ReactElement {
  const {t} = useTranslation();
  const {floor, openSheet} = useFloorContext();
  const {title, registeredCount} = floor.tournament;
  return (
    <View className="gap-1">
      <View className="flex-row items-center justify-between gap-3">
        {onChooseTournament ? (
          <Chip
            label={title}
            hasDropdown
            className="shrink"
            onPress={onChooseTournament}
          />
        ) : (
          <Text variant="smallStrong" numberOfLines={1} className="shrink">
            {title}
          </Text>
        )}
        <Text variant="small" tone="secondary" className="shrink-0">
          {t('floor.door.arrived', {
            checkedInCount: countCheckedIn(floor),
            registeredCount,
          })}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-x-1">
        {DOOR_SHEETS.map(name => (
          <Button
            key={name}
            label={t(`floor.door.${name}`)}
            variant="subtle"
            size="small"
            className="grow"
            onPress={() => openSheet({name})}
          />
        ))}
      </View>
    </View>
  );
}

interface DoorToolsProps extends DoorButtonsProps {
  tournamentId: string;
  onAdmitted: (admission: Admission) => void;
}

/** Admission without a pass. Scanning does not depend on them, so they appear once the roster has loaded. */
export function DoorTools({
  tournamentId,
  onAdmitted,
  onChooseTournament,
}: DoorToolsProps): ReactElement | undefined {
  const floor = useFloor(tournamentId).data;
  return (
    floor && (
      <FloorProvider
        floor={floor}
        onResult={({player, entry}) =>
          onAdmitted({
            pass: player && summarizePass(floor.tournament, player),
            entryId: entry?.id,
          })
        }>
        <DoorButtons onChooseTournament={onChooseTournament} />
        <DoorSheets />
      </FloorProvider>
    )
  );
}
