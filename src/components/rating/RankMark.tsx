import type {ReactElement} from 'react';
import {View} from 'react-native';
import {twMerge} from 'tailwind-merge';
import {formatInteger} from '../../utils/format';
import {Text} from '../Text';

const MEDAL_CLASS_NAMES = ['bg-gold', 'bg-silver', 'bg-bronze'];

/** A rank or a place: the first three on a medal, the rest as a plain number. */
export function RankMark({rank}: {rank: number}): ReactElement {
  const medalClassName = MEDAL_CLASS_NAMES[rank - 1];
  return (
    <View
      className={twMerge(
        'min-h-7 min-w-7 items-center justify-center rounded-full',
        medalClassName,
      )}>
      <Text
        variant={rank < 1000 ? 'smallStrong' : 'captionStrong'}
        tone={medalClassName ? 'onAccent' : 'secondary'}
        isTabular>
        {formatInteger(rank)}
      </Text>
    </View>
  );
}
