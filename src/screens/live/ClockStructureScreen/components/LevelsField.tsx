import {DEFAULT_BREAK, suggestNextLevel} from '@finalka/domain/live/presets';
import {
  getLevel,
  getLevelNumber,
  sumDurationsMs,
} from '@finalka/domain/live/readClock';
import {MAX_LEVEL_COUNT, type Level} from '@finalka/domain/live/schemas';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../../components/Button';
import {Plus} from '../../../../components/glyphs';
import {
  formatDuration,
  formatLevelName,
} from '../../../../components/live/formatClock';
import {LevelList} from '../../../../components/live/LevelList';
import {SectionHeader} from '../../../../components/SectionHeader';
import {Sheet} from '../../../../components/Sheet';
import {LevelForm, type LevelEdit} from './LevelForm';

interface LevelsFieldProps {
  levels: Level[];
  onChange: (levels: Level[]) => void;
}

function applyLevelEdit(
  levels: Level[],
  levelIndex: number,
  {level, copiesDuration, insertedKind}: LevelEdit,
): Level[] {
  const leadingLevels = [...levels.slice(0, levelIndex), level];
  if (insertedKind) {
    leadingLevels.push(
      insertedKind === 'break'
        ? DEFAULT_BREAK
        : suggestNextLevel(leadingLevels),
    );
  }
  const laterLevels = levels
    .slice(levelIndex + 1)
    .map(later =>
      copiesDuration && later.kind === level.kind
        ? {...later, minutes: level.minutes}
        : later,
    );
  return [...leadingLevels, ...laterLevels];
}

export function LevelsField({
  levels,
  onChange,
}: LevelsFieldProps): ReactElement {
  const {t} = useTranslation();
  const [selection, setSelection] = useState<{
    index: number;
    level: Level;
  } | null>(null);
  const canAddLevel = levels.length < MAX_LEVEL_COUNT;

  function commitLevels(newLevels: Level[]): void {
    setSelection(null);
    onChange(newLevels);
  }

  return (
    <>
      <SectionHeader
        title={t('live.editor.levels')}
        detail={formatDuration(sumDurationsMs(levels))}
      />
      <LevelList
        levels={levels}
        onSelect={index =>
          setSelection({index, level: getLevel(levels, index)})
        }
      />
      <Button
        label={
          canAddLevel
            ? t('live.editor.addLevel')
            : t('live.editor.levelLimit', {max: MAX_LEVEL_COUNT})
        }
        icon={Plus}
        variant="subtle"
        disabled={!canAddLevel}
        onPress={() => onChange([...levels, suggestNextLevel(levels)])}
      />
      <Sheet
        isOpen={selection !== null}
        onClose={() => setSelection(null)}
        title={
          selection
            ? formatLevelName(
                selection.level,
                getLevelNumber(levels, selection.index),
              )
            : ''
        }>
        {selection && (
          <LevelForm
            key={selection.index}
            level={selection.level}
            canInsert={canAddLevel}
            onSubmit={edit =>
              commitLevels(applyLevelEdit(levels, selection.index, edit))
            }
            onDelete={() =>
              commitLevels(
                levels.filter((_level, index) => index !== selection.index),
              )
            }
          />
        )}
      </Sheet>
    </>
  );
}
