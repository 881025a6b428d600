import type {Standing} from '@finalka/domain/rating/schemas';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {formatInteger} from '../../utils/format';
import {Text} from '../Text';

export function StandingFigures({
  standing,
}: {
  standing: Standing | null;
}): ReactElement {
  const {t} = useTranslation();
  const figures = [
    {label: t('rating.points'), value: formatInteger(standing?.points ?? 0)},
    {
      label: t('rating.rank'),
      value: standing ? formatInteger(standing.rank) : '—',
    },
    {label: t('rating.played'), value: formatInteger(standing?.played ?? 0)},
  ];
  return (
    <View className="flex-row flex-wrap gap-x-3">
      {figures.map(({label, value}) => (
        <View key={label} accessible className="grow">
          <Text variant="caption" tone="secondary">
            {label}
          </Text>
          <Text variant="title1">{value}</Text>
        </View>
      ))}
    </View>
  );
}
