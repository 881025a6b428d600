import {ApiError} from '@finalka/domain/api/errors';
import {
  applyClockCommand,
  applyStructure,
} from '@finalka/domain/live/changeClock';
import type {liveRoutes} from '@finalka/domain/live/routes';
import {runTransaction} from '../database/transaction';
import type {ServerModule} from '../serverModule';
import {createBoardLink, findBoardToken, revokeBoardLink} from './boardLinks';
import {liveFrameHandlers} from './frameHandlers';
import {listPresets, resetPreset, savePreset} from './presets';
import {getBoard, getLiveState} from './queries';
import {runClockAction} from './runClockAction';

export const liveModule: ServerModule<typeof liveRoutes> = {
  routes: {
    getLiveState: ({sql}, {params, actor}) =>
      getLiveState(sql, params.id, actor.userId),

    setClockStructure: (
      context,
      {params, actor, body: {structure, actionId}},
    ) =>
      runClockAction(
        context,
        {
          tournamentId: params.id,
          actorId: actor.userId,
          kind: 'clock_structure',
          actionId,
        },
        (clock, now) => applyStructure(clock, structure, now),
      ),
    removeClock: (context, {params, actor}) =>
      runClockAction(
        context,
        {
          tournamentId: params.id,
          actorId: actor.userId,
          kind: 'clock_structure',
        },
        () => null,
      ),
    controlClock: (context, {params, actor, body: {command, actionId}}) =>
      runClockAction(
        context,
        {
          tournamentId: params.id,
          actorId: actor.userId,
          kind: `clock_${command.type}`,
          actionId,
        },
        (clock, now) => {
          if (!clock) {
            throw new ApiError('clock_not_set_up');
          }
          return applyClockCommand(clock, command, now);
        },
      ),

    listClockPresets: ({sql}, {actor}) => listPresets(sql, actor),
    saveClockPreset: ({sql}, {actor, params, body}) =>
      savePreset(sql, actor, params.code, body.structure),
    resetClockPreset: ({sql}, {actor, params}) =>
      resetPreset(sql, actor, params.code),

    getBoardLink: async ({sql}, {params}) => ({
      token: await findBoardToken(sql, params.id),
    }),
    createBoardLink: (context, {params, actor}) =>
      runTransaction(context, transaction =>
        createBoardLink(transaction, params.id, actor.userId),
      ),
    revokeBoardLink: (context, {params, actor}) =>
      runTransaction(context, transaction =>
        revokeBoardLink(transaction, params.id, actor.userId),
      ),
    getBoard: ({sql}, {params, language}) =>
      getBoard(sql, params.token, language),
  },
  frames: liveFrameHandlers,
};
