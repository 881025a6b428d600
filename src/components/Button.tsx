import type {ReactElement} from 'react';
import {Pressable, View, type PressableProps} from 'react-native';
import {twMerge} from 'tailwind-merge';
import {Icon, type Glyph} from './Icon';
import {getButtonStyle, type ButtonVariant} from './internal/buttonVariants';
import {Spinner} from './Spinner';
import {Text} from './Text';

const SIZES = {
  large: 'min-h-12 px-5',
  medium: 'min-h-10 px-4',
  small: 'min-h-8 px-3.5',
};

interface ButtonProps extends Omit<PressableProps, 'children' | 'style'> {
  label: string;
  variant?: ButtonVariant;
  size?: keyof typeof SIZES;
  icon?: Glyph;
  isLoading?: boolean;
}

/** The touch target is at least 44 px high at every `size`. */
export function Button({
  label,
  variant = 'filled',
  size = 'large',
  icon,
  isLoading = false,
  disabled,
  className,
  ...props
}: ButtonProps): ReactElement {
  const {className: variantClassName, tone} = getButtonStyle(variant, disabled);
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      className={twMerge(
        'min-h-11 justify-center rounded-full active:opacity-70',
        className,
      )}
      {...props}>
      <View
        className={twMerge(
          'flex-row items-center justify-center gap-2 rounded-full py-1',
          SIZES[size],
          variantClassName,
          disabled && 'opacity-40',
        )}>
        {isLoading ? (
          <Spinner tone={tone} />
        ) : (
          icon && (
            <Icon icon={icon} tone={tone} size={size === 'small' ? 16 : 20} />
          )
        )}
        <Text variant="smallStrong" tone={tone} className="shrink text-center">
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
