import type {
  RouteInput,
  RouteName,
  RouteResponse,
} from '@finalka/domain/api/routes';
import {findPlayer} from '@finalka/domain/floor/roster';
import type {ActionResult, Floor} from '@finalka/domain/floor/schemas';
import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useCallback, useState} from 'react';
import type {RequestError} from '../services/ApiClient';
import {useServerClient} from '../services/ServerClient';
import {invalidateRoutes, showErrorToast} from './useApi';
import {useCommandSender} from './useCommandSender';
import {FLOOR_ROUTES} from './useFloor';

/** The routes that log a floor action, each with its body. */
export type FloorCommand = {
  [Name in RouteName]: RouteResponse<Name> extends ActionResult
    ? RouteInput<Name> extends {body: infer Body}
      ? {name: Name; userId?: string} & Body
      : never
    : never;
}[RouteName];

/** Resolves to null after a failure, which goes to `onError` or to a toast. */
export type RunCommand = (
  command: FloorCommand,
  onError?: (error: RequestError) => void,
) => Promise<ActionResult | null>;

export interface FloorActions {
  runCommand: RunCommand;
  /** Oldest first. A command stays here until the roster on screen includes its effect. */
  pendingCommands: FloorCommand[];
}

function selectCommandTarget(floor: Floor, command: FloorCommand): unknown {
  const {status, lateRegEndAt} = floor.tournament;
  return 'userId' in command
    ? findPlayer(floor, command.userId)
    : {status, lateRegEndAt, seating: floor.seating};
}

export function useFloorActions(
  tournamentId: string,
  onResult: (result: ActionResult) => void,
): FloorActions {
  const {api} = useServerClient();
  const queryClient = useQueryClient();
  const sendOnce = useCommandSender(
    'getFloor',
    tournamentId,
    selectCommandTarget,
  );
  const [pendingCommands, setPendingCommands] = useState<FloorCommand[]>([]);

  const {mutateAsync} = useMutation<ActionResult, RequestError, FloorCommand>({
    // One at a time, because the order of eliminations decides the places.
    scope: {id: `floor:${tournamentId}`},
    mutationFn: command =>
      sendOnce(command, actionId => {
        const {name, ...body} = command;
        return api.call(name, {
          params: {id: tournamentId},
          body: {...body, actionId},
        });
      }),
    async onSuccess(result) {
      onResult(result);
      await invalidateRoutes(queryClient, FLOOR_ROUTES);
    },
    onError: () => void invalidateRoutes(queryClient, FLOOR_ROUTES),
  });

  const runCommand = useCallback<RunCommand>(
    (command, onError = showErrorToast) => {
      setPendingCommands(commands => [...commands, command]);
      return mutateAsync(command)
        .catch((error: RequestError) => {
          onError(error);
          return null;
        })
        .finally(() =>
          setPendingCommands(commands =>
            commands.filter(pending => pending !== command),
          ),
        );
    },
    [mutateAsync],
  );

  return {runCommand, pendingCommands};
}
