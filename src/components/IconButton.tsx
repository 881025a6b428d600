import type {ReactElement} from 'react';
import {Pressable, View, type PressableProps} from 'react-native';
import {twMerge} from 'tailwind-merge';
import type {ColorToken} from '../constants/theme';
import {Icon, type Glyph, type GlyphVariant} from './Icon';
import {getButtonStyle, type ButtonVariant} from './internal/buttonVariants';
import {Spinner} from './Spinner';
import {Text} from './Text';

const MAX_BADGE_COUNT = 99;

interface IconButtonProps extends Omit<PressableProps, 'children' | 'style'> {
  icon: Glyph;
  /** The accessible name. */
  label: string;
  variant?: ButtonVariant;
  iconVariant?: GlyphVariant;
  iconColor?: ColorToken;
  badgeCount?: number;
  isLoading?: boolean;
}

export function IconButton({
  icon,
  label,
  variant = 'tonal',
  iconVariant = variant === 'outline' ? 'Linear' : 'Bold',
  iconColor,
  badgeCount = 0,
  isLoading = false,
  disabled,
  className,
  ...props
}: IconButtonProps): ReactElement {
  const {className: variantClassName, tone} = getButtonStyle(variant, disabled);
  const badgeText =
    badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount;
  return (
    <Pressable
      role="button"
      aria-label={badgeCount > 0 ? `${label}: ${badgeText}` : label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      className={twMerge(
        'h-11 w-11 items-center justify-center rounded-full active:opacity-70',
        variantClassName,
        disabled && 'opacity-40',
        className,
      )}
      {...props}>
      {isLoading ? (
        <Spinner tone={tone} />
      ) : (
        <Icon icon={icon} tone={tone} color={iconColor} variant={iconVariant} />
      )}
      {badgeCount > 0 && (
        <View className="absolute -right-1 -top-1 h-5 min-w-5 items-center justify-center rounded-full bg-lime px-1">
          <Text
            variant="captionStrong"
            tone="onAccent"
            maxFontSizeMultiplier={1.2}>
            {badgeText}
          </Text>
        </View>
      )}
    </Pressable>
  );
}
