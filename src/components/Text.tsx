import type {ReactElement} from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import {twMerge} from 'tailwind-merge';
import {TONES, type Tone} from '../constants/themeTones';
import {styles} from './internal/styles';

const VARIANTS = {
  display: 'font-bold text-[44px] leading-[52px]',
  headline: 'font-bold text-3xl',
  title1: 'font-bold text-2xl',
  title2: 'font-bold text-xl',
  title3: 'font-bold text-lg leading-6',
  body: 'font-normal text-base',
  bodyStrong: 'font-semibold text-base',
  small: 'font-normal text-sm',
  smallStrong: 'font-semibold text-sm',
  caption: 'font-normal text-xs',
  captionStrong: 'font-semibold text-xs',
};

// Onest's tabular 1 leaves a visible gap in bold text, so those variants opt in.
const TABULAR_VARIANTS = new Set(['display', 'body', 'small', 'caption']);

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  tone = 'primary',
  isTabular = TABULAR_VARIANTS.has(variant),
  className,
  style,
  ...props
}: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      className={twMerge(
        'min-w-0',
        VARIANTS[variant],
        TONES[tone].className,
        className,
      )}
      style={[isTabular && styles.tabularDigits, style]}
      {...props}
    />
  );
}
