import type {PassSummary} from '@finalka/domain/floor/schemas';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../../components/Button';
import {
  useCheckOutPlayer,
  useUndoFloorAction,
} from '../../../../hooks/useFloor';
import {showToast} from '../../../../services/toasts';

interface UndoCheckInButtonProps {
  pass: PassSummary;
  /** The log entry, when known. Undoing it also cancels a walk-in's registration. */
  entryId: number | undefined;
  onUndone: () => void;
}

export function UndoCheckInButton({
  pass: {tournamentId, userId, displayName},
  entryId,
  onUndone,
}: UndoCheckInButtonProps): ReactElement {
  const {t} = useTranslation();
  const undoAction = useUndoFloorAction();
  const checkOutPlayer = useCheckOutPlayer();

  function handleSuccess(): void {
    showToast({
      tone: 'info',
      message: t('floor.log.kinds.check_out', {name: displayName}),
    });
    onUndone();
  }

  function undoCheckIn(): void {
    const options = {onSuccess: handleSuccess};
    if (entryId === undefined) {
      checkOutPlayer.mutate(
        {params: {id: tournamentId}, body: {userId}},
        options,
      );
    } else {
      undoAction.mutate({params: {id: tournamentId, entryId}}, options);
    }
  }

  return (
    <Button
      label={t('floor.undo')}
      variant="subtle"
      isLoading={undoAction.isPending || checkOutPlayer.isPending}
      onPress={undoCheckIn}
    />
  );
}
