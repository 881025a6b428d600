import type {ReactElement, ReactNode} from 'react';
import {Pressable, ScrollView, View, type PressableProps} from 'react-native';
import {twMerge} from 'tailwind-merge';
import {ChevronDown} from './glyphs';
import {Icon, type Glyph} from './Icon';
import {Text} from './Text';

interface ChipProps extends Omit<PressableProps, 'children' | 'style'> {
  label: string;
  icon?: Glyph;
  isSelected?: boolean;
  /** The chip opens a picker instead of toggling. */
  hasDropdown?: boolean;
}

export function Chip({
  label,
  icon,
  isSelected = false,
  hasDropdown = false,
  className,
  ...props
}: ChipProps): ReactElement {
  const tone = isSelected ? 'onInverse' : 'primary';
  return (
    <Pressable
      role="button"
      aria-pressed={hasDropdown ? undefined : isSelected}
      accessibilityState={{selected: isSelected}}
      className={twMerge(
        'min-h-11 min-w-11 max-w-64 justify-center rounded-full active:opacity-70',
        props.disabled && 'opacity-40',
        className,
      )}
      {...props}>
      <View
        className={twMerge(
          'min-h-9 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5',
          isSelected ? 'border-inverse bg-inverse' : 'border-primary/15',
        )}>
        {icon && <Icon icon={icon} size={16} tone={tone} />}
        <Text
          variant="smallStrong"
          tone={tone}
          numberOfLines={1}
          className="shrink">
          {label}
        </Text>
        {hasDropdown && <Icon icon={ChevronDown} size={14} tone={tone} />}
      </View>
    </Pressable>
  );
}

/** Scrolls horizontally, extending over the 20 px gutters of its parent. */
export function ChipRow({children}: {children: ReactNode}): ReactElement {
  return (
    <View className="-mx-5">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="items-center gap-2 px-5">
        {children}
      </ScrollView>
    </View>
  );
}
