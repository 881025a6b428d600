import type {ClubSummary} from '@finalka/domain/clubs/schemas';
import {addDays, toClubTime} from '@finalka/domain/common/clubTime';
import {MINUTE_MS} from '@finalka/domain/common/duration';
import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Tag} from '../../../components/Tag';
import {Text} from '../../../components/Text';
import {useServerNow} from '../../../hooks/useServerNow';
import {formatDay, formatZoneIfDifferent} from '../../../utils/format';

export function NextTournamentLine({
  club: {nextTournament, timeZone},
}: {
  club: ClubSummary;
}): ReactElement {
  const {t} = useTranslation();
  const today = toClubTime(useServerNow(MINUTE_MS), timeZone).day;
  if (!nextTournament) {
    return (
      <Tag
        icon={Calendar}
        label={t('clubs.catalogue.noTournaments')}
        className="self-start"
      />
    );
  }

  const {day, time} = toClubTime(nextTournament.startAt, timeZone);
  const relativeDayNames = {
    [today]: t('clubs.catalogue.today'),
    [addDays(today, 1)]: t('clubs.catalogue.tomorrow'),
  };
  const dayName = relativeDayNames[day] ?? formatDay(day, 'short');
  const zoneName = formatZoneIfDifferent(nextTournament.startAt, timeZone);
  return (
    <View className="flex-row items-center gap-2">
      <Tag
        icon={Calendar}
        tone={day === today ? 'lime' : 'violet'}
        label={[`${dayName}, ${time}`, zoneName].filter(Boolean).join(' ')}
      />
      <Text variant="small" numberOfLines={1} className="flex-1">
        {nextTournament.title}
      </Text>
    </View>
  );
}
