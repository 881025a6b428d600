import {canClubCorrect} from '@finalka/domain/results/corrections';
import type {ResultsPage, ResultSummary} from '@finalka/domain/results/schemas';
import type {Tournament} from '@finalka/domain/tournaments/schemas';
import {useNavigation} from '@react-navigation/native';
import Edit2 from 'iconsax-react-nativejs/dist/esm/Edit2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useResults} from '../../hooks/useResults';
import {useServerNow} from '../../hooks/useServerNow';
import {useTournamentUpdates} from '../../hooks/useTournamentUpdates';
import {Button} from '../Button';
import {QueryView} from '../QueryView';
import {SectionHeader} from '../SectionHeader';
import {OwnResultCard} from './OwnResultCard';
import {PlayerGroup} from './PlayerGroup';
import {ResultNotice} from './ResultNotice';
import {ResultRow} from './ResultRow';

const PREVIEW_PLACE_COUNT = 10;

interface TournamentProps {
  tournament: Tournament;
}

function CorrectionButton({
  tournament,
  summary,
}: TournamentProps & {summary: ResultSummary}): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser().data;
  const now = useServerNow();
  const canCorrect =
    user?.role === 'moderator' ||
    (user?.clubId === tournament.clubId &&
      canClubCorrect(summary.finishedAt, now));
  if (!canCorrect || summary.voidedAt) {
    return null;
  }
  return (
    <Button
      variant="outline"
      icon={Edit2}
      label={t('results.correct')}
      onPress={() =>
        navigation.navigate('ResultCorrection', {tournamentId: tournament.id})
      }
    />
  );
}

/** The top places, followed by the user's own if it is lower. */
function ResultsPreview({
  tournament,
  page: {items, summary, ownResult},
}: TournamentProps & {page: ResultsPage}): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  if (!summary) {
    return null;
  }
  const topResults = items.slice(0, PREVIEW_PLACE_COUNT);
  const showAllAction = {
    label: t('common.showAll'),
    onPress: () =>
      navigation.navigate('Results', {tournamentId: tournament.id}),
  };
  return (
    <View className="gap-3">
      {ownResult && !summary.voidedAt && (
        <OwnResultCard result={ownResult} playerCount={summary.playerCount} />
      )}
      <SectionHeader
        title={t('results.title')}
        action={
          summary.playerCount > PREVIEW_PLACE_COUNT ? showAllAction : undefined
        }
      />
      <ResultNotice summary={summary} />
      <PlayerGroup
        players={
          ownResult && ownResult.place > PREVIEW_PLACE_COUNT
            ? [...topResults, ownResult]
            : topResults
        }
        renderRow={result => (
          <ResultRow result={result} playerCount={summary.playerCount} />
        )}
      />
      <CorrectionButton tournament={tournament} summary={summary} />
    </View>
  );
}

function FinishedResults({tournament}: TournamentProps): ReactElement {
  const resultsQuery = useResults(tournament.id);
  useTournamentUpdates(tournament.id, ['listResults']);
  return (
    <QueryView isSection query={resultsQuery}>
      {({pages: [page]}) =>
        page && <ResultsPreview tournament={tournament} page={page} />
      }
    </QueryView>
  );
}

export function TournamentResults({
  tournament,
}: TournamentProps): ReactElement | null {
  return tournament.status === 'finished' ? (
    <FinishedResults tournament={tournament} />
  ) : null;
}
