import type {ClubDetail} from '@finalka/domain/clubs/schemas';
import type {Review} from '@finalka/domain/reviews/schemas';
import MessageEdit from 'iconsax-react-nativejs/dist/esm/MessageEdit';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ApiPagedQuery} from '../../hooks/useApi';
import {NextPageButton} from '../clubs/NextPageButton';
import {EmptyState} from '../EmptyState';
import {ContentActionsSheet} from '../moderation/ContentActionsSheet';
import {QueryView} from '../QueryView';
import {RatingSummaryCard} from './RatingSummaryCard';
import {ReviewCard} from './ReviewCard';

interface ClubReviewsProps {
  club: ClubDetail;
  reviewsQuery: ApiPagedQuery<'listReviews'>;
}

export function ClubReviews({
  club,
  reviewsQuery,
}: ClubReviewsProps): ReactElement {
  const {t} = useTranslation();
  const [selectedReview, setSelectedReview] = useState<Review | null>(null);
  const otherReviews =
    reviewsQuery.data?.pages
      .flatMap(page => page.items)
      .filter(review => review.id !== club.ownReview?.id) ?? [];

  return (
    <>
      {club.reviewCount > 0 && <RatingSummaryCard club={club} />}
      {club.ownReview && (
        <ReviewCard review={club.ownReview} timeZone={club.timeZone} isOwn />
      )}
      <QueryView query={reviewsQuery}>
        {() =>
          otherReviews.length === 0 && !club.ownReview ? (
            <EmptyState
              icon={MessageEdit}
              title={t('reviews.empty')}
              hint={t('reviews.emptyHint')}
            />
          ) : (
            otherReviews.map(review => (
              <ReviewCard
                key={review.id}
                review={review}
                timeZone={club.timeZone}
                onOpenActions={() => setSelectedReview(review)}
              />
            ))
          )
        }
      </QueryView>
      <NextPageButton query={reviewsQuery} />
      <ContentActionsSheet
        content={
          selectedReview && {
            kind: 'review',
            id: selectedReview.id,
            authorId: selectedReview.userId,
            authorName: selectedReview.displayName,
            isHidden: selectedReview.hidden,
          }
        }
        onClose={() => setSelectedReview(null)}
      />
    </>
  );
}
