import fc from 'fast-check';
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {mergeMessages} from './mergeMessages';

const createMessage = (sequence, revision = 0) => ({sequence, revision});
const createMessages = (first, count) =>
  Array.from({length: count}, (_, index) => createMessage(first + index));

test('any order and repetition of frames gives each message once, in order', () => {
  const channel = createMessages(10, 20);
  fc.assert(
    fc.property(
      fc.integer({min: 1, max: 20}),
      fc.shuffledSubarray([...channel, ...channel], {minLength: 40}),
      (historyLength, received) => {
        assert.deepEqual(
          mergeMessages(channel.slice(0, historyLength).reverse(), received),
          channel,
        );
      },
    ),
    {seed: 1},
  );
});

test('a message beyond a gap is withheld', () => {
  assert.deepEqual(
    mergeMessages(createMessages(1, 2), [createMessage(4)]),
    createMessages(1, 2),
  );
});

test('the first message of an empty channel is shown', () => {
  assert.deepEqual(mergeMessages([], [createMessage(1)]), [createMessage(1)]);
});

test('a change to a message older than the loaded history is ignored', () => {
  assert.deepEqual(
    mergeMessages(createMessages(5, 2), [createMessage(2, 1)]),
    createMessages(5, 2),
  );
});

test('the higher revision wins, whichever source has it', () => {
  const merged = mergeMessages(
    [createMessage(1, 2), createMessage(2, 0)],
    [createMessage(1, 1), createMessage(2, 1)],
  );
  assert.deepEqual(merged, [createMessage(1, 2), createMessage(2, 1)]);
});
