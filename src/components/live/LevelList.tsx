import {getLevelNumber, hasBlinds} from '@finalka/domain/live/readClock';
import type {Level} from '@finalka/domain/live/schemas';
import Coffee from 'iconsax-react-nativejs/dist/esm/Coffee';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {joinDetails} from '../../utils/joinDetails';
import {IconWell} from '../IconWell';
import {ListGroup} from '../ListGroup';
import {ListRow} from '../ListRow';
import {Tag} from '../Tag';
import {Text} from '../Text';
import {formatAnte, formatBlinds} from './formatClock';

interface LevelListProps {
  levels: Level[];
  currentIndex?: number;
  onSelect?: (levelIndex: number) => void;
}

function LevelNumber({value}: {value: number}): ReactElement {
  return (
    <View className="h-10 w-10 items-center justify-center rounded-full bg-well">
      <Text variant="smallStrong" maxFontSizeMultiplier={1.4}>
        {value}
      </Text>
    </View>
  );
}

/** Memoised, because a ticking clock is often its parent. */
export const LevelList = memo(function LevelList({
  levels,
  currentIndex,
  onSelect,
}: LevelListProps): ReactElement {
  const {t} = useTranslation();
  return (
    <ListGroup>
      {levels.map((level, index) => (
        <ListRow
          key={index}
          leading={
            hasBlinds(level) ? (
              <LevelNumber value={getLevelNumber(levels, index)} />
            ) : (
              <IconWell icon={Coffee} tone="violet" size={40} />
            )
          }
          title={hasBlinds(level) ? formatBlinds(level) : t('live.break')}
          subtitle={joinDetails([
            t('live.minutes', {minutes: level.minutes}),
            hasBlinds(level) && formatAnte(level),
          ])}
          trailing={
            index === currentIndex ? (
              <Tag label={t('live.now')} tone="lime" />
            ) : undefined
          }
          onPress={onSelect && (() => onSelect(index))}
        />
      ))}
    </ListGroup>
  );
});
