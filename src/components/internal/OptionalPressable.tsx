import type {ReactElement} from 'react';
import {Pressable, View, type ViewProps} from 'react-native';
import {twMerge} from 'tailwind-merge';

export interface OptionalPressableProps extends ViewProps {
  onPress?: () => void;
  disabled?: boolean;
}

/** A button when `onPress` is given, otherwise a plain view. */
export function OptionalPressable({
  onPress,
  disabled,
  className,
  ...props
}: OptionalPressableProps): ReactElement {
  return onPress ? (
    <Pressable
      role="button"
      onPress={onPress}
      disabled={disabled}
      className={twMerge(
        'active:opacity-70',
        disabled && 'opacity-40',
        className,
      )}
      {...props}
    />
  ) : (
    <View className={className} {...props} />
  );
}
