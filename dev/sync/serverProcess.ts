import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

export interface ServerProcess {
  url: string;
  child: ChildProcess;
  /** Sends the signal and resolves with the exit code, which is null after SIGKILL. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Runs the production entry point, and resolves once it listens. */
export async function spawnServer(
  environment: Record<string, string>,
  onLogLine?: (line: string) => void,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/main.ts'], {
    env: { ...process.env, ...environment, LOG_LEVEL: 'info' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitEvent = once(child, 'close');
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', line => {
      onLogLine?.(line);
      const match = /Server listening at (http:[^"]+)/.exec(line);
      if (match) {
        resolve(match[1]);
      }
    });
    void exitEvent.then(([exitCode]) =>
      reject(new Error(`the server ended with exitCode ${exitCode}`)),
    );
  });
  return {
    url,
    child,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      const [exitCode] = await exitEvent;
      return exitCode;
    },
  };
}
