import type {FloorPlayer} from '@finalka/domain/floor/schemas';
import {t} from 'i18next';
import {memo, type ReactElement} from 'react';
import {Pressable, View} from 'react-native';
import {Button} from '../../../../components/Button';
import {PersonAvatar} from '../../../../components/shared/PersonAvatar';
import {Text} from '../../../../components/Text';
import type {RunCommand} from '../../../../hooks/useFloorActions';
import {useIsNarrowWindow} from '../../../../hooks/useIsNarrowWindow';
import {showToast} from '../../../../services/toasts';
import {joinDetails} from '../../../../utils/joinDetails';
import {PlayerStatusTag} from '../../components/PlayerStatusTag';
import type {FloorSheet} from '../../FloorContext';
import {describePlayer} from '../../floorText';
import {getRosterGroup, type RosterGroup} from '../../rosterGroups';

const QUICK_ACTIONS = {
  inPlay: {name: 'eliminatePlayer', labelKey: 'floor.player.out'},
  out: {name: 'reenterPlayer', labelKey: 'floor.player.reentry'},
  absent: {name: 'checkInByName', labelKey: 'floor.player.checkIn'},
} as const;

interface RosterRowProps {
  player: FloorPlayer;
  namesakeLabel: string | undefined;
  /** The group that the list shows, which the player may have just left. */
  listGroup: RosterGroup;
  isReentryOpen: boolean;
  isPending: boolean;
  runCommand: RunCommand;
  openSheet: (sheet: FloorSheet) => void;
}

// A row shows only its own list's action, so a double tap cannot start a different one.
function RowAction({
  player,
  listGroup,
  isReentryOpen,
  isPending,
  runCommand,
}: RosterRowProps): ReactElement | null {
  const isListed =
    player.state !== 'cancelled' && getRosterGroup(player) === listGroup;
  if (!isListed) {
    return <PlayerStatusTag player={player} />;
  }
  if (listGroup === 'out' && !isReentryOpen) {
    return null;
  }
  const {name, labelKey} = QUICK_ACTIONS[listGroup];
  return (
    <Button
      label={t(labelKey)}
      aria-label={`${t(labelKey)}: ${player.displayName}`}
      variant="subtle"
      size="medium"
      disabled={isPending}
      onPress={() =>
        runCommand({name, userId: player.userId}, ({message}) =>
          showToast({tone: 'error', title: player.displayName, message}),
        )
      }
    />
  );
}

/** Both texts keep to one line, so a change of state never changes the row's height. */
export const RosterRow = memo(function RosterRow(
  props: RosterRowProps,
): ReactElement {
  const {player, namesakeLabel, openSheet} = props;
  const isNarrow = useIsNarrowWindow();
  return (
    <View className="flex-row items-center gap-2">
      <Pressable
        role="button"
        className="flex-1 flex-row items-center gap-3 py-2.5 active:opacity-70"
        onPress={() => openSheet({name: 'player', userId: player.userId})}>
        {!isNarrow && <PersonAvatar person={player} size={40} />}
        <View className="flex-1">
          <Text variant="smallStrong" numberOfLines={1}>
            {player.displayName}
          </Text>
          <Text variant="caption" tone="secondary" numberOfLines={1}>
            {joinDetails([
              player.seatNumber === null && namesakeLabel,
              describePlayer(player),
            ])}
          </Text>
        </View>
      </Pressable>
      <RowAction {...props} />
    </View>
  );
});
