import {isReentryOpen, listFreePlaces} from '@finalka/domain/floor/places';
import {findPlayer} from '@finalka/domain/floor/roster';
import type {FloorPlayer} from '@finalka/domain/floor/schemas';
import ArrowRotateLeft from 'iconsax-react-nativejs/dist/esm/ArrowRotateLeft';
import UserRemove from 'iconsax-react-nativejs/dist/esm/UserRemove';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../../components/Button';
import {ListRow} from '../../../../components/ListRow';
import {Sheet} from '../../../../components/Sheet';
import {Text} from '../../../../components/Text';
import {formatPlace, formatZonedTime} from '../../../../utils/format';
import {joinDetails} from '../../../../utils/joinDetails';
import {useFloorContext} from '../../FloorContext';
import {describePlayer} from '../../floorText';
import {getRosterGroup} from '../../rosterGroups';
import {AbsentActions} from './AbsentActions';
import {MoveRow} from './MoveRow';
import {PlaceForm} from './PlaceForm';

interface PlayerProps {
  player: FloorPlayer;
}

function InPlayActions({player}: PlayerProps): ReactElement {
  const {t} = useTranslation();
  const {floor, closeAndRun} = useFloorContext();
  const {userId} = player;
  const nextPlace = listFreePlaces(floor).at(-1) ?? 1;
  return (
    <>
      <View>
        <PlaceForm player={player} />
        {floor.seating && <MoveRow player={player} />}
        <ListRow
          icon={UserRemove}
          title={t('floor.player.checkOut')}
          subtitle={t('floor.player.checkOutHint')}
          trailing={null}
          onPress={() => closeAndRun({name: 'checkOutPlayer', userId})}
        />
      </View>
      <Button
        label={
          nextPlace === 1
            ? t('floor.player.win')
            : t('floor.player.outInPlace', {place: formatPlace(nextPlace)})
        }
        variant="inverse"
        onPress={() => closeAndRun({name: 'eliminatePlayer', userId})}
      />
    </>
  );
}

function OutActions({player}: PlayerProps): ReactElement {
  const {t} = useTranslation();
  const {floor, now, closeAndRun} = useFloorContext();
  const {userId} = player;
  return (
    <>
      <View>
        <PlaceForm player={player} />
        <ListRow
          icon={ArrowRotateLeft}
          title={t('floor.player.reinstate')}
          subtitle={t('floor.player.reinstateHint')}
          trailing={null}
          onPress={() => closeAndRun({name: 'reinstatePlayer', userId})}
        />
      </View>
      {isReentryOpen(floor.tournament, now) && (
        <Button
          label={t('floor.player.reentry')}
          onPress={() => closeAndRun({name: 'reenterPlayer', userId})}
        />
      )}
    </>
  );
}

const ACTIONS_BY_GROUP = {
  inPlay: InPlayActions,
  out: OutActions,
  absent: AbsentActions,
};

function PlayerDetails({player}: PlayerProps): ReactElement {
  const {t} = useTranslation();
  const {timeZone} = useFloorContext().floor.tournament;
  const Actions = ACTIONS_BY_GROUP[getRosterGroup(player)];
  return (
    <>
      <Text variant="small" tone="secondary">
        {joinDetails([
          describePlayer(player),
          player.checkedInAt &&
            t('floor.player.arrivedAt', {
              time: formatZonedTime(player.checkedInAt, timeZone),
            }),
        ])}
      </Text>
      <Actions player={player} />
    </>
  );
}

export function PlayerSheet(): ReactElement {
  const {floor, sheet, closeSheet} = useFloorContext();
  const player =
    sheet?.name === 'player' ? findPlayer(floor, sheet.userId) : undefined;
  return (
    <Sheet
      isOpen={player !== undefined}
      onClose={closeSheet}
      title={player?.displayName ?? ''}>
      {player && <PlayerDetails key={player.userId} player={player} />}
    </Sheet>
  );
}
