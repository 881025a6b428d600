import type {reviewRoutes} from '@finalka/domain/reviews/routes';
import {getVisibleClub} from '../clubs/getVisibleClub';
import {runTransaction} from '../database/transaction';
import type {ServerModule} from '../serverModule';
import {deleteReview} from './deleteReview';
import {getReview, listReviews} from './queries';
import {saveReview} from './saveReview';

export const reviewModule: ServerModule<typeof reviewRoutes> = {
  routes: {
    async listReviews({sql}, {actor, params, query, language}) {
      const club = await getVisibleClub(sql, actor, params.id);
      return listReviews(sql, actor, {...query, clubId: club.id}, language);
    },
    getReview: ({sql}, {actor, params, language}) =>
      getReview(sql, {userId: actor.userId, clubId: params.id}, language),
    saveReview: (context, {actor, params, body, language}) =>
      runTransaction(context, async transaction => {
        await saveReview(transaction, actor, params.id, body);
        return getReview(
          transaction.sql,
          {userId: actor.userId, clubId: params.id},
          language,
        );
      }),
    deleteReview: (context, {actor, params}) =>
      runTransaction(context, transaction =>
        deleteReview(transaction, {userId: actor.userId, clubId: params.id}),
      ),
  },
};
