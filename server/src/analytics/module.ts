import type {analyticsRoutes} from '@finalka/domain/analytics/routes';
import type {ServerModule} from '../serverModule';
import {exportTournament} from './exportTournament';
import {getClubAnalytics} from './getClubAnalytics';
import {refreshClubAnalyticsJob} from './refreshClubAnalytics';

export const analyticsModule: ServerModule<typeof analyticsRoutes> = {
  routes: {
    exportRoster: ({sql}, request) => exportTournament(sql, 'roster', request),
    exportResults: ({sql}, request) =>
      exportTournament(sql, 'results', request),
    getClubAnalytics: (context, {params, query}) =>
      getClubAnalytics(context, params.id, query.unit),
  },
  jobs: [refreshClubAnalyticsJob],
};
