import {eliminatePlayer} from '@finalka/domain/floor/places';
import {findPlayer, isInPlay} from '@finalka/domain/floor/roster';
import type {ActionResult, Floor} from '@finalka/domain/floor/schemas';
import {useNavigation} from '@react-navigation/native';
import {useMemo, useState, type ReactElement, type ReactNode} from 'react';
import {
  useFloorActions,
  type FloorCommand,
} from '../../../hooks/useFloorActions';
import {useServerNow} from '../../../hooks/useServerNow';
import {FloorContext, type FloorSheet} from '../FloorContext';

/** A one-tap elimination shows at once. Other commands wait for the server, which may draw a seat or reject them. */
function previewCommand(floor: Floor, command: FloorCommand): Floor {
  if (command.name !== 'eliminatePlayer' || command.place) {
    return floor;
  }
  const player = findPlayer(floor, command.userId);
  return player && isInPlay(player) ? eliminatePlayer(floor, command) : floor;
}

interface FloorProviderProps {
  floor: Floor;
  onResult: (result: ActionResult) => void;
  children: ReactNode;
}

/** Gives its children the floor and its commands. */
export function FloorProvider({
  floor,
  onResult,
  children,
}: FloorProviderProps): ReactElement {
  const navigation = useNavigation();
  const {runCommand, pendingCommands} = useFloorActions(
    floor.tournament.id,
    onResult,
  );
  const now = new Date(
    Math.max(useServerNow().getTime(), Date.parse(floor.tournament.updatedAt)),
  );
  const [sheet, setSheet] = useState<FloorSheet | null>(null);
  const shownFloor = useMemo(
    () => pendingCommands.reduce(previewCommand, floor),
    [floor, pendingCommands],
  );

  function closeAndRun(command: FloorCommand): void {
    setSheet(null);
    void runCommand(command);
  }

  function openTournamentForm(): void {
    setSheet(null);
    navigation.navigate('TournamentForm', {tournamentId: floor.tournament.id});
  }

  return (
    <FloorContext
      value={{
        floor: shownFloor,
        now,
        runCommand,
        pendingCommands,
        sheet,
        openSheet: setSheet,
        closeSheet: () =>
          setSheet(currentSheet =>
            currentSheet === sheet ? null : currentSheet,
          ),
        openTournamentForm,
        closeAndRun,
      }}>
      {children}
    </FloorContext>
  );
}
