import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { DEV_SETTINGS } from '../../dev/server/devServer';

type Environment = Record<string, string | undefined>;

/** Node arguments that run a TypeScript file. */
export const getTsxArguments = (file: string) => ['--import', 'tsx', file];

/** Runs Node in a child process. `getOutput` returns its stdout and stderr so far. */
export function spawnNode(nodeArguments: string[], environment: Environment) {
  const child = spawn(process.execPath, nodeArguments, {
    env: { ...process.env, ...environment },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.setEncoding('utf8').on('data', (text: string) => (output += text));
  return {
    child,
    getOutput: () => output,
    exitCode: once(child, 'close').then(([code]) => code as number | null),
  };
}

/** Starts the production entry, or another server, and resolves once it logs its URL. */
export async function startServerProcess(
  settings: Environment,
  nodeArguments = getTsxArguments('server/main.ts'),
) {
  const { child, getOutput, exitCode } = spawnNode(nodeArguments, {
    ...DEV_SETTINGS,
    HOST: '127.0.0.1',
    PORT: '0',
    LOG_LEVEL: 'info',
    TRUSTED_PROXIES: 'loopback',
    ...settings,
  });
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', function findUrl() {
      const match = /listening at (http:\/\/[\d.]+:\d+)\D/.exec(getOutput());
      if (!match?.[1]) return;
      child.stdout.off('data', findUrl);
      resolve(match[1]);
    });
    void exitCode.then(code =>
      reject(new Error(`The server exited with code ${code}: ${getOutput()}`)),
    );
  });
  return {
    url,
    pid: child.pid,
    getOutput,
    /** Resolves with the exit code, which is null when the signal killed the process. */
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exitCode;
    },
  };
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;
