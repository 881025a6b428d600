import type {PlayerResult} from '@finalka/domain/results/schemas';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {formatPlace} from '../../utils/format';
import {HeroCard} from '../HeroCard';
import {Tag} from '../Tag';
import {Text} from '../Text';

interface OwnResultCardProps {
  result: PlayerResult;
  playerCount: number;
}

export function OwnResultCard({
  result: {place, points},
  playerCount,
}: OwnResultCardProps): ReactElement {
  const {t} = useTranslation();
  return (
    <HeroCard className="flex-row flex-wrap items-center justify-between gap-2">
      <View className="shrink">
        <Text variant="caption" tone="secondary">
          {t('live.summary.ownResult')}
        </Text>
        <Text variant="title2">
          {t('players.history.placeOfTotal', {
            place: formatPlace(place),
            total: playerCount,
          })}
        </Text>
      </View>
      {points > 0 && (
        <Tag tone="lime" label={`+${t('live.points', {count: points})}`} />
      )}
    </HeroCard>
  );
}
