import type {TournamentSummary} from '@finalka/domain/tournaments/schemas';
import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../components/EmptyState';
import {StaffButtons} from '../../../components/manage/StaffButtons';
import {TournamentMenu} from '../../../components/manage/TournamentMenu';
import {PagedList} from '../../../components/PagedList';
import {SkeletonList} from '../../../components/Skeleton';
import {TopTabs} from '../../../components/TopTabs';
import {ScheduleRow} from '../../../components/tournaments/ScheduleRow';
import {useScheduleRefresh} from '../../../hooks/useScheduleRefresh';
import {useServerNow} from '../../../hooks/useServerNow';
import {
  usePastClubTournaments,
  useSchedule,
} from '../../../hooks/useTournaments';
import {ClubShortcuts} from './ClubShortcuts';

const PERIODS = ['upcoming', 'past'] as const;

type Period = (typeof PERIODS)[number];

interface ClubTournamentListProps {
  clubId: string;
  period: Period;
  onPeriodChange: (period: Period) => void;
}

export function ClubTournamentList({
  clubId,
  period,
  onPeriodChange,
}: ClubTournamentListProps): ReactElement {
  const {t} = useTranslation();
  const now = useServerNow();
  const [menu, setMenu] = useState<{
    tournament: TournamentSummary;
    isOpen: boolean;
  } | null>(null);
  const upcomingQuery = useSchedule({clubId});
  const pastQuery = usePastClubTournaments(period === 'past' ? clubId : null);
  useScheduleRefresh();

  return (
    <>
      <PagedList
        query={period === 'past' ? pastQuery : upcomingQuery}
        getKey={tournament => tournament.id}
        renderItem={(tournament, index, tournaments) => (
          <ScheduleRow
            tournament={tournament}
            previous={tournaments[index - 1]}
            now={now}
            hasClubName={false}
            actions={
              <StaffButtons
                tournament={tournament}
                onOpenMenu={() => setMenu({tournament, isOpen: true})}
              />
            }
          />
        )}
        header={
          <>
            <ClubShortcuts clubId={clubId} />
            <TopTabs
              tabs={PERIODS.map(value => ({
                value,
                label: t(`manage.${value}.tab`),
              }))}
              value={period}
              onChange={onPeriodChange}
            />
          </>
        }
        skeleton={<SkeletonList itemClassName="h-40" />}
        empty={
          <EmptyState
            icon={Calendar}
            title={t(`manage.${period}.empty`)}
            hint={t(`manage.${period}.emptyHint`)}
          />
        }
      />
      {menu && (
        <TournamentMenu
          {...menu}
          onClose={() => setMenu({...menu, isOpen: false})}
        />
      )}
    </>
  );
}
