/** `npm run dev`: starts the development server and Expo, and stops both when either exits. */
import 'dotenv/config';

import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';

import { checkPortIsFree, checkServerEnvironment } from './prerequisites';

const LOOPBACK_HOST = '127.0.0.1';

const host = process.env.DEV_HOST ?? LOOPBACK_HOST;
const apiPort = Number(process.env.API_PORT ?? 8000);
const appPort = Number(process.env.APP_PORT ?? 8081);
const apiUrl = `http://${host}:${apiPort}`;

const children: ChildProcess[] = [];
let isStopping = false;

function stopChildren(): void {
  isStopping = true;
  children.forEach((child) => child.kill('SIGTERM'));
}

function startChild(command: string, args: string[], options: SpawnOptions): void {
  const child = spawn(command, args, options).on('exit', (exitCode) => {
    if (isStopping) return;
    process.exitCode = exitCode ?? 1;
    stopChildren();
  });
  children.push(child);
}

async function waitUntilApiResponds(): Promise<void> {
  while (!isStopping && !(await fetch(`${apiUrl}/dev/status`).catch(() => null))?.ok) {
    await sleep(250);
  }
}

async function startDevelopment(): Promise<void> {
  await checkPortIsFree(host, apiPort, 'API_PORT');
  await checkPortIsFree(host, appPort, 'APP_PORT');
  checkServerEnvironment();

  ['SIGINT', 'SIGTERM', 'SIGHUP'].forEach((signal) => process.on(signal, stopChildren));
  // Detached, so that Ctrl-C reaches the server once, as SIGTERM, and it stops OSRM in order.
  startChild('poetry', ['-C', 'server', 'run', 'python', '-m', 'dev', 'serve'], {
    stdio: ['ignore', 'inherit', 'inherit'],
    detached: true,
  });
  await waitUntilApiResponds();
  if (isStopping) return;

  const hostFlag = host === LOOPBACK_HOST ? '--localhost' : '--lan';
  startChild(
    'expo',
    ['start', 'dev', '--web', hostFlag, '--port', String(appPort), ...process.argv.slice(2)],
    {
      stdio: 'inherit',
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_NO_TYPESCRIPT_SETUP: '1',
        EXPO_PUBLIC_API_URL: apiUrl,
      },
    },
  );
}

startDevelopment().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
