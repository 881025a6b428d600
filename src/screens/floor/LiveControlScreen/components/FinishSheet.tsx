import {
  canFinish,
  finishTournament,
  listFinishWarnings,
} from '@finalka/domain/floor/finish';
import {countCheckedIn} from '@finalka/domain/floor/roster';
import type {Floor, FloorPlayer} from '@finalka/domain/floor/schemas';
import {calculatePoints} from '@finalka/domain/rating/points';
import {useQueryClient} from '@tanstack/react-query';
import Danger from 'iconsax-react-nativejs/dist/esm/Danger';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../../components/Button';
import {ListRow} from '../../../../components/ListRow';
import {ListSheet} from '../../../../components/ListSheet';
import {Notice} from '../../../../components/Notice';
import {PersonAvatar} from '../../../../components/shared/PersonAvatar';
import {Tag} from '../../../../components/Tag';
import {Text} from '../../../../components/Text';
import {formatPointsSum} from '../../../../utils/formatPointsSum';
import {joinDetails} from '../../../../utils/joinDetails';
import {useFloorContext} from '../../FloorContext';
import {describePlayer} from '../../floorText';
import {listGroupPlayers} from '../../rosterGroups';
import {NumberBadge} from './NumberBadge';

function FinishNotices({floor}: {floor: Floor}): ReactElement {
  const {t} = useTranslation();
  const {openSheet} = useFloorContext();
  const playerCount = countCheckedIn(floor);
  if (!canFinish(floor)) {
    return (
      <Notice
        tone="error"
        message={t(
          playerCount === 0
            ? 'floor.finish.noPlayers'
            : 'floor.finish.placesMissing',
        )}
      />
    );
  }
  const warnings = listFinishWarnings(floor);
  const noShowCount = floor.players.length - playerCount;
  return (
    <>
      {warnings.length > 0 && (
        <Notice
          tone="warning"
          icon={Danger}
          message={warnings
            .map(warning => t(`floor.finish.warnings.${warning}`))
            .join('\n')}
          action={
            warnings.some(warning => warning !== 'unrated')
              ? {
                  label: t('floor.finish.markFinalists'),
                  onPress: () => openSheet({name: 'finalTable'}),
                }
              : undefined
          }
        />
      )}
      {floor.tournament.seasonId === null && !warnings.includes('unrated') && (
        <Notice message={t('floor.finish.noSeason')} />
      )}
      <Text variant="caption" tone="secondary">
        {joinDetails([
          t('floor.finish.playerCount', {count: playerCount}),
          noShowCount > 0 &&
            t('floor.finish.noShowCount', {count: noShowCount}),
        ])}
      </Text>
    </>
  );
}

function ResultRow({
  player,
  playerCount,
}: {
  player: FloorPlayer;
  playerCount: number;
}): ReactElement {
  const {t} = useTranslation();
  const {openSheet} = useFloorContext();
  const {userId, displayName, place, finalTable} = player;
  const openPlayerSheet = (): void => openSheet({name: 'player', userId});
  if (place === null) {
    return (
      <ListRow
        leading={<PersonAvatar person={player} size={40} />}
        title={displayName}
        subtitle={describePlayer(player)}
        onPress={openPlayerSheet}
      />
    );
  }
  const points = calculatePoints({
    place,
    playerCount,
    finalTable,
  });
  return (
    <ListRow
      leading={<NumberBadge value={place} />}
      title={displayName}
      subtitle={formatPointsSum(points)}
      onPress={openPlayerSheet}
      trailing={
        points.total > 0 ? (
          <Tag label={`+${points.total}`} tone="lime" />
        ) : (
          <Tag label={t('floor.finish.noPoints')} />
        )
      }
    />
  );
}

/** A preview of the results, or the players who still need a place. */
function listPreviewRows(floor: Floor): FloorPlayer[] {
  return canFinish(floor)
    ? listGroupPlayers(finishTournament(floor), 'out')
    : listGroupPlayers(floor, 'inPlay');
}

export function FinishSheet(): ReactElement {
  const {t} = useTranslation();
  const queryClient = useQueryClient();
  const {floor, sheet, closeSheet, runCommand, pendingCommands} =
    useFloorContext();
  const isOpen = sheet?.name === 'finish';
  const playerCount = countCheckedIn(floor);

  async function confirmFinish(): Promise<void> {
    if (await runCommand({name: 'finishTournament'})) {
      // A result changes the schedule, the rating, profiles and the club's figures.
      await queryClient.invalidateQueries();
    }
  }

  return (
    <ListSheet
      isOpen={isOpen}
      onClose={closeSheet}
      title={t('floor.finish.title')}
      header={<FinishNotices floor={floor} />}
      items={isOpen ? listPreviewRows(floor) : []}
      getKey={player => player.userId}
      renderItem={player => (
        <ResultRow player={player} playerCount={playerCount} />
      )}
      empty={<></>}
      footer={
        <>
          <Text variant="caption" tone="secondary" className="text-center">
            {t('floor.finish.correctionHint')}
          </Text>
          <Button
            label={t('floor.finish.confirm')}
            disabled={!canFinish(floor)}
            isLoading={pendingCommands.length > 0}
            onPress={confirmFinish}
          />
        </>
      }
    />
  );
}
