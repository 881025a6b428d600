import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {TONES, type Tone} from '../constants/themeTones';
import {useThemeColors} from '../hooks/useThemeColors';

export function Spinner({tone = 'secondary'}: {tone?: Tone}): ReactElement {
  const {t} = useTranslation();
  const colors = useThemeColors();
  return (
    <ActivityIndicator
      aria-label={t('kit.loading')}
      color={colors[TONES[tone].token]}
    />
  );
}
