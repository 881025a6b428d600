import type {ReactElement} from 'react';
import {View} from 'react-native';
import {twMerge} from 'tailwind-merge';
import {Glow} from './Glow';
import {AccentGradient} from './internal/AccentGradient';
import {
  OptionalPressable,
  type OptionalPressableProps,
} from './internal/OptionalPressable';

/** `className` lays out the content inside the gradient border. */
export function HeroCard({
  className,
  children,
  ...props
}: OptionalPressableProps): ReactElement {
  return (
    <View className="overflow-hidden rounded-3xl p-px">
      <AccentGradient middleOpacity={0.3} />
      <View className="overflow-hidden rounded-[23px] bg-surface">
        <Glow variant="card" />
        <OptionalPressable
          className={twMerge('rounded-[23px] p-4', className)}
          {...props}>
          {children}
        </OptionalPressable>
      </View>
    </View>
  );
}
