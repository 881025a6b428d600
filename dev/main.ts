import getPort from 'get-port';
import {spawn} from 'node:child_process';
import {fileURLToPath} from 'node:url';
import webpack from 'webpack';
import WebpackDevServer from 'webpack-dev-server';
import createWebpackConfig from '../webpack.config.js';
import {
  createDatabase,
  exitUnlessDatabaseIsReachable,
  getDatabaseUrl,
  hasDatabase,
} from './database/admin';
import {LOCAL_ENVIRONMENT} from './environment';
import {waitUntilHealthy} from './waitUntilHealthy';

const DATABASE_NAME = 'finalka_dev';
const LOOPBACK_HOST = '127.0.0.1';

const port = Number(process.env.PORT || 3000);
const publicUrl = `http://localhost:${port}`;
const apiPort = await getPort({host: LOOPBACK_HOST});
const apiUrl = `http://${LOOPBACK_HOST}:${apiPort}`;

await exitUnlessDatabaseIsReachable();
if (!(await hasDatabase(DATABASE_NAME))) {
  await createDatabase(DATABASE_NAME);
}

console.log('Building the app. The first build takes about a minute.');

// The API has a process of its own, so that a server edit does not restart webpack.
const apiProcess = spawn(
  process.execPath,
  [
    fileURLToPath(import.meta.resolve('tsx/cli')),
    'watch',
    '--clear-screen=false',
    'dev/server/main.ts',
  ],
  {
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      ...LOCAL_ENVIRONMENT,
      PUBLIC_URL: publicUrl,
      SMS_COUNTRIES: '*',
      LOG_LEVEL: 'warn',
      ...process.env,
      DATABASE_URL: getDatabaseUrl(DATABASE_NAME),
      HOST: LOOPBACK_HOST,
      PORT: String(apiPort),
    },
  },
);
process.once('exit', () => apiProcess.kill());

const compiler = webpack({
  ...createWebpackConfig({}, {mode: 'development'}),
  entry: './dev/app/index.web.tsx',
  name: 'dev',
  devtool: 'eval-cheap-module-source-map',
  stats: 'errors-warnings',
  infrastructureLogging: {level: 'warn'},
});
const webServer = new WebpackDevServer(
  {
    host: LOOPBACK_HOST,
    port,
    hot: false,
    static: false,
    historyApiFallback: true,
    client: {
      webSocketURL: 'auto://0.0.0.0:0/ws',
      logging: 'warn',
      overlay: {warnings: false, runtimeErrors: false},
    },
    proxy: [
      {
        context: ['/api', '/dev', '/health', '/legal', '/ping'],
        target: apiUrl,
        ws: true,
        logLevel: 'silent',
      },
    ],
  },
  compiler,
);
await Promise.all([webServer.start(), waitUntilHealthy(apiUrl)]);
webServer.middleware?.waitUntilValid(() =>
  console.log(
    `Finalka is running at ${publicUrl}\nTest logins and sign-in codes are on its dev panel.`,
  ),
);
