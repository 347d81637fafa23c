import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

/** Throws a one-line error when Poetry or the server's packages are missing. */
export function checkServerEnvironment(): void {
  const result = spawnSync('poetry', [
    '-C',
    'server',
    'run',
    'python',
    '-c',
    'import saltbush, uvicorn',
  ]);
  if (result.error) throw new Error('Poetry was not found on PATH. Install Poetry 2.2 or later.');
  if (result.status !== 0) {
    throw new Error(
      'The server’s packages are missing. Run `poetry -C server install` with Python 3.12 or later.',
    );
  }
}

/** Throws a one-line error, naming `variableName`, when `port` cannot be bound on `host`. */
export async function checkPortIsFree(
  host: string,
  port: number,
  variableName: string,
): Promise<void> {
  const server = createServer().listen(port, host);
  try {
    await once(server, 'listening');
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new Error(
      code === 'EADDRINUSE'
        ? `Port ${port} is in use. Stop the program that holds it, or set ${variableName}.`
        : `Cannot listen on ${host}:${port} (${code}). Check DEV_HOST and ${variableName}.`,
    );
  }
  await once(server.close(), 'close');
}
