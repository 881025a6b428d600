import type {clubRoutes} from '@finalka/domain/clubs/routes';
import type {ServerContext} from '../context';
import {runTransaction} from '../database/transaction';
import {findReview} from '../reviews/queries';
import type {ServerModule} from '../serverModule';
import {assignClubAdmin, removeClubAdmin} from './admins';
import {listCatalogue} from './catalogue';
import {changeClubStatus} from './changeClubStatus';
import {addFavourite, isFavouriteClub, removeFavourite} from './favourites';
import {getModeratedClub} from './getModeratedClub';
import {getVisibleClub} from './getVisibleClub';
import {listModeratedClubs, listOwnRequests} from './requestLists';
import {
  requestClub,
  resubmitClubRequest,
  withdrawClubRequest,
} from './requests';
import {updateClub} from './updateClub';

function assertCityKnown(
  {cities}: ServerContext,
  cityId: number | undefined,
): void {
  if (cityId !== undefined) {
    cities.get(cityId);
  }
}

export const clubModule: ServerModule<typeof clubRoutes> = {
  routes: {
    listClubs: (context, {query}) => listCatalogue(context, query),
    async getClub({sql}, {actor, params, language}) {
      const [club, isFavourite, ownReview] = await Promise.all([
        getVisibleClub(sql, actor, params.id),
        isFavouriteClub(sql, actor.userId, params.id),
        findReview(sql, {userId: actor.userId, clubId: params.id}, language),
      ]);
      return {...club, isFavourite, ownReview};
    },
    updateClub(context, {params, body}) {
      assertCityKnown(context, body.cityId);
      return runTransaction(context, transaction =>
        updateClub(transaction, params.id, body),
      );
    },

    listFavouriteClubs: (context, {actor, query}) =>
      listCatalogue(context, {...query, favouritedByUserId: actor.userId}),
    addFavourite: (context, {actor, params}) =>
      runTransaction(context, transaction =>
        addFavourite(transaction, actor.userId, params.id),
      ),
    removeFavourite: (context, {actor, params}) =>
      runTransaction(context, transaction =>
        removeFavourite(transaction, actor.userId, params.id),
      ),

    requestClub(context, {actor, body}) {
      assertCityKnown(context, body.cityId);
      return runTransaction(context, transaction =>
        requestClub(transaction, actor, body),
      );
    },
    listClubRequests: ({sql}, {actor, query}) =>
      listOwnRequests(sql, actor.userId, query),
    resubmitClubRequest(context, {actor, params, body}) {
      assertCityKnown(context, body.cityId);
      return runTransaction(context, transaction =>
        resubmitClubRequest(transaction, actor, params.id, body),
      );
    },
    withdrawClubRequest: (context, {actor, params}) =>
      runTransaction(context, transaction =>
        withdrawClubRequest(transaction, actor.userId, params.id),
      ),

    listModeratedClubs: ({sql}, {query}) => listModeratedClubs(sql, query),
    getModeratedClub: (context, {params, language}) =>
      getModeratedClub(context, params.id, language),
    approveClub: (context, {actor, params}) =>
      changeClubStatus(context, {
        action: 'approve_club',
        clubId: params.id,
        moderatorId: actor.userId,
      }),
    rejectClub: (context, {actor, params, body}) =>
      changeClubStatus(context, {
        action: 'reject_club',
        clubId: params.id,
        moderatorId: actor.userId,
        reason: body.reason,
      }),
    suspendClub: (context, {actor, params, body}) =>
      changeClubStatus(context, {
        action: 'suspend_club',
        clubId: params.id,
        moderatorId: actor.userId,
        reason: body.reason,
      }),
    restoreClub: (context, {actor, params}) =>
      changeClubStatus(context, {
        action: 'restore_club',
        clubId: params.id,
        moderatorId: actor.userId,
      }),
    assignClubAdmin: (context, {actor, params, body}) =>
      runTransaction(context, transaction =>
        assignClubAdmin(transaction, {
          moderatorId: actor.userId,
          clubId: params.id,
          userId: body.userId,
        }),
      ),
    removeClubAdmin: (context, {actor, params}) =>
      runTransaction(context, transaction =>
        removeClubAdmin(transaction, {
          moderatorId: actor.userId,
          clubId: params.id,
          userId: params.userId,
        }),
      ),
  },
};
