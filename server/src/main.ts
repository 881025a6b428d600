import closeWithGrace from 'close-with-grace';
import {randomInt} from 'node:crypto';
import {systemClock} from './clock';
import {parseConfig} from './config';
import {createServer} from './createServer';
import {createSmppSender} from './messaging/createSmppSender';
import {createSmtpMailer} from './messaging/createSmtpMailer';
import {WEB_DIRECTORY} from './paths';

const SHUTDOWN_TIMEOUT_MS = 20_000;

async function startServer(): Promise<void> {
  const config = parseConfig(process.env);
  const server = await createServer(
    {
      config,
      clock: systemClock,
      pickRandomIndex: randomInt,
      mailer: createSmtpMailer(config),
      smsSender: config.SMPP_URL ? createSmppSender(config.SMPP_URL) : null,
    },
    {webDirectory: WEB_DIRECTORY, runsJobs: true},
  );
  await server.listen();

  closeWithGrace({delay: SHUTDOWN_TIMEOUT_MS}, async ({err, signal}) => {
    server.context.log[err ? 'error' : 'info']({err, signal}, 'Stopping');
    await server.close();
  });
}

try {
  await startServer();
} catch (error) {
  console.error(`Cannot start:\n${(error as Error).message}`);
  process.exit(1);
}
