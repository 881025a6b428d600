import type {Review} from '@finalka/domain/reviews/schemas';
import EyeSlash from 'iconsax-react-nativejs/dist/esm/EyeSlash';
import More from 'iconsax-react-nativejs/dist/esm/More';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {formatClubDate} from '../../utils/format';
import {Card} from '../Card';
import {IconButton} from '../IconButton';
import {PersonAvatar} from '../shared/PersonAvatar';
import {Stars} from '../Stars';
import {Tag} from '../Tag';
import {Text} from '../Text';

interface ReviewCardProps {
  review: Review;
  timeZone: string;
  isOwn?: boolean;
  onOpenActions?: () => void;
}

export function ReviewCard({
  review,
  timeZone,
  isOwn = false,
  onOpenActions,
}: ReviewCardProps): ReactElement {
  const {t} = useTranslation();
  const date = formatClubDate(review.createdAt, timeZone);
  return (
    <Card className="gap-2">
      <View className="flex-row items-center gap-3">
        <PersonAvatar person={review} size={40} hasRing={isOwn} />
        <View className="flex-1">
          <Text variant="smallStrong" numberOfLines={1}>
            {isOwn ? t('reviews.own') : review.displayName}
          </Text>
          <Text variant="caption" tone="secondary">
            {review.editedAt ? t('reviews.edited', {date}) : date}
          </Text>
        </View>
        {onOpenActions && (
          <IconButton
            variant="plain"
            icon={More}
            iconVariant="Linear"
            label={t('reviews.actions', {name: review.displayName})}
            className="-mr-2"
            onPress={onOpenActions}
          />
        )}
      </View>
      <View className="flex-row flex-wrap items-center gap-2">
        <Stars value={review.stars} />
        {review.hasPlayed && <Tag tone="lime" label={t('reviews.hasPlayed')} />}
        {review.hidden && (
          <Tag tone="warning" icon={EyeSlash} label={t('reviews.hidden')} />
        )}
      </View>
      <Text variant="small" selectable>
        {review.text}
      </Text>
    </Card>
  );
}
