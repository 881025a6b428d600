import type {Club} from '@finalka/domain/clubs/schemas';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDistanceLabel} from '../../hooks/useDistanceLabel';
import {formatDecimal} from '../../utils/format';
import {Star} from '../Stars';
import {Text} from '../Text';

/** The average rating, the number of reviews and the distance. */
export function ClubRatingLine({club}: {club: Club}): ReactElement {
  const {t} = useTranslation();
  const distanceLabel = useDistanceLabel(club);
  const hasReviews = club.reviewCount > 0;
  return (
    <View className="flex-row items-start gap-1">
      <View className="h-5 justify-center">
        <Star size={14} isFilled={hasReviews} />
      </View>
      <Text variant="small" tone="secondary" className="flex-1">
        {hasReviews ? (
          <>
            <Text variant="smallStrong">{formatDecimal(club.ratingAvg)}</Text>
            {` · ${t('reviews.count', {count: club.reviewCount})}`}
          </>
        ) : (
          t('reviews.none')
        )}
        {distanceLabel && ` · ${distanceLabel}`}
      </Text>
    </View>
  );
}
