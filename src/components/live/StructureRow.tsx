import type {TournamentClock} from '@finalka/domain/live/schemas';
import Timer1 from 'iconsax-react-nativejs/dist/esm/Timer1';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useClockReading} from '../../hooks/useClock';
import {ListGroup} from '../ListGroup';
import {ListRow} from '../ListRow';
import {Sheet} from '../Sheet';
import {formatStructureSummary} from './formatClock';
import {LevelList} from './LevelList';

function CurrentLevelList({clock}: {clock: TournamentClock}): ReactElement {
  const {state, levelIndex} = useClockReading(clock);
  return (
    <LevelList
      levels={clock.structure.levels}
      currentIndex={state === 'ready' ? undefined : levelIndex}
    />
  );
}

/** Lets a player read the whole structure. */
export function StructureRow({clock}: {clock: TournamentClock}): ReactElement {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListGroup>
        <ListRow
          icon={Timer1}
          title={t('live.structure')}
          subtitle={formatStructureSummary(clock.structure)}
          onPress={() => setIsOpen(true)}
        />
      </ListGroup>
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('live.structure')}>
        <CurrentLevelList clock={clock} />
      </Sheet>
    </>
  );
}
