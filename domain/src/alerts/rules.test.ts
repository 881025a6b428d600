import fc from 'fast-check';
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {DAY_MS, HOUR_MS} from '../common/duration';
import {selectDeliverableAlerts} from './rules';
import {TOURNAMENT_ALERT_KINDS} from './schemas';

const OPTIONS = {seed: 1, numRuns: 300};
const NOW = new Date('2030-03-01T12:00:00Z');
const toInstant = offsetMs => new Date(NOW.getTime() + offsetMs).toISOString();

function createAlertLists(tournamentStatus) {
  return fc.array(
    fc.record({
      kind: fc.constantFrom(...TOURNAMENT_ALERT_KINDS),
      tournamentId: fc.constantFrom('first', 'second'),
      startAt: fc.constantFrom(HOUR_MS, 2 * HOUR_MS).map(toInstant),
      createdAt: fc.integer({min: -HOUR_MS, max: 0}).map(toInstant),
      currentStartAt: fc.constant(toInstant(HOUR_MS)),
      lateRegEndAt: fc.constant(toInstant(3 * HOUR_MS)),
      tournamentStatus: fc.constant(tournamentStatus),
      registrationState: fc.constantFrom(
        'registered',
        'checked_in',
        'cancelled',
        null,
      ),
      isAtFinalTable: fc.boolean(),
    }),
  );
}

function assertForAlertLists(tournamentStatus, predicate) {
  fc.assert(
    fc.property(createAlertLists(tournamentStatus), predicate),
    OPTIONS,
  );
}

test('at most one alert of a kind is delivered per tournament', () => {
  assertForAlertLists('running', alerts => {
    const keys = selectDeliverableAlerts(alerts, NOW).map(
      alert => alert.tournamentId + alert.kind,
    );
    assert.equal(new Set(keys).size, keys.length);
  });
});

test('a delivered alert never names an outdated start', () => {
  assertForAlertLists('scheduled', alerts =>
    selectDeliverableAlerts(alerts, NOW).every(
      alert => alert.startAt === toInstant(HOUR_MS),
    ),
  );
});

test('nothing invites a player to a cancelled tournament', () => {
  assertForAlertLists('cancelled', alerts =>
    selectDeliverableAlerts(alerts, NOW).every(({kind}) =>
      ['cancelled', 'released', 'result_corrected'].includes(kind),
    ),
  );
});

test('every alert is stale a week after its tournament', () => {
  assertForAlertLists('running', alerts => {
    assert.deepEqual(
      selectDeliverableAlerts(alerts, new Date(toInstant(7 * DAY_MS))),
      [],
    );
  });
});
