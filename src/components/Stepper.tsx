import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Minus, Plus} from './glyphs';
import {IconButton} from './IconButton';
import {Text} from './Text';

interface StepperProps {
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
}

export function Stepper({
  label,
  value,
  min,
  max,
  step = 1,
  onChange,
}: StepperProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View className="flex-row items-center gap-1 py-1.5">
      <Text variant="smallStrong" className="flex-1">
        {label}
      </Text>
      <IconButton
        icon={Minus}
        label={t('kit.decrease', {label})}
        disabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <Text
        aria-live="polite"
        variant="title3"
        className="min-w-11 text-center">
        {value}
      </Text>
      <IconButton
        icon={Plus}
        label={t('kit.increase', {label})}
        disabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </View>
  );
}
