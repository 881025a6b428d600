import {
  Children,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import {View} from 'react-native';
import {twMerge} from 'tailwind-merge';
import {Card} from './Card';

/** A card with a divider between its children. */
export function ListGroup({
  children,
  className,
}: {
  children: ReactNode;
  className?: string;
}): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card className={twMerge('py-1.5', className)}>
      {rows.map((row, index) => (
        <View
          key={row.key}
          className={twMerge('border-line', index > 0 && 'border-t')}>
          {row}
        </View>
      ))}
    </Card>
  );
}

interface ListGroupItemProps {
  isFirst: boolean;
  isLast: boolean;
  isHighlighted?: boolean;
  children: ReactNode;
}

/** One row of a virtualised list. Consecutive items look like a single `ListGroup`. */
export function ListGroupItem({
  isFirst,
  isLast,
  isHighlighted = false,
  children,
}: ListGroupItemProps): ReactElement {
  return (
    <View
      className={twMerge(
        'border-x border-card-line px-4',
        isHighlighted ? 'bg-violet-soft' : 'bg-surface/80',
        isFirst && 'rounded-t-3xl border-t pt-1.5',
        isLast && 'rounded-b-3xl border-b pb-1.5',
      )}>
      <View className={twMerge('border-line', !isLast && 'border-b')}>
        {children}
      </View>
    </View>
  );
}
