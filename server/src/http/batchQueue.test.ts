import assert from 'node:assert/strict';
import {test} from 'node:test';
import {setImmediate} from 'node:timers/promises';
import {createBatchQueue} from './batchQueue';

function enqueueCallers(callerCount, transactionCount) {
  const waitForBatch = createBatchQueue({stats: {leased: transactionCount}});
  const indexes = Array.from({length: callerCount}, (_item, index) => index);
  const resumedIndexes = [];
  const completion = Promise.all(
    indexes.map(index => waitForBatch().then(() => resumedIndexes.push(index))),
  );
  return {indexes, resumedIndexes, completion};
}

test('resumes the callers of one turn together', async () => {
  const {resumedIndexes} = enqueueCallers(32, 0);
  await setImmediate();
  assert.equal(resumedIndexes.length, 32);
});

test('resumes 4 callers per turn while a transaction is open', async () => {
  const {resumedIndexes} = enqueueCallers(32, 1);
  await setImmediate();
  assert.equal(resumedIndexes.length, 4);
});

test('resumes a queue of several batches in order', async () => {
  const {indexes, resumedIndexes, completion} = enqueueCallers(200, 0);
  await completion;
  assert.deepEqual(resumedIndexes, indexes);
});
