import Cup from 'iconsax-react-nativejs/dist/esm/Cup';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {PagedList} from '../../components/PagedList';
import {ResultNotice} from '../../components/rating/ResultNotice';
import {ResultRow} from '../../components/rating/ResultRow';
import {Screen} from '../../components/Screen';
import {useResults} from '../../hooks/useResults';
import {useTournamentUpdates} from '../../hooks/useTournamentUpdates';
import type {ScreenProps} from '../../navigation/types';

export function ResultsScreen({route}: ScreenProps<'Results'>): ReactElement {
  const {t} = useTranslation();
  const {tournamentId} = route.params;
  const resultsQuery = useResults(tournamentId);
  const {summary, ownResult} = resultsQuery.data?.pages[0] ?? {};
  useTournamentUpdates(tournamentId, ['listResults']);
  return (
    <Screen title={t('results.title')} body="fixed">
      <PagedList
        query={resultsQuery}
        isGrouped
        getKey={result => result.userId}
        renderItem={result =>
          summary && (
            <ResultRow result={result} playerCount={summary.playerCount} />
          )
        }
        isItemHighlighted={result => result.userId === ownResult?.userId}
        header={summary && <ResultNotice summary={summary} />}
        empty={<EmptyState icon={Cup} title={t('results.notFinished')} />}
      />
    </Screen>
  );
}
