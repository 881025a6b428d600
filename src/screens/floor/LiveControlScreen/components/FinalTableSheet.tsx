import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../../components/Button';
import {CheckMark} from '../../../../components/Checkbox';
import {ListRow} from '../../../../components/ListRow';
import {ListSheet} from '../../../../components/ListSheet';
import {PersonAvatar} from '../../../../components/shared/PersonAvatar';
import {Text} from '../../../../components/Text';
import {useFloorContext} from '../../FloorContext';
import {describePlayer} from '../../floorText';
import {useSheetState} from '../../hooks/useSheetState';
import {listGroupPlayers} from '../../rosterGroups';
import {USUAL_TABLE_SIZE} from '../nextSteps';

export function FinalTableSheet(): ReactElement {
  const {t} = useTranslation();
  const {floor, sheet, closeSheet, runCommand, pendingCommands} =
    useFloorContext();
  const isOpen = sheet?.name === 'finalTable';
  const [editedIds, setEditedIds] = useSheetState<string[] | null>(null);
  const playersInPlay = isOpen ? listGroupPlayers(floor, 'inPlay') : [];
  const players = isOpen
    ? [...playersInPlay, ...listGroupPlayers(floor, 'out')]
    : [];
  const userIds = players
    .filter(player => editedIds?.includes(player.userId) ?? player.finalTable)
    .map(player => player.userId);
  // Once the places are decided, the finalists are the top of the results.
  const isDecided = playersInPlay.length <= 1 && players.length > 1;
  const suggestedPlayers = isDecided
    ? players.slice(0, floor.seating?.tableSize ?? USUAL_TABLE_SIZE)
    : playersInPlay;

  function togglePlayer(userId: string): void {
    setEditedIds(
      userIds.includes(userId)
        ? userIds.filter(id => id !== userId)
        : [...userIds, userId],
    );
  }

  async function saveFinalists(): Promise<void> {
    if (await runCommand({name: 'setFinalTable', userIds})) {
      closeSheet();
    }
  }

  return (
    <ListSheet
      isOpen={isOpen}
      onClose={closeSheet}
      title={t('floor.finalTable.title')}
      header={
        <View>
          <Text variant="small" tone="secondary">
            {t('floor.finalTable.alertHint')}
          </Text>
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <Text variant="smallStrong">
              {t('floor.finalTable.marked', {playerCount: userIds.length})}
            </Text>
            <Button
              label={
                isDecided
                  ? t('floor.finalTable.markTop', {
                      playerCount: suggestedPlayers.length,
                    })
                  : t('floor.finalTable.markInPlay')
              }
              variant="tonal"
              size="small"
              onPress={() =>
                setEditedIds(suggestedPlayers.map(player => player.userId))
              }
            />
          </View>
        </View>
      }
      items={players}
      getKey={player => player.userId}
      renderItem={player => (
        <ListRow
          role="checkbox"
          aria-checked={userIds.includes(player.userId)}
          leading={<PersonAvatar person={player} size={40} />}
          title={player.displayName}
          subtitle={describePlayer({...player, finalTable: false})}
          trailing={<CheckMark isChecked={userIds.includes(player.userId)} />}
          onPress={() => togglePlayer(player.userId)}
        />
      )}
      footer={
        <Button
          label={t('common.save')}
          isLoading={pendingCommands.length > 0}
          onPress={saveFinalists}
        />
      }
    />
  );
}
