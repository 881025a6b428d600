import type {moderationRoutes} from '@finalka/domain/moderation/routes';
import {runTransaction} from '../database/transaction';
import type {ServerModule} from '../serverModule';
import {blockUser, listBlockedUsers, unblockUser} from './blocks';
import {setContentHidden} from './content';
import {listModerationLog} from './listModerationLog';
import {listReportCases} from './listReportCases';
import {dismissReports, reportContent, resolveReportCase} from './reports';
import {searchUsers} from './searchUsers';
import {setUserBanned} from './setUserBanned';

export const moderationModule: ServerModule<typeof moderationRoutes> = {
  routes: {
    reportContent: (context, {actor, body}) =>
      runTransaction(context, transaction =>
        reportContent(transaction, actor.userId, body),
      ),
    listBlockedUsers: ({sql}, {actor, query, language}) =>
      listBlockedUsers(sql, actor.userId, query, language),
    blockUser: (context, {actor, params}) =>
      runTransaction(context, transaction =>
        blockUser(transaction, actor.userId, params.id),
      ),
    unblockUser: ({sql}, {actor, params}) =>
      unblockUser(sql, actor.userId, params.id),
    listReportCases: ({sql}, {query, language}) =>
      listReportCases(sql, query, language),
    dismissReports: (context, {actor, params}) =>
      runTransaction(context, transaction =>
        dismissReports(transaction, actor.userId, params.id),
      ),
    setContentHidden: (context, {actor, body}) =>
      runTransaction(context, async transaction => {
        await setContentHidden(transaction, actor.userId, body);
        await resolveReportCase(transaction, body.contentId);
      }),
    searchUsers: (context, {query, language}) =>
      searchUsers(context, query, language),
    banUser: (context, {actor, params}) =>
      runTransaction(context, transaction =>
        setUserBanned(transaction, actor.userId, params.id, true),
      ),
    unbanUser: (context, {actor, params}) =>
      runTransaction(context, transaction =>
        setUserBanned(transaction, actor.userId, params.id, false),
      ),
    listModerationLog: ({sql}, {query, language}) =>
      listModerationLog(sql, query, language),
  },
};
