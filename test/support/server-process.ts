import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { reservePort } from './ports.ts';

export const SERVER_BUNDLE = fileURLToPath(
  new URL('../../apps/server/dist/main.js', import.meta.url),
);

/** Runs the built production server, as `npm start` does, and waits until it listens. */
export async function startServerProcess(environment: Record<string, string>) {
  const port = environment.PORT ?? String(await reservePort());
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, [SERVER_BUNDLE], {
    env: { ...process.env, ...environment, HOST: '127.0.0.1', PORT: port, PUBLIC_URL: url },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const exit = once(child, 'close');
  const logLines: string[] = [];
  createInterface(child.stderr).on('line', (line) => logLines.push(line));

  await new Promise<void>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      logLines.push(line);
      if (line.includes('Server listening')) resolve();
    });
    child.once('close', (exitCode) => {
      reject(new Error(`The server exited with code ${exitCode}:\n${logLines.join('\n')}`));
    });
  });

  return {
    url,
    pid: child.pid,
    logLines,
    /** Resolves to the exit code, or to null if the signal killed the process. */
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      const [exitCode] = await exit;
      return exitCode as number | null;
    },
  };
}
