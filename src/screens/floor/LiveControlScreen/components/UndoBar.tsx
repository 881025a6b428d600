import type {ActionResult} from '@finalka/domain/floor/schemas';
import CloudCross from 'iconsax-react-nativejs/dist/esm/CloudCross';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../../components/Button';
import {Icon} from '../../../../components/Icon';
import {Spinner} from '../../../../components/Spinner';
import {Text} from '../../../../components/Text';
import {useIsOnline} from '../../../../hooks/useAppStatus';
import {useUndoFloorAction} from '../../../../hooks/useFloor';
import {useFloorContext} from '../../FloorContext';
import {describeAction, describeCheckInWindow} from '../../floorText';

/**
 * This device's latest action, never another admin's. The bar keeps its size when there is nothing to undo,
 * so that no layout shift causes an accidental press.
 */
export function UndoBar({
  lastResult,
}: {
  lastResult: ActionResult | null;
}): ReactElement {
  const {t} = useTranslation();
  const {
    floor: {tournament},
    now,
    pendingCommands,
  } = useFloorContext();
  const isOnline = useIsOnline();
  const undo = useUndoFloorAction();
  const entry = lastResult?.entry;
  const isUndone =
    undo.isSuccess && undo.variables.params.entryId === entry?.id;
  const isSaving = pendingCommands.length > 0;
  const canUndo = entry && !isUndone && !isSaving && isOnline;

  function getMessage(): string {
    if (!isOnline) {
      return t('floor.offline');
    }
    if (isSaving) {
      return t('floor.saving');
    }
    if (!entry) {
      return describeCheckInWindow(tournament, now);
    }
    const action = describeAction(
      {...entry, playerName: lastResult.player?.displayName ?? null},
      tournament.timeZone,
    );
    return isUndone ? t('floor.undone', {action}) : action;
  }

  return (
    <View className="min-h-12 flex-row items-center gap-2 rounded-2xl bg-primary/[0.08] px-4">
      {!isOnline && <Icon icon={CloudCross} variant="Linear" tone="warning" />}
      <Text
        role="status"
        aria-live="polite"
        variant="small"
        tone={canUndo || !isOnline ? 'primary' : 'secondary'}
        numberOfLines={2}
        className="min-w-0 flex-1">
        {getMessage()}
      </Text>
      {isSaving && <Spinner />}
      {canUndo && (
        <Button
          label={t(entry.kind === 'elimination' ? 'common.undo' : 'floor.undo')}
          variant="text"
          size="small"
          className="-mr-3.5"
          isLoading={undo.isPending}
          onPress={() =>
            undo.mutate({params: {id: tournament.id, entryId: entry.id}})
          }
        />
      )}
    </View>
  );
}
