import type {LogEntry} from '@finalka/domain/floor/schemas';
import DocumentText from 'iconsax-react-nativejs/dist/esm/DocumentText';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {EmptyState} from '../../components/EmptyState';
import {PagedList} from '../../components/PagedList';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {useFloorLog, useUndoFloorAction} from '../../hooks/useFloor';
import {useTournament} from '../../hooks/useTournaments';
import type {ScreenProps} from '../../navigation/types';
import {formatZonedTime} from '../../utils/format';
import {joinDetails} from '../../utils/joinDetails';
import {describeAction} from './floorText';

interface LogRowProps {
  entry: LogEntry;
  timeZone: string;
  onUndo: () => void;
}

function LogRow({entry, timeZone, onUndo}: LogRowProps): ReactElement {
  const {t} = useTranslation();
  const description = describeAction(entry, timeZone);
  return (
    <View className="min-h-14 flex-row items-center gap-2 py-2.5">
      <View className="flex-1">
        <Text
          variant="smallStrong"
          tone={entry.undoneAt ? 'secondary' : 'primary'}
          className={entry.undoneAt ? 'line-through' : 'no-underline'}>
          {description}
        </Text>
        <Text variant="caption" tone="secondary">
          {joinDetails([
            formatZonedTime(entry.createdAt, timeZone),
            entry.actorName,
          ])}
        </Text>
        {entry.undoneAt && (
          <Text variant="caption" tone="warning">
            {joinDetails([
              t('floor.log.undoneAt', {
                time: formatZonedTime(entry.undoneAt, timeZone),
              }),
              entry.undoneByName,
            ])}
          </Text>
        )}
      </View>
      {entry.canUndo && (
        <Button
          label={t('floor.undo')}
          aria-label={`${t('floor.undo')}: ${description}`}
          variant="subtle"
          size="small"
          onPress={onUndo}
        />
      )}
    </View>
  );
}

function LogList({
  tournamentId,
  timeZone,
}: {
  tournamentId: string;
  timeZone: string;
}): ReactElement {
  const {t} = useTranslation();
  const logQuery = useFloorLog(tournamentId);
  const undo = useUndoFloorAction();
  // New entries push the rows down, so an undo here is confirmed first.
  const [selectedEntry, setSelectedEntry] = useState<LogEntry | null>(null);
  const closeSheet = (): void => setSelectedEntry(null);

  function describeUndo(entry: LogEntry): string {
    const action = describeAction(entry, timeZone);
    return entry.kind === 'release'
      ? t('floor.log.undoRelease', {action})
      : action;
  }

  return (
    <>
      <PagedList
        query={logQuery}
        isGrouped
        getKey={entry => String(entry.id)}
        renderItem={entry => (
          <LogRow
            entry={entry}
            timeZone={timeZone}
            onUndo={() => setSelectedEntry(entry)}
          />
        )}
        empty={
          <EmptyState
            icon={DocumentText}
            title={t('floor.log.empty')}
            hint={t('floor.log.emptyHint')}
          />
        }
      />
      <ConfirmSheet
        isOpen={selectedEntry !== null}
        onClose={closeSheet}
        title={t('floor.log.undoTitle')}
        message={selectedEntry ? describeUndo(selectedEntry) : ''}
        confirmLabel={t('floor.log.undoConfirm')}
        cancelLabel={t('floor.log.undoCancel')}
        isLoading={undo.isPending}
        onConfirm={() =>
          selectedEntry &&
          undo.mutate(
            {params: {id: tournamentId, entryId: selectedEntry.id}},
            {onSettled: closeSheet},
          )
        }
      />
    </>
  );
}

export function FloorLogScreen({route}: ScreenProps<'FloorLog'>): ReactElement {
  const {t} = useTranslation();
  const tournamentQuery = useTournament(route.params.tournamentId);
  return (
    <Screen
      title={t('floor.log.title')}
      body={tournamentQuery.data ? 'fixed' : 'scroll'}>
      <QueryView query={tournamentQuery}>
        {({id, timeZone}) => <LogList tournamentId={id} timeZone={timeZone} />}
      </QueryView>
    </Screen>
  );
}
