import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {auditRun} from '../../dev/faults/auditRun';
import {CHECKS} from '../../dev/faults/checks';
import {startCluster} from '../../dev/faults/cluster';
import {closeChatClients, runNights} from '../../dev/faults/runNights';

const cluster = await startCluster();
let run;

before(async () => {
  run = await runNights(cluster, {seed: 1, nightCount: 6, faultCount: 12});
});

after(async () => {
  await cluster.stop();
  closeChatClients(run);
});

test('6 nights lose and repeat nothing under 12 faults', async () => {
  const findings = await auditRun(run);
  assert.deepEqual(
    findings.filter(
      ({problems, expectedCount}) => problems.length > 0 || expectedCount === 0,
    ),
    [],
  );
});

const {sql} = cluster;
const firstWinner = sql`(select id from registrations where place = 1 order by id limit 1)`;

// The corruptions accumulate, so each one leaves the checks after it passing.
for (const [checkName, description, corrupt] of [
  [
    'Registrations',
    'a changed pass',
    () =>
      sql`update registrations set token = md5(token) where id = ${firstWinner}`,
  ],
  [
    'Capacity',
    'a seat over capacity',
    () =>
      sql`update registrations set state = 'no_show' where state = 'cancelled'`,
  ],
  [
    'Check-ins',
    'a repeated check-in',
    () => sql`
      insert into floor_log (tournament_id, kind, scope, actor_id, player_id, details, created_at)
      select tournament_id, kind, scope, actor_id, player_id, details, created_at
      from floor_log where kind = 'check_in' limit 1`,
  ],
  [
    'Results',
    'wrong points',
    () =>
      sql`update registrations set points = points - 1 where id = ${firstWinner}`,
  ],
  [
    'Standings',
    'a win counted twice',
    () => sql`update standings set wins = wins * 2`,
  ],
  [
    'Delivered messages',
    'a missed message',
    () =>
      run.nights[0].chatClients.push({
        userId: 'absent',
        listTexts: () => [],
        close: () => undefined,
      }),
  ],
  [
    'Stored messages',
    'a lost message',
    () =>
      sql`delete from messages where id = (select id from messages limit 1)`,
  ],
  [
    'Alerts',
    'a lost alert',
    () =>
      sql`delete from alerts where id = (select id from alerts where kind = 'start' limit 1)`,
  ],
  [
    'Mails',
    'an unsent mail',
    () =>
      run.nights[0].dueMails.push({
        contact: 'absent@finalka.test',
        pattern: /./,
        dueAtMs: 0,
      }),
  ],
  ['Recovery', 'a stopped server', () => cluster.servers[0].stop()],
]) {
  test(`the audit reports ${description}`, async () => {
    assert.deepEqual((await CHECKS[checkName](run)).problems, []);
    await corrupt();
    assert.notDeepEqual((await CHECKS[checkName](run)).problems, []);
  });
}
