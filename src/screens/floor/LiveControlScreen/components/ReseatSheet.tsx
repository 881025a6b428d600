import {isRegistrationOpen} from '@finalka/domain/registrations/rules';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../../components/Button';
import {Notice} from '../../../../components/Notice';
import {Sheet} from '../../../../components/Sheet';
import {Tag} from '../../../../components/Tag';
import {Text} from '../../../../components/Text';
import {useFloorContext, type FloorSheet} from '../../FloorContext';
import {formatSeat} from '../../floorText';

/** Confirms a table break or the final-table draw, then stays open so that staff can read the new seats out. */
export function ReseatSheet(): ReactElement {
  const {t} = useTranslation();
  const {floor, now, sheet, closeSheet, runCommand, pendingCommands} =
    useFloorContext();
  const [completedSheet, setCompletedSheet] = useState<FloorSheet | null>(null);
  const reseat = sheet?.name === 'reseat' ? sheet : null;
  const tableNumber = reseat?.tableNumber;
  const isCompleted = reseat !== null && reseat === completedSheet;
  const players = floor.players
    .filter(player => reseat?.userIds.includes(player.userId))
    .sort(
      (first, second) =>
        Number(first.tableNumber) - Number(second.tableNumber) ||
        Number(first.seatNumber) - Number(second.seatNumber),
    );
  const drawHint = t(
    floor.seating ? 'floor.finalTable.drawHint' : 'floor.finalTable.alertHint',
  );
  const pendingHint = tableNumber ? t('floor.tables.breakHint') : drawHint;

  async function confirmReseat(): Promise<void> {
    const result = await runCommand(
      tableNumber
        ? {name: 'breakTable', tableNumber}
        : {name: 'drawFinalTable'},
    );
    if (result && floor.seating && players.length > 0) {
      setCompletedSheet(reseat);
    } else if (result) {
      closeSheet();
    }
  }

  return (
    <Sheet
      isOpen={reseat !== null}
      onClose={closeSheet}
      title={
        tableNumber
          ? t('floor.tables.table', {tableNumber})
          : t('floor.finalTable.title')
      }
      footer={
        isCompleted ? (
          <Button
            label={t('common.done')}
            variant="inverse"
            onPress={closeSheet}
          />
        ) : (
          <Button
            label={
              tableNumber
                ? t('floor.tables.break', {tableNumber})
                : t('floor.finalTable.draw')
            }
            isLoading={pendingCommands.length > 0}
            onPress={confirmReseat}
          />
        )
      }>
      <Text
        variant="small"
        tone={isCompleted ? 'success' : 'secondary'}
        aria-live="polite">
        {isCompleted ? t('floor.tables.reseated') : pendingHint}
      </Text>
      {reseat?.tableNumber === null &&
        isRegistrationOpen(floor.tournament, now) && (
          <Notice
            tone="warning"
            message={t('floor.finalTable.endsRegistration')}
          />
        )}
      {players.map(player => {
        const seat = formatSeat(player);
        return (
          <View
            key={player.userId}
            className="min-h-7 flex-row items-center gap-2">
            <Text variant="smallStrong" className="min-w-0 flex-1">
              {player.displayName}
            </Text>
            {seat && (
              <Tag label={seat} tone={isCompleted ? 'lime' : 'neutral'} />
            )}
          </View>
        );
      })}
    </Sheet>
  );
}
