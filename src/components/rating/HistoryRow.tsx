import type {HistoryEntry} from '@finalka/domain/players/schemas';
import {useNavigation} from '@react-navigation/native';
import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import Cup from 'iconsax-react-nativejs/dist/esm/Cup';
import People from 'iconsax-react-nativejs/dist/esm/People';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useIsNarrowWindow} from '../../hooks/useIsNarrowWindow';
import {formatClubDate, formatOrdinal} from '../../utils/format';
import type {Glyph} from '../Icon';
import {ListRow} from '../ListRow';
import {Tag} from '../Tag';

function getIcon({place, finalTable, isVoided}: HistoryEntry): Glyph {
  if (isVoided || !finalTable) {
    return Calendar;
  }
  return place === 1 ? Cup : People;
}

export function HistoryRow({
  entry,
  hasClubName = false,
}: {
  entry: HistoryEntry;
  hasClubName?: boolean;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowWindow();
  const place = t('players.history.placeOfTotal', {
    place: formatOrdinal(entry.place),
    total: entry.playerCount,
  });
  const lines = [
    `${place} · ${formatClubDate(entry.startAt, entry.timeZone)}`,
    hasClubName && entry.clubName,
    entry.isVoided
      ? t('results.voided')
      : entry.isCorrected && t('results.corrected'),
  ];
  return (
    <ListRow
      icon={isNarrow ? undefined : getIcon(entry)}
      title={entry.title}
      subtitle={lines.filter(Boolean).join('\n')}
      trailing={
        entry.points > 0 ? (
          <Tag tone="lime" label={`+${entry.points}`} />
        ) : (
          <Tag tone="neutral" label="0" />
        )
      }
      onPress={() =>
        navigation.navigate('TournamentDetail', {
          tournamentId: entry.tournamentId,
        })
      }
    />
  );
}
