import type {TournamentClock} from '@finalka/domain/live/schemas';
import Next from 'iconsax-react-nativejs/dist/esm/Next';
import Previous from 'iconsax-react-nativejs/dist/esm/Previous';
import {useCallback, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useClockReading} from '../../hooks/useClock';
import {useClockCommand} from '../../hooks/useClockCommand';
import {Button} from '../Button';
import {IconButton} from '../IconButton';
import {LevelList} from './LevelList';

const ADJUSTMENT_SECONDS = 60;

interface ClockStepsProps {
  tournamentId: string;
  clock: TournamentClock;
}

/** Steps and adjusts the clock. A press on a level jumps to it. */
export function ClockSteps({
  tournamentId,
  clock,
}: ClockStepsProps): ReactElement {
  const {t} = useTranslation();
  const {mutate: sendCommand} = useClockCommand(tournamentId);
  const {levelIndex} = useClockReading(clock);
  const {levels} = clock.structure;
  const stepToLevel = useCallback(
    (toLevelIndex: number) =>
      sendCommand({type: 'step', fromLevelIndex: levelIndex, toLevelIndex}),
    [sendCommand, levelIndex],
  );

  return (
    <>
      <View className="flex-row items-center gap-2">
        <IconButton
          icon={Previous}
          label={t('live.control.previous')}
          variant="subtle"
          disabled={levelIndex === 0}
          onPress={() => stepToLevel(levelIndex - 1)}
        />
        <Button
          label={t('live.control.subtractMinute')}
          variant="subtle"
          size="medium"
          className="shrink grow"
          onPress={() =>
            sendCommand({type: 'adjust', seconds: -ADJUSTMENT_SECONDS})
          }
        />
        <Button
          label={t('live.control.addMinute')}
          variant="subtle"
          size="medium"
          className="shrink grow"
          onPress={() =>
            sendCommand({type: 'adjust', seconds: ADJUSTMENT_SECONDS})
          }
        />
        <IconButton
          icon={Next}
          label={t('live.control.next')}
          variant="subtle"
          disabled={levelIndex === levels.length - 1}
          onPress={() => stepToLevel(levelIndex + 1)}
        />
      </View>
      <LevelList
        levels={levels}
        currentIndex={levelIndex}
        onSelect={stepToLevel}
      />
    </>
  );
}
