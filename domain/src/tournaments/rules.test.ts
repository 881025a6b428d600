import fc from 'fast-check';
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {toClubTime} from '../common/clubTime';
import {getTournamentPhase} from './status';
import {getIsoWeekday, listSeriesStarts} from './times';

const tournament = {
  startAt: '2030-03-01T16:00:00Z',
  lateRegEndAt: '2030-03-01T18:00:00Z',
  capacity: 2,
  registeredCount: 1,
};

for (const [fields, now, expected] of [
  [{status: 'scheduled'}, '2030-03-01T17:59:59Z', 'registration_open'],
  [{status: 'scheduled', registeredCount: 2}, '2030-03-01T10:00:00Z', 'full'],
  [{status: 'scheduled'}, '2030-03-01T18:00:00Z', 'registration_closed'],
  [{status: 'running'}, '2030-03-01T15:59:59Z', 'check_in_open'],
  [{status: 'running'}, '2030-03-01T16:00:00Z', 'running'],
  [{status: 'final_table'}, '2030-03-02T06:00:00Z', 'unfinished'],
  [{status: 'finished'}, '2030-04-01T00:00:00Z', 'finished'],
]) {
  test(`${JSON.stringify(fields)} at ${now} reads ${expected}`, () => {
    assert.equal(
      getTournamentPhase({...tournament, ...fields}, new Date(now)),
      expected,
    );
  });
}

test('a series has each chosen weekday once a week, at one club time', () => {
  fc.assert(
    fc.property(
      fc.date({
        min: new Date('2030-01-01'),
        max: new Date('2033-01-01'),
        noInvalidDate: true,
      }),
      fc.subarray([1, 2, 3, 4, 5, 6, 7], {minLength: 1}),
      fc.integer({min: 1, max: 12}),
      fc.constantFrom('Europe/Kaliningrad', 'Europe/Moscow', 'Asia/Kamchatka'),
      (firstStart, weekdays, weekCount, timeZone) => {
        const clubTimes = listSeriesStarts(
          firstStart.toISOString(),
          {weekdays, weekCount},
          timeZone,
        ).map(startAt => toClubTime(startAt, timeZone));
        assert.equal(new Set(clubTimes.map(({time}) => time)).size, 1);
        for (const weekday of weekdays) {
          assert.equal(
            clubTimes.filter(({day}) => getIsoWeekday(day) === weekday).length,
            weekCount,
          );
        }
      },
    ),
    {seed: 1, numRuns: 50},
  );
});
