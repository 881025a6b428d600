import {useContext, type ReactElement} from 'react';
import {twMerge} from 'tailwind-merge';
import {
  OptionalPressable,
  type OptionalPressableProps,
} from './internal/OptionalPressable';
import {SheetContext} from './internal/SheetContext';
import {styles} from './internal/styles';

export function Card({
  className,
  style,
  ...props
}: OptionalPressableProps): ReactElement {
  const isInSheet = useContext(SheetContext) !== null;
  return (
    <OptionalPressable
      className={twMerge(
        'rounded-3xl border border-card-line bg-surface/80 p-4',
        // A sheet has the card's own colour.
        isInSheet && 'border-line',
        className,
      )}
      style={[styles.cardShadow, style]}
      {...props}
    />
  );
}
