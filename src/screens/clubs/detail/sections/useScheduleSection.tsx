import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../../components/EmptyState';
import {getPagingProps} from '../../../../components/PagedList';
import {ScheduleRow} from '../../../../components/tournaments/ScheduleRow';
import {useServerNow} from '../../../../hooks/useServerNow';
import {useSchedule} from '../../../../hooks/useTournaments';
import type {ClubSection} from './types';

export function useScheduleSection(
  clubId: string,
  isSelected: boolean,
): ClubSection {
  const {t} = useTranslation();
  const now = useServerNow();
  const query = useSchedule(isSelected ? {clubId} : null);
  const tournaments = query.data?.pages.flatMap(page => page.items);

  return {
    query,
    ...getPagingProps(query),
    items: tournaments?.map((tournament, index) => ({
      key: tournament.id,
      content: (
        <ScheduleRow
          tournament={tournament}
          previous={tournaments[index - 1]}
          now={now}
          hasClubName={false}
        />
      ),
    })),
    empty: (
      <EmptyState
        icon={Calendar}
        title={t('tournaments.club.empty')}
        hint={t('tournaments.club.emptyHint')}
      />
    ),
  };
}
