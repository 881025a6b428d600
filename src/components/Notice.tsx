import InfoCircle from 'iconsax-react-nativejs/dist/esm/InfoCircle';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {twMerge} from 'tailwind-merge';
import {TINTS, type Tint} from '../constants/themeTones';
import {Button} from './Button';
import {Info} from './glyphs';
import {Icon, type Glyph} from './Icon';
import {Text} from './Text';

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tint;
  icon?: Glyph;
  action?: {label: string; onPress: () => void};
  className?: string;
}

export function Notice({
  message,
  title,
  tone = 'violet',
  icon = tone === 'warning' || tone === 'error' ? InfoCircle : Info,
  action,
  className,
}: NoticeProps): ReactElement {
  const tint = TINTS[tone];
  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      aria-live="polite"
      className={twMerge(
        'flex-row gap-2.5 rounded-2xl px-4 py-3',
        tint.className,
        className,
      )}>
      <Icon icon={icon} tone={tint.tone} />
      <View className="flex-1 gap-0.5">
        {title ? <Text variant="smallStrong">{title}</Text> : null}
        <Text variant="small">{message}</Text>
        {action && (
          <Button
            variant="tonal"
            size="small"
            className="-mb-1 self-start"
            {...action}
          />
        )}
      </View>
    </View>
  );
}
