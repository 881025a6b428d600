import type {ReactElement} from 'react';
import {View} from 'react-native';
import {twMerge} from 'tailwind-merge';
import {TINTS, type Tint} from '../constants/themeTones';
import {Icon, type Glyph} from './Icon';
import {Text} from './Text';

interface TagProps {
  label: string;
  tone?: Tint;
  icon?: Glyph;
  className?: string;
}

export function Tag({
  label,
  tone = 'neutral',
  icon,
  className,
}: TagProps): ReactElement {
  const tint = TINTS[tone];
  return (
    <View
      className={twMerge(
        'max-w-full flex-row items-center gap-1 rounded-full px-2.5 py-1',
        tint.className,
        className,
      )}>
      {icon && <Icon icon={icon} size={14} tone={tint.tone} />}
      <Text
        variant="captionStrong"
        tone={tint.tone}
        numberOfLines={1}
        className="shrink">
        {label}
      </Text>
    </View>
  );
}
