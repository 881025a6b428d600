import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {twMerge} from 'tailwind-merge';
import {Text} from '../../../components/Text';
import type {Tone} from '../../../constants/themeTones';

const VARIANTS = {
  own: {className: 'bg-lime', tone: 'onAccent'},
  incoming: {className: 'bg-raised', tone: 'primary'},
  failed: {className: 'bg-error-soft', tone: 'primary'},
  removed: {
    className: 'border border-dashed border-field-line',
    tone: 'secondary',
  },
} satisfies Record<string, {className: string; tone: Tone}>;

interface BubbleProps {
  text: string;
  variant: keyof typeof VARIANTS;
  isOwn: boolean;
  /** The time and the delivery status. */
  children?: ReactNode;
}

export function Bubble({
  text,
  variant,
  isOwn,
  children,
}: BubbleProps): ReactElement {
  const {className, tone} = VARIANTS[variant];
  return (
    <View
      className={twMerge(
        'min-h-11 max-w-full flex-row flex-wrap content-center items-end gap-x-2 rounded-[20px] px-3.5 py-2',
        isOwn ? 'rounded-br-md' : 'rounded-tl-md',
        className,
      )}>
      <Text
        variant={variant === 'removed' ? 'small' : 'body'}
        tone={tone}
        isTabular={false}
        className="max-w-full">
        {text}
      </Text>
      <View className="ml-auto flex-row items-center gap-1 pb-0.5">
        {children}
      </View>
    </View>
  );
}
