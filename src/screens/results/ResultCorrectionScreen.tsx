import {matchesSearch} from '@finalka/domain/common/searchText';
import {areFinalistsOnTop} from '@finalka/domain/floor/finish';
import {calculatePoints} from '@finalka/domain/rating/points';
import type {PlayerResult} from '@finalka/domain/results/schemas';
import SearchNormal1 from 'iconsax-react-nativejs/dist/esm/SearchNormal1';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {PagedList} from '../../components/PagedList';
import {RankedPlayerRow} from '../../components/rating/RankedPlayerRow';
import {Screen} from '../../components/Screen';
import {SearchField} from '../../components/SearchField';
import {DiscardGuard} from '../../components/shared/DiscardGuard';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useCorrectResults, useVoidResults} from '../../hooks/useResults';
import type {ScreenProps} from '../../navigation/types';
import {showToast} from '../../services/toasts';
import {formatPlace} from '../../utils/format';
import {joinDetails} from '../../utils/joinDetails';
import {PlaceEditor} from './components/PlaceEditor';
import {ReasonSheet} from './components/ReasonSheet';
import {useCorrectionDraft} from './hooks/useCorrectionDraft';

export function ResultCorrectionScreen({
  navigation,
  route,
}: ScreenProps<'ResultCorrection'>): ReactElement {
  const {t} = useTranslation();
  const params = {id: route.params.tournamentId};
  const {query, order, replacedResults, applyChanges, buildPlaces} =
    useCorrectionDraft(params.id);
  const isModerator = useCurrentUser().data?.role === 'moderator';
  const correctResults = useCorrectResults();
  const voidResults = useVoidResults();
  const [searchText, setSearchText] = useState('');
  const [editedPlayer, setEditedPlayer] = useState<PlayerResult | null>(null);
  const [openSheet, setOpenSheet] = useState<'correction' | 'void' | null>(
    null,
  );
  const hasChanges = replacedResults.size > 0;
  const isSubmitted = [correctResults, voidResults].some(
    ({isPending, isSuccess}) => isPending || isSuccess,
  );
  const closeSheet = (): void => setOpenSheet(null);

  function leaveScreen(): void {
    closeSheet();
    showToast({tone: 'success', message: t('results.recalculated')});
    navigation.goBack();
  }

  function renderResult(result: PlayerResult): ReactElement {
    const savedPlace =
      replacedResults.get(result.userId)?.place ?? result.place;
    const details = [
      savedPlace !== result.place &&
        t('results.correction.was', {place: formatPlace(savedPlace)}),
      result.finalTable && t('results.correction.finalTable'),
    ];
    return (
      <RankedPlayerRow
        player={result}
        rank={result.place}
        points={
          calculatePoints({...result, playerCount: order.placements.length})
            .total
        }
        subtitle={joinDetails(details)}
        onPress={() => setEditedPlayer(result)}
      />
    );
  }

  return (
    <Screen
      title={t('results.correction.title')}
      body="fixed"
      footer={
        <>
          <Button
            label={t('common.save')}
            disabled={!hasChanges}
            onPress={() => setOpenSheet('correction')}
          />
          {isModerator && (
            <Button
              variant="outline"
              label={t('results.void.open')}
              onPress={() => setOpenSheet('void')}
            />
          )}
        </>
      }>
      <PagedList
        query={query}
        items={order.placements.filter(({displayName}) =>
          matchesSearch(displayName, searchText),
        )}
        isGrouped
        getKey={result => result.userId}
        renderItem={renderResult}
        isItemHighlighted={result => replacedResults.has(result.userId)}
        header={
          <>
            <Text variant="small" tone="secondary">
              {t('results.correction.hint')}
            </Text>
            <SearchField
              label={t('results.correction.search')}
              value={searchText}
              onChangeText={setSearchText}
            />
          </>
        }
        empty={
          !query.hasNextPage && (
            <EmptyState
              icon={SearchNormal1}
              title={t(searchText ? 'kit.nothingFound' : 'results.notFinished')}
            />
          )
        }
      />
      <Sheet
        isOpen={editedPlayer !== null}
        onClose={() => setEditedPlayer(null)}
        title={editedPlayer?.displayName ?? ''}>
        {editedPlayer && (
          <PlaceEditor
            key={editedPlayer.userId}
            player={editedPlayer}
            order={order}
            onApply={changes => {
              applyChanges(changes);
              setEditedPlayer(null);
            }}
          />
        )}
      </Sheet>
      <ReasonSheet
        action="correction"
        isOpen={openSheet === 'correction'}
        isLoading={correctResults.isPending}
        warning={
          areFinalistsOnTop(order.placements)
            ? undefined
            : t('floor.finish.warnings.finalistsNotOnTop')
        }
        onSubmit={reason =>
          correctResults.mutate(
            {params, body: {places: buildPlaces(), reason}},
            {onSuccess: leaveScreen},
          )
        }
        onClose={closeSheet}
      />
      <ReasonSheet
        action="void"
        isOpen={openSheet === 'void'}
        isLoading={voidResults.isPending}
        onSubmit={reason =>
          voidResults.mutate({params, body: {reason}}, {onSuccess: leaveScreen})
        }
        onClose={closeSheet}
      />
      <DiscardGuard hasUnsavedInput={hasChanges && !isSubmitted} />
    </Screen>
  );
}
