import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useServerNow} from '../../hooks/useServerNow';
import {useSchedule} from '../../hooks/useTournaments';
import {NextPageButton} from '../clubs/NextPageButton';
import {EmptyState} from '../EmptyState';
import {QueryView} from '../QueryView';
import {ScheduleRow} from './ScheduleRow';

// The rows are not virtualised, because they sit in the club screen's own scroll view.
const PAGE_SIZE = 10;

export function ClubSchedule({clubId}: {clubId: string}): ReactElement {
  const {t} = useTranslation();
  const now = useServerNow();
  const scheduleQuery = useSchedule({clubId, limit: PAGE_SIZE});
  const tournaments =
    scheduleQuery.data?.pages.flatMap(page => page.items) ?? [];

  return (
    <QueryView query={scheduleQuery}>
      {() => (
        <View className="gap-3">
          {tournaments.length === 0 && (
            <EmptyState
              icon={Calendar}
              title={t('tournaments.club.empty')}
              hint={t('tournaments.club.emptyHint')}
            />
          )}
          {tournaments.map((tournament, index) => (
            <ScheduleRow
              key={tournament.id}
              tournament={tournament}
              previous={tournaments[index - 1]}
              now={now}
              hasClubName={false}
            />
          ))}
          <NextPageButton query={scheduleQuery} />
        </View>
      )}
    </QueryView>
  );
}
