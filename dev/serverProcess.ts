import getPort from 'get-port';
import {spawn} from 'node:child_process';
import {LOCAL_ENVIRONMENT} from './environment';
import {waitUntilHealthy} from './waitUntilHealthy';

export const BUILT_SERVER_PATH = 'dist/server/main.js';

type Environment = Record<string, string>;

export interface ServerProcess {
  url: string;
  pid: number;
  /** Resolves to the exit code, or to the signal that ended the process. */
  exitStatus: Promise<number | string | null>;
  /** Everything written to stdout and stderr so far. */
  getOutput(): string;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

/** Runs Node with `nodeArguments` on a loopback port, with the required settings and no others but `environment`. */
export function spawnServerProcess(
  nodeArguments: string[],
  port: number,
  environment: Environment,
): ServerProcess {
  const url = `http://${LOCAL_ENVIRONMENT.HOST}:${port}`;
  const child = spawn(process.execPath, nodeArguments, {
    env: {
      ...LOCAL_ENVIRONMENT,
      PORT: String(port),
      PUBLIC_URL: url,
      ...environment,
    },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  if (child.pid === undefined) {
    throw new Error(`Cannot spawn node ${nodeArguments.join(' ')}`);
  }

  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text: string) => {
      output += text;
    });
  }

  const killChild = (): boolean => child.kill('SIGKILL');
  process.once('exit', killChild);
  const exitStatus: ServerProcess['exitStatus'] = new Promise(resolve =>
    child.once('close', (exitCode, signal) => {
      process.off('exit', killChild);
      resolve(exitCode ?? signal);
    }),
  );

  return {
    url,
    pid: child.pid,
    exitStatus,
    getOutput: () => output,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exitStatus;
    },
  };
}

/** Spawns a server on a free port and waits until it is ready. Rejects with its output if it exits first. */
export async function startServerProcess(
  nodeArguments: string[],
  environment: Environment = {},
): Promise<ServerProcess> {
  const port = await getPort({host: LOCAL_ENVIRONMENT.HOST});
  const server = spawnServerProcess(nodeArguments, port, environment);
  const startup = new AbortController();
  server.exitStatus.then(status =>
    startup.abort(
      new Error(`Server exited with ${status}:\n${server.getOutput()}`),
    ),
  );
  await waitUntilHealthy(server.url, startup.signal);
  return server;
}
