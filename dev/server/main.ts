import closeWithGrace from 'close-with-grace';
import {randomInt} from 'node:crypto';
import {systemClock} from '../../server/src/clock';
import {parseConfig} from '../../server/src/config';
import {createServer} from '../../server/src/createServer';
import {isDemoSeeded, seedDemo} from '../demo/seedDemo';
import {FakeSender} from '../fakes/FakeSender';
import {registerPanelRoutes} from './panelRoutes';

const sender = new FakeSender();
const server = await createServer(
  {
    config: parseConfig(process.env),
    clock: systemClock,
    pickRandomIndex: randomInt,
    mailer: sender,
    smsSender: sender,
  },
  {runsJobs: true},
);
registerPanelRoutes(server, sender);

if (!(await isDemoSeeded(server.context))) {
  await seedDemo(server.context);
}
await server.listen();
closeWithGrace(() => server.close());
