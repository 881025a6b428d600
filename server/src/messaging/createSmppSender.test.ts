import fc from 'fast-check';
import assert from 'node:assert/strict';
import {once} from 'node:events';
import {test} from 'node:test';
import smpp from 'smpp';
import {createSmppSender} from './createSmppSender';

const MESSAGE = {to: '+79123456789', text: 'Финалка: ваш код 407315'};

async function startSmppServer(t, {password = 'p%40ss', timeoutMs} = {}) {
  const center = {
    binds: [],
    submissions: [],
    onSubmit: (session, pdu) => session.send(pdu.response()),
  };
  const server = smpp.createServer(session => {
    session.on('error', () => session.destroy());
    session.on('bind_transmitter', pdu => {
      center.binds.push(pdu);
      session.send(
        pdu.response({
          command_status: pdu.password === 'p@ss' ? 0 : smpp.ESME_RINVPASWD,
        }),
      );
    });
    session.on('submit_sm', pdu => {
      center.submissions.push(pdu);
      center.onSubmit(session, pdu);
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  t.after(() => {
    server.sessions.forEach(session => session.destroy());
    server.close();
  });
  const url = `smpp://robot:${password}@127.0.0.1:${server.address().port}?from=Poker`;
  return {center, server, sender: createSmppSender(url, timeoutMs)};
}

/** Replaces the handling of the next `submit_sm`. */
function interceptSubmission(center, handler) {
  const {onSubmit} = center;
  center.onSubmit = (session, pdu) => {
    center.onSubmit = onSubmit;
    handler(session, pdu);
  };
}

test('sends Cyrillic as UCS-2, from the configured name to an international number', async t => {
  const {center, sender} = await startSmppServer(t);
  await sender.send(MESSAGE);

  const [pdu] = center.submissions;
  assert.deepEqual(pdu.short_message, {message: MESSAGE.text});
  assert.equal(pdu.data_coding, 8);
  assert.deepEqual([pdu.source_addr, pdu.source_addr_ton], ['Poker', 5]);
  assert.deepEqual(
    [pdu.destination_addr, pdu.dest_addr_ton],
    ['79123456789', 1],
  );
});

test('70 characters take one SMS, and 71 take two', async t => {
  const {center, sender} = await startSmppServer(t);
  await sender.send({...MESSAGE, text: 'я'.repeat(70)});
  await sender.send({...MESSAGE, text: 'я'.repeat(71)});
  assert.deepEqual(
    center.submissions.map(pdu => pdu.short_message.message.length),
    [70, 67, 4],
  );
});

test('a long text arrives as numbered parts of whole characters', async t => {
  const {center, sender} = await startSmppServer(t);
  const texts = fc.string({
    unit: fc.constantFrom('ё', 'Z', ' ', '🏆'),
    minLength: 71,
    maxLength: 300,
  });
  await fc.assert(
    fc.asyncProperty(texts, async text => {
      await sender.send({...MESSAGE, text});
      const parts = center.submissions.splice(0).map(pdu => pdu.short_message);
      assert.equal(parts.map(({message}) => message).join(''), text);
      const reference = parts[0].udh[0][2];
      parts.forEach(({udh, message}, index) => {
        assert.deepEqual(
          [...udh[0]],
          [0, 3, reference, parts.length, index + 1],
        );
        assert.ok(message.isWellFormed() && message.length <= 67);
      });
    }),
    {seed: 1, numRuns: 30},
  );
});

test('concurrent messages share one bind', async t => {
  const {center, sender} = await startSmppServer(t);
  await Promise.all(Array.from({length: 50}, () => sender.send(MESSAGE)));
  assert.deepEqual([center.binds.length, center.submissions.length], [1, 50]);
});

test('a rejected bind fails the message and is tried again for the next', async t => {
  const {center, sender} = await startSmppServer(t, {password: 'wrong'});
  await assert.rejects(
    sender.send(MESSAGE),
    /bind_transmitter failed with status 0xe/,
  );
  await assert.rejects(sender.send(MESSAGE));
  assert.equal(center.binds.length, 2);
});

test('rejects with the status of a rejected message', async t => {
  const {center, sender} = await startSmppServer(t);
  interceptSubmission(center, (session, pdu) =>
    session.send(pdu.response({command_status: smpp.ESME_RTHROTTLED})),
  );
  await assert.rejects(
    sender.send(MESSAGE),
    /submit_sm failed with status 0x58/,
  );
});

test('times out when the server never responds', async t => {
  const {center, sender} = await startSmppServer(t, {timeoutMs: 100});
  interceptSubmission(center, () => {});
  await assert.rejects(sender.send(MESSAGE), /timed out after 100 ms/);
});

test('reconnects after a lost connection', async t => {
  const {center, sender} = await startSmppServer(t);
  interceptSubmission(center, session => session.destroy());
  await assert.rejects(sender.send(MESSAGE), /connection closed|ECONNRESET/);
  await sender.send(MESSAGE);
  assert.equal(center.binds.length, 2);
});

test('reconnects after the server unbinds', async t => {
  const {center, server, sender} = await startSmppServer(t);
  await sender.send(MESSAGE);
  await new Promise(resolve => server.sessions[0].unbind(resolve));
  await sender.send(MESSAGE);
  assert.equal(center.binds.length, 2);
});

test("responds to the server's enquire_link", async t => {
  const {server, sender} = await startSmppServer(t);
  await sender.send(MESSAGE);
  const response = await new Promise(resolve =>
    server.sessions[0].enquire_link(resolve),
  );
  assert.equal(response.command, 'enquire_link_resp');
});
