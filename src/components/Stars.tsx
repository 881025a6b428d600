import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useThemeColors} from '../hooks/useThemeColors';
import {FieldFrame, type FieldProps} from './internal/FieldFrame';

const RATINGS = [1, 2, 3, 4, 5];
const STAR_PATH =
  'M12 2.8l2.9 5.9 6.5 .9-4.7 4.6 1.1 6.5-5.8-3.1-5.8 3.1 1.1-6.5-4.7-4.6 6.5-.9z';

export function Star({
  size = 16,
  isFilled = true,
}: {
  size?: number;
  isFilled?: boolean;
}): ReactElement {
  const colors = useThemeColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={STAR_PATH}
          fill={isFilled ? colors.warning : 'none'}
          stroke={isFilled ? colors.warning : colors['field-line']}
          strokeWidth={1.4}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

export function Stars({
  value,
  size,
}: {
  value: number;
  size?: number;
}): ReactElement {
  const {t, i18n} = useTranslation();
  const formattedValue = value.toLocaleString(i18n.language, {
    maximumFractionDigits: 1,
  });
  return (
    <View
      accessible
      role="img"
      aria-label={t('kit.starsRating', {value: formattedValue})}
      className="flex-row gap-0.5">
      {RATINGS.map(rating => (
        <Star key={rating} size={size} isFilled={rating <= Math.round(value)} />
      ))}
    </View>
  );
}

interface StarsFieldProps extends FieldProps {
  /** 0 while nothing is selected. */
  value: number;
  onChange: (value: number) => void;
}

export function StarsField({
  value,
  onChange,
  ...field
}: StarsFieldProps): ReactElement {
  const {t} = useTranslation();
  return (
    <FieldFrame {...field}>
      <View
        role="radiogroup"
        aria-label={field.label}
        className="flex-row gap-1">
        {RATINGS.map(rating => (
          <Pressable
            key={rating}
            role="radio"
            aria-label={t('kit.stars', {count: rating})}
            aria-checked={rating === value}
            onPress={() => onChange(rating)}
            className="h-12 w-12 items-center justify-center rounded-2xl active:opacity-70">
            <Star size={40} isFilled={rating <= value} />
          </Pressable>
        ))}
      </View>
    </FieldFrame>
  );
}
