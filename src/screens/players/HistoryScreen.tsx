import {historyFilterSchema} from '@finalka/domain/players/schemas';
import Cup from 'iconsax-react-nativejs/dist/esm/Cup';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip, ChipRow} from '../../components/Chip';
import {EmptyState} from '../../components/EmptyState';
import {PagedList} from '../../components/PagedList';
import {HistoryRow} from '../../components/rating/HistoryRow';
import {Screen} from '../../components/Screen';
import {useHistory} from '../../hooks/usePlayers';
import type {ScreenProps} from '../../navigation/types';

export function HistoryScreen({
  navigation,
  route,
}: ScreenProps<'History'>): ReactElement {
  const {t} = useTranslation();
  const filter = historyFilterSchema.catch('all').parse(route.params?.filter);
  const historyQuery = useHistory(filter);
  return (
    <Screen title={t('players.history.title')} body="fixed">
      <PagedList
        query={historyQuery}
        isGrouped
        getKey={entry => entry.tournamentId}
        renderItem={entry => <HistoryRow entry={entry} hasClubName />}
        header={
          <ChipRow>
            {historyFilterSchema.options.map(option => (
              <Chip
                key={option}
                label={t(`players.history.${option}`)}
                isSelected={option === filter}
                onPress={() => navigation.setParams({filter: option})}
              />
            ))}
          </ChipRow>
        }
        empty={
          <EmptyState
            icon={Cup}
            title={t(`players.history.empty.${filter}`)}
            hint={t('players.history.emptyHint')}
            action={{
              label: t('players.history.findTournament'),
              onPress: () => navigation.popTo('Tabs', {screen: 'Tournaments'}),
            }}
          />
        }
      />
    </Screen>
  );
}
