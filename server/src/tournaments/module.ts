import type {tournamentRoutes} from '@finalka/domain/tournaments/routes';
import {runTransaction} from '../database/transaction';
import type {ServerModule} from '../serverModule';
import {renderCalendar} from './calendar';
import {cancelTournament} from './cancelTournament';
import {closeRegistrationJob} from './closeRegistrationJob';
import {createTournament} from './createTournament';
import {getTournamentDetail} from './queries';
import {listPastClubTournaments, listSchedule} from './schedule';
import {updateTournament} from './updateTournament';

export const tournamentModule: ServerModule<typeof tournamentRoutes> = {
  routes: {
    listTournaments: (context, {query}) => listSchedule(context, query),
    listPastClubTournaments: (context, {params, query}) =>
      listPastClubTournaments(context, params.id, query),
    getTournament: ({sql}, {params, actor}) =>
      getTournamentDetail(sql, params.id, actor.userId),
    async getTournamentCalendar(context, {params, query, language, reply}) {
      const calendar = await renderCalendar(
        context,
        params.id,
        query.language ?? language,
      );
      reply.header('content-disposition', 'inline; filename="tournament.ics"');
      return calendar;
    },
    createTournament: (context, {body, actor}) =>
      runTransaction(context, async transaction => {
        const tournamentId = await createTournament(
          transaction,
          actor.clubId,
          body,
        );
        return getTournamentDetail(transaction.sql, tournamentId, actor.userId);
      }),
    updateTournament: (context, {params, body, actor}) =>
      runTransaction(context, async transaction => {
        await updateTournament(transaction, params.id, body);
        return getTournamentDetail(transaction.sql, params.id, actor.userId);
      }),
    cancelTournament: (context, {params, body, actor}) =>
      runTransaction(context, async transaction => {
        await cancelTournament(transaction, params.id, body.scope);
        return getTournamentDetail(transaction.sql, params.id, actor.userId);
      }),
  },
  jobs: [closeRegistrationJob],
};
