import assert from 'node:assert/strict';
import {test} from 'node:test';
import {setImmediate} from 'node:timers/promises';
import {createRange} from '../../../dev/createRange';
import {createTaskScheduler} from './taskScheduler';

/** Schedules one task per item of `kinds`, and records the indexes of those that start. */
function scheduleTasks(kinds, {transactionCount = 0} = {}) {
  const scheduleTask = createTaskScheduler(
    {stats: {leased: transactionCount}},
    1000,
  );
  const startedIndexes = [];
  const completion = Promise.all(
    kinds.map((kind, index) =>
      scheduleTask(kind, async () => startedIndexes.push(index)),
    ),
  );
  return {startedIndexes, completion};
}

const repeatKind = (kind, taskCount) => Array(taskCount).fill(kind);

test('starts the tasks of one turn together', async () => {
  const {startedIndexes} = scheduleTasks(repeatKind('read', 32));
  await setImmediate();
  assert.equal(startedIndexes.length, 32);
});

test('starts 4 tasks per turn while a transaction is open', async () => {
  const {startedIndexes} = scheduleTasks(repeatKind('write', 32), {
    transactionCount: 1,
  });
  await setImmediate();
  assert.equal(startedIndexes.length, 4);
});

test('a write overtakes the reads that were scheduled before it', async () => {
  const {startedIndexes} = scheduleTasks([...repeatKind('read', 100), 'write']);
  await setImmediate();
  assert.deepEqual(startedIndexes, [0, 1, 2, 3, 100]);
});

test('starts a queue of several batches in order', async () => {
  const {startedIndexes, completion} = scheduleTasks(repeatKind('read', 200));
  await completion;
  assert.deepEqual(startedIndexes, createRange(200));
});
