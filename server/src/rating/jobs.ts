import {runTransaction} from '../database/transaction';
import type {Job} from '../jobs/job';
import {lockSeasonDates, syncTournamentSeasons} from './syncTournamentSeasons';
import {lockStandings} from './lockStandings';
import {segmentLargeTies} from './rankIndex';

/** Synchronizes tournaments' seasons and the Top-100 badges with the seasons' dates and today. */
export const settleSeasonsJob: Job = {
  name: 'settle_seasons',
  run: context =>
    runTransaction(context, async transaction => {
      await lockSeasonDates(transaction);
      await syncTournamentSeasons(transaction);
    }),
};

export const segmentTiesJob: Job = {
  name: 'segment_ties',
  schedule: '17 * * * *',
  run: context =>
    runTransaction(context, async transaction => {
      await lockStandings(transaction);
      await segmentLargeTies(transaction.sql);
    }),
};
