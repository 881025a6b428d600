import type {
  Icon as IconsaxIcon,
  IconProps as IconsaxProps,
} from 'iconsax-react-nativejs';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {ColorToken} from '../constants/theme';
import {TONES, type Tone} from '../constants/themeTones';
import {useThemeColors} from '../hooks/useThemeColors';

export type Glyph = IconsaxIcon;
export type GlyphVariant = IconsaxProps['variant'];

interface IconProps {
  icon: Glyph;
  size?: number;
  tone?: Tone;
  /** Any theme colour, such as a bright accent. Takes precedence over `tone`. */
  color?: ColorToken;
  variant?: GlyphVariant;
}

/** Decorative: the surrounding control or text carries the accessible name. */
export function Icon({
  icon: GlyphComponent,
  size = 20,
  tone = 'primary',
  color = TONES[tone].token,
  variant = 'Bold',
}: IconProps): ReactElement {
  const colors = useThemeColors();
  return (
    <View aria-hidden>
      <GlyphComponent size={size} color={colors[color]} variant={variant} />
    </View>
  );
}
