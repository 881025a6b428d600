import {simpleParser} from 'mailparser';
import assert from 'node:assert/strict';
import {once} from 'node:events';
import {test} from 'node:test';
import {SMTPServer} from 'smtp-server';
import {createSmtpMailer} from './createSmtpMailer';

const MESSAGE = {
  to: 'lis@finalka.test',
  subject: 'Турнир «Ёлка» перенесён',
  text: 'Новое время: 20:00',
};

async function startSmtpServer(
  t,
  {timeoutMs, urlHost = '127.0.0.1', ...serverOptions} = {},
) {
  const received = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 10,
    onAuth: ({username, password}, _session, callback) =>
      callback(null, {user: {username, password}}),
    async onData(stream, {user, envelope}, callback) {
      const recipients = envelope.rcptTo.map(({address}) => address);
      received.push({user, recipients, mail: await simpleParser(stream)});
      callback();
    },
    ...serverOptions,
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  t.after(() => smtpServer.close());
  const mailer = createSmtpMailer(
    {
      SMTP_URL: `smtp://robot:p%40ss@${urlHost}:${listener.address().port}`,
      MAIL_FROM: 'Финалка <no-reply@finalka.test>',
    },
    timeoutMs,
  );
  return {mailer, received};
}

test('delivers a Cyrillic sender, subject and long text unchanged', async t => {
  const {mailer, received} = await startSmtpServer(t);
  const text = 'Финальный стол <b>собран</b>.\n.\n'.repeat(200);
  await mailer.send({...MESSAGE, text});

  const [{mail}] = received;
  assert.equal(mail.from.value[0].name, 'Финалка');
  assert.equal(mail.subject, MESSAGE.subject);
  assert.equal(mail.text, text);
  assert.equal(mail.html, false);
});

test('authenticates with the credentials in SMTP_URL', async t => {
  const {mailer, received} = await startSmtpServer(t);
  await mailer.send(MESSAGE);
  assert.deepEqual(received[0].user, {username: 'robot', password: 'p@ss'});
});

test('refuses to send the password without TLS to a host not named as loopback', async t => {
  const {mailer} = await startSmtpServer(t, {urlHost: '0.0.0.0'});
  await assert.rejects(mailer.send(MESSAGE), {code: 'ETLS'});
});

test('a line break in the subject adds no header or recipient', async t => {
  const {mailer, received} = await startSmtpServer(t);
  await mailer.send({...MESSAGE, subject: 'Турнир\r\nBcc: other@finalka.test'});
  assert.deepEqual(received[0].recipients, [MESSAGE.to]);
  assert.equal(received[0].mail.bcc, undefined);
});

test('rejects when the server rejects the recipient', async t => {
  const {mailer} = await startSmtpServer(t, {
    onRcptTo: (_address, _session, callback) =>
      callback(new Error('No such user')),
  });
  await assert.rejects(mailer.send(MESSAGE), /No such user/);
});

test('times out when the server never responds', async t => {
  const {mailer} = await startSmtpServer(t, {timeoutMs: 50, onConnect() {}});
  await assert.rejects(mailer.send(MESSAGE), {code: 'ETIMEDOUT'});
});

test('sends again after an outage', async t => {
  let isAvailable = false;
  const {mailer, received} = await startSmtpServer(t, {
    onConnect: (_session, callback) =>
      callback(isAvailable ? null : new Error('Try later')),
  });
  await assert.rejects(mailer.send(MESSAGE), /Try later/);
  isAvailable = true;
  await mailer.send(MESSAGE);
  assert.equal(received.length, 1);
});
