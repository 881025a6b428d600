import type {ClubDetail} from '@finalka/domain/clubs/schemas';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {formatDecimal} from '../../utils/format';
import {Card} from '../Card';
import {ProgressBar} from '../ProgressBar';
import {Stars} from '../Stars';
import {Text} from '../Text';

export function RatingSummaryCard({club}: {club: ClubDetail}): ReactElement {
  const {t} = useTranslation();
  const bars = club.starCounts
    .map((count, index) => ({stars: index + 1, count}))
    .reverse();
  return (
    <Card className="flex-row items-center gap-5">
      <View className="items-center gap-1">
        <Text variant="display">{formatDecimal(club.ratingAvg)}</Text>
        <Stars value={club.ratingAvg} size={12} />
      </View>
      <View className="flex-1 gap-0.5">
        {bars.map(({stars, count}) => (
          <View key={stars} className="flex-row items-center gap-2">
            <Text aria-hidden variant="caption" tone="secondary" isTabular>
              {stars}
            </Text>
            <ProgressBar
              tone="gold"
              value={count}
              max={club.reviewCount}
              label={`${t('kit.stars', {count: stars})}: ${t('reviews.count', {count})}`}
              className="flex-1"
            />
          </View>
        ))}
      </View>
    </Card>
  );
}
