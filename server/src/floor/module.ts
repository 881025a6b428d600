import {checkOutPlayer} from '@finalka/domain/floor/door';
import {drawFinalTable, setFinalTable} from '@finalka/domain/floor/finalTable';
import {
  eliminatePlayer,
  reenterPlayer,
  returnToPlay,
} from '@finalka/domain/floor/places';
import {isInPlay, startTournament} from '@finalka/domain/floor/roster';
import type {floorRoutes} from '@finalka/domain/floor/routes';
import {drawMissingSeats, movePlayer} from '@finalka/domain/floor/seats';
import {breakTable, setTables} from '@finalka/domain/floor/tables';
import type {ServerModule} from '../serverModule';
import {getTournament} from '../tournaments/queries';
import {listLogEntries} from './actionLog';
import {admitWalkIn} from './admitWalkIn';
import {checkInByToken, checkInPlayer} from './checkIn';
import {commitFinish} from './commitFinish';
import {moveLateRegistrationEnd, releaseAbsentPlayer} from './doorActions';
import {loadRoster} from './floorStore';
import {applyFloorRule, runFloorAction} from './runFloorAction';
import {undoAction} from './undoAction';
import {listWalkInCandidates} from './walkInCandidates';
import {issueWalkInCode, limitWalkInCodeGuesses} from './walkInCodes';

export const floorModule: ServerModule<typeof floorRoutes> = {
  routes: {
    // One snapshot, so that the status, seats and tables agree with each other.
    getFloor: ({sql}, {params, language}) =>
      sql.begin('isolation level repeatable read read only', async snapshot => {
        const [tournament, roster] = await Promise.all([
          getTournament(snapshot, params.id),
          loadRoster(snapshot, params.id, language),
        ]);
        return {tournament, ...roster};
      }),
    listFloorLog: ({sql}, {params, query, language}) =>
      listLogEntries(sql, params.id, query, language),
    undoFloorAction: (context, request) =>
      runFloorAction(context, {...request, body: {}}, action =>
        undoAction(action, request.params.entryId),
      ),

    checkIn: checkInByToken,
    checkInByName: (context, request) =>
      runFloorAction(context, request, action =>
        checkInPlayer(action, request.body.userId),
      ),
    checkOutPlayer: (context, request) =>
      applyFloorRule(context, request, floor => ({
        kind: 'check_out',
        after: checkOutPlayer(floor, request.body.userId),
      })),
    createWalkInCode: (context, {actor}) =>
      issueWalkInCode(context, actor.userId),
    listWalkInCandidates: ({sql}, request) =>
      listWalkInCandidates(sql, request),
    async admitWalkIn(context, request) {
      const {actor, body} = request;
      if (body.code) {
        await limitWalkInCodeGuesses(context, actor.clubId, body.code);
      }
      return runFloorAction(context, request, action =>
        admitWalkIn(action, body),
      );
    },
    releaseAbsentPlayer: (context, request) =>
      runFloorAction(context, request, action =>
        releaseAbsentPlayer(action, request.body.userId),
      ),
    setLateRegistration: (context, request) =>
      runFloorAction(context, request, action =>
        moveLateRegistrationEnd(action, request.body.lateRegEndAt),
      ),

    startTournament: (context, request) =>
      applyFloorRule(context, request, floor => ({
        kind: 'start',
        after: startTournament(floor),
      })),
    eliminatePlayer: (context, request) =>
      applyFloorRule(context, request, floor => ({
        kind: request.body.place ? 'place' : 'elimination',
        after: eliminatePlayer(floor, request.body),
      })),
    reinstatePlayer: (context, request) =>
      applyFloorRule(context, request, floor => ({
        kind: 'reinstatement',
        after: drawMissingSeats(
          returnToPlay(floor, request.body.userId),
          context.pickRandomIndex,
        ),
      })),
    reenterPlayer: (context, request) =>
      applyFloorRule(context, request, (floor, now) => ({
        kind: 'reentry',
        after: reenterPlayer(
          floor,
          request.body.userId,
          now,
          context.pickRandomIndex,
        ),
      })),
    setFinalTable: (context, request) =>
      applyFloorRule(context, request, floor => ({
        kind: 'final_table',
        after: setFinalTable(floor, request.body.userIds),
        details: {playerCount: new Set(request.body.userIds).size},
      })),
    drawFinalTable: (context, request) =>
      applyFloorRule(context, request, floor => ({
        kind: 'final_draw',
        after: drawFinalTable(floor, context.pickRandomIndex),
        details: {playerCount: floor.players.filter(isInPlay).length},
      })),
    finishTournament: (context, request) =>
      runFloorAction(context, request, commitFinish),

    setTables: (context, request) =>
      applyFloorRule(context, request, floor => ({
        kind: 'tables',
        after: setTables(floor, request.body, context.pickRandomIndex),
        details: {
          tableCount: request.body.tableCount,
          tableSize: request.body.tableSize,
        },
      })),
    movePlayer: (context, request) =>
      applyFloorRule(context, request, floor => ({
        kind: 'move',
        after: movePlayer(floor, request.body, context.pickRandomIndex),
      })),
    breakTable: (context, request) =>
      applyFloorRule(context, request, floor => ({
        kind: 'table_break',
        after: breakTable(
          floor,
          request.body.tableNumber,
          context.pickRandomIndex,
        ),
        details: {tableNumber: request.body.tableNumber},
      })),
  },
};
