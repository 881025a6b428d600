import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {twMerge} from 'tailwind-merge';
import {ChevronRight} from './glyphs';
import {Icon, type Glyph} from './Icon';
import {IconWell} from './IconWell';
import {
  OptionalPressable,
  type OptionalPressableProps,
} from './internal/OptionalPressable';
import {Text} from './Text';

interface ListRowProps extends Omit<OptionalPressableProps, 'children'> {
  title: string;
  subtitle?: string;
  icon?: Glyph;
  leading?: ReactNode;
  /** Non-interactive content. Defaults to a chevron in a pressable row. */
  trailing?: ReactNode;
  /** A control, rendered beside the pressable area because buttons must not nest. */
  action?: ReactNode;
  isDestructive?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  action,
  isDestructive = false,
  className,
  ...props
}: ListRowProps): ReactElement {
  const hasChevron = props.onPress && trailing === undefined && !action;
  return (
    <View className={twMerge('flex-row items-center gap-2', className)}>
      <OptionalPressable
        className="min-h-14 flex-1 flex-row items-center gap-3 py-2.5"
        {...props}>
        {leading}
        {icon && (
          <IconWell
            icon={icon}
            size={40}
            tone={isDestructive ? 'error' : 'neutral'}
          />
        )}
        <View className="flex-1">
          <Text
            variant="smallStrong"
            tone={isDestructive ? 'error' : 'primary'}
            numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" tone="secondary">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {hasChevron ? <Icon icon={ChevronRight} size={18} /> : trailing}
      </OptionalPressable>
      {action}
    </View>
  );
}
