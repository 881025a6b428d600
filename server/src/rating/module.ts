import {ApiError} from '@finalka/domain/api/errors';
import type {ratingRoutes} from '@finalka/domain/rating/routes';
import {runTransaction} from '../database/transaction';
import type {ServerModule} from '../serverModule';
import {listClubLeaders} from './clubLeaders';
import {segmentTiesJob, settleSeasonsJob} from './jobs';
import {createSeason, updateSeason} from './saveSeason';
import {getSeason, listSeasons} from './seasonQueries';
import {getSeasonSummary} from './seasonSummary';
import {findStanding, listStandings} from './standings';

export const ratingModule: ServerModule<typeof ratingRoutes> = {
  routes: {
    listSeasons: ({sql, clock}, {query}) =>
      listSeasons(sql, query, clock.now()),
    getSeason: ({sql, clock}, {params}) =>
      getSeason(sql, params.id, clock.now()),
    createSeason: (context, {actor, body}) =>
      runTransaction(context, transaction =>
        createSeason(transaction, actor.userId, body),
      ),
    updateSeason: (context, {actor, params, body}) =>
      runTransaction(context, transaction =>
        updateSeason(transaction, actor.userId, params.id, body),
      ),
    listStandings: (context, {params, query, language}) =>
      listStandings(context, params.id, query, language),
    async getMyStanding(context, {actor, params, query, language}) {
      const standing = await findStanding(context, {
        seasonId: params.id,
        userId: actor.userId,
        language,
        includesCityRank: query.cityId !== undefined,
      });
      if (!standing) {
        throw new ApiError('standing_not_found');
      }
      return standing.cityId === query.cityId
        ? standing
        : {...standing, cityRank: null};
    },
    getSeasonSummary: (context, {actor, params, language}) =>
      getSeasonSummary(context, params.id, actor.userId, language),
    listClubLeaders: (context, {params, query, language}) =>
      listClubLeaders(context, params.id, query, language),
  },
  jobs: [settleSeasonsJob, segmentTiesJob],
};
