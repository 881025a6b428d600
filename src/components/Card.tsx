import type {ReactElement} from 'react';
import {twMerge} from 'tailwind-merge';
import {
  OptionalPressable,
  type OptionalPressableProps,
} from './internal/OptionalPressable';
import {styles} from './internal/styles';

export function Card({
  className,
  style,
  ...props
}: OptionalPressableProps): ReactElement {
  return (
    <OptionalPressable
      className={twMerge(
        'rounded-3xl border border-card-line bg-surface/80 p-4',
        className,
      )}
      style={[styles.cardShadow, style]}
      {...props}
    />
  );
}
