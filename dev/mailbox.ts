import getPort from 'get-port';
import {simpleParser} from 'mailparser';
import {once} from 'node:events';
import {SMTPServer} from 'smtp-server';
import {LOCAL_ENVIRONMENT} from './environment';
import {FakeSender, type SentMessage} from './fakes/FakeSender';

export interface Mailbox {
  url: string;
  getMessagesTo(contact: string): SentMessage[];
  getLastCode(contact: string): string | undefined;
  stop(): void;
}

/** An SMTP server that records what it receives. */
export async function startMailbox(): Promise<Mailbox> {
  const recorder = new FakeSender();
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, {envelope}, callback) {
      simpleParser(stream).then(async ({text = ''}) => {
        for (const {address} of envelope.rcptTo) {
          await recorder.send({to: address, text});
        }
        callback();
      }, callback);
    },
  });
  const {HOST} = LOCAL_ENVIRONMENT;
  const port = await getPort({host: HOST});
  await once(smtpServer.listen(port, HOST), 'listening');
  // A sender that is killed resets its connection.
  smtpServer.on('error', () => undefined);
  return {
    url: `smtp://${HOST}:${port}`,
    getMessagesTo: contact => recorder.getMessagesTo(contact),
    getLastCode: contact => recorder.getLastCode(contact),
    stop: () => smtpServer.close(),
  };
}
