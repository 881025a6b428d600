import type {ClubDetail} from '@finalka/domain/clubs/schemas';
import type {Review} from '@finalka/domain/reviews/schemas';
import MessageEdit from 'iconsax-react-nativejs/dist/esm/MessageEdit';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../../components/EmptyState';
import {getPagingProps} from '../../../../components/PagedList';
import {RatingSummaryCard} from '../../../../components/reviews/RatingSummaryCard';
import {ReviewCard} from '../../../../components/reviews/ReviewCard';
import {useReviews} from '../../../../hooks/useReviews';
import type {ClubSection} from './types';

export function useReviewSection(
  club: ClubDetail,
  isSelected: boolean,
  onOpenActions: (review: Review) => void,
): ClubSection {
  const {t} = useTranslation();
  const {ownReview, timeZone} = club;
  const query = useReviews(isSelected ? club.id : null);

  return {
    query,
    ...getPagingProps(query),
    header: (
      <>
        {club.reviewCount > 0 && <RatingSummaryCard club={club} />}
        {ownReview && (
          <ReviewCard review={ownReview} timeZone={timeZone} isOwn />
        )}
      </>
    ),
    items: query.data?.pages
      .flatMap(page => page.items)
      .filter(review => review.id !== ownReview?.id)
      .map(review => ({
        key: review.id,
        content: (
          <ReviewCard
            review={review}
            timeZone={timeZone}
            onOpenActions={() => onOpenActions(review)}
          />
        ),
      })),
    empty: !ownReview && (
      <EmptyState
        icon={MessageEdit}
        title={t('reviews.empty')}
        hint={t('reviews.emptyHint')}
      />
    ),
  };
}
