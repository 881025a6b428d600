import {runTransaction} from '../database/transaction';
import type {Job} from '../jobs/job';
import {adoptTournaments, lockSeasonDates} from './adoptTournaments';
import {lockStandings} from './lockStandings';
import {segmentLargeTies} from './rankIndex';

/** Brings tournaments' seasons and the Top-100 badges in line with the seasons' dates and today. */
export const settleSeasonsJob: Job = {
  name: 'settle_seasons',
  run: context =>
    runTransaction(context, async transaction => {
      await lockSeasonDates(transaction);
      await adoptTournaments(transaction);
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
