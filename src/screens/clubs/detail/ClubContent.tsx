import type {ClubDetail} from '@finalka/domain/clubs/schemas';
import type {Review} from '@finalka/domain/reviews/schemas';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ClubFactsCard} from '../../../components/clubs/ClubFactsCard';
import {ClubStatusNotice} from '../../../components/clubs/ClubStatusNotice';
import {ContentActionsSheet} from '../../../components/moderation/ContentActionsSheet';
import {QueryList} from '../../../components/QueryList';
import {TopTabs} from '../../../components/TopTabs';
import {ClubActions} from './ClubActions';
import {ClubHeading} from './ClubHeading';
import {useLeaderSection} from './sections/useLeaderSection';
import {useReviewSection} from './sections/useReviewSection';
import {useScheduleSection} from './sections/useScheduleSection';

const TABS = ['schedule', 'reviews', 'leaders'] as const;

interface ClubContentProps {
  club: ClubDetail;
  /** From the screen's link. An unknown value selects the schedule. */
  requestedTab: string | undefined;
  onSelectTab: (tab: (typeof TABS)[number]) => void;
  onRefresh: () => Promise<unknown>;
}

/** All tabs share one list, so that switching between them keeps the scroll position. */
export function ClubContent({
  club,
  requestedTab,
  onSelectTab,
  onRefresh,
}: ClubContentProps): ReactElement {
  const {t} = useTranslation();
  const [selectedReview, setSelectedReview] = useState<Review | null>(null);
  const selectedTab = TABS.find(tab => tab === requestedTab) ?? 'schedule';
  const sections = {
    schedule: useScheduleSection(club.id, selectedTab === 'schedule'),
    reviews: useReviewSection(
      club,
      selectedTab === 'reviews',
      setSelectedReview,
    ),
    leaders: useLeaderSection(club.id, selectedTab === 'leaders'),
  };
  const section = sections[selectedTab];

  return (
    <>
      <QueryList
        {...section}
        getKey={row => row.key}
        getItemType={() => selectedTab}
        renderItem={row => row.content}
        onRefresh={onRefresh}
        header={
          <>
            <ClubHeading club={club} />
            <ClubStatusNotice club={club} />
            <ClubFactsCard club={club} />
            <ClubActions club={club} />
            <TopTabs
              tabs={TABS.map(tab => ({
                value: tab,
                label: t(`clubs.detail.${tab}`),
              }))}
              value={selectedTab}
              onChange={onSelectTab}
            />
            {section.header}
          </>
        }
      />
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
