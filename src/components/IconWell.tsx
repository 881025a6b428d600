import type {ReactElement} from 'react';
import {View} from 'react-native';
import {twMerge} from 'tailwind-merge';
import {TINTS, type Tint} from '../constants/themeTones';
import {Icon, type Glyph} from './Icon';

interface IconWellProps {
  icon: Glyph;
  tone?: Tint;
  size?: number;
}

export function IconWell({
  icon,
  tone = 'neutral',
  size = 44,
}: IconWellProps): ReactElement {
  return (
    <View
      className={twMerge(
        'items-center justify-center rounded-full',
        TINTS[tone].className,
      )}
      style={{width: size, height: size}}>
      <Icon icon={icon} size={size / 2} tone={TINTS[tone].tone} />
    </View>
  );
}
