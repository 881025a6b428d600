import {MAX_PAGE_SIZE} from '@finalka/domain/common/limits';
import type {resultRoutes} from '@finalka/domain/results/routes';
import {runTransaction} from '../database/transaction';
import type {ServerModule} from '../serverModule';
import {correctResults, voidResults} from './correctResults';
import {listResults} from './listResults';

export const resultModule: ServerModule<typeof resultRoutes> = {
  routes: {
    listResults: ({sql}, {actor, params, query, language}) =>
      listResults(sql, {
        ...query,
        tournamentId: params.id,
        userId: actor.userId,
        language,
      }),
    async correctResults(context, {actor, params, body, language}) {
      await runTransaction(context, transaction =>
        correctResults(transaction, actor, params.id, body),
      );
      return listResults(context.sql, {
        limit: MAX_PAGE_SIZE,
        tournamentId: params.id,
        userId: actor.userId,
        language,
      });
    },
    voidResults: (context, {actor, params, body}) =>
      runTransaction(context, transaction =>
        voidResults(transaction, actor.userId, params.id, body.reason),
      ),
  },
};
