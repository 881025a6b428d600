import getPort, {portNumbers} from 'get-port';
import {LOCAL_ENVIRONMENT} from '../environment';
import {
  BUILT_SERVER_PATH,
  spawnServerProcess,
  type ServerProcess,
} from '../serverProcess';
import {waitUntilHealthy} from '../waitUntilHealthy';

// Below the ephemeral range, so that no outgoing connection takes the port while its server is down.
const FIRST_PORT = 20_000;
const LAST_PORT = 30_000;
const CRASH_OUTPUT_LENGTH = 2000;

export interface SupervisedServer {
  url: string;
  /** The last output of each process that exited by itself. */
  crashReports: string[];
  /** The output of all processes so far. */
  getLog(): string;
  kill(): Promise<void>;
  stop(): Promise<void>;
}

/** Runs the built server and restarts it on the same port whenever it exits, as systemd would. */
export async function startSupervisedServer(
  environment: Record<string, string>,
): Promise<SupervisedServer> {
  // The process id separates fault runs that share a machine.
  const firstPort = FIRST_PORT + (process.pid % 1000) * 8;
  const port = await getPort({
    host: LOCAL_ENVIRONMENT.HOST,
    port: portNumbers(firstPort, LAST_PORT),
  });
  const processes: ServerProcess[] = [];
  const crashReports: string[] = [];
  const killedProcesses = new Set<ServerProcess>();
  let isStopped = false;

  function spawnProcess(): ServerProcess {
    const server = spawnServerProcess([BUILT_SERVER_PATH], port, environment);
    processes.push(server);
    server.exitStatus.then(status => {
      if (isStopped) {
        return;
      }
      // A process that starts during a database outage exits by design.
      const hasFailedToStart = server.getOutput().includes('Cannot start:');
      if (!killedProcesses.has(server) && !hasFailedToStart) {
        crashReports.push(
          `exited with ${status}: ${server.getOutput().slice(-CRASH_OUTPUT_LENGTH)}`,
        );
      }
      currentProcess = spawnProcess();
    });
    return server;
  }

  let currentProcess = spawnProcess();
  await waitUntilHealthy(currentProcess.url);
  return {
    url: currentProcess.url,
    crashReports,
    getLog: () => processes.map(server => server.getOutput()).join(''),
    kill() {
      killedProcesses.add(currentProcess);
      return currentProcess.stop('SIGKILL');
    },
    stop() {
      isStopped = true;
      return currentProcess.stop();
    },
  };
}
