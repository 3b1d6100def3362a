import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { expect } from '@playwright/test';

import { DATABASE_URL, ROOT_DIRECTORY, SERVER_PORT } from './environment';

const PORT_OFFSET = 1000;
const STARTUP_TIMEOUT_MS = 120_000;

/** Starts a second server, on a database without demo data. */
export async function startEmptyServer() {
  const port = Number(SERVER_PORT) + PORT_OFFSET;
  const url = `http://127.0.0.1:${port}`;
  const databaseUrl = new URL(DATABASE_URL);
  databaseUrl.pathname += '_empty';
  const child = spawn('node', ['e2e/support/startServer.js', '--empty'], {
    cwd: ROOT_DIRECTORY,
    env: {
      ...process.env,
      E2E_SERVER_PORT: String(port),
      E2E_DATABASE_URL: databaseUrl.toString(),
      E2E_REDIS_URL: '',
    },
    stdio: 'ignore',
    // Its own process group, so that one signal also ends its children.
    detached: true,
  });

  async function stopServer() {
    process.kill(-child.pid);
    await once(child, 'exit');
  }

  try {
    await expect(() => fetch(`${url}/health`)).toPass({
      timeout: STARTUP_TIMEOUT_MS,
    });
  } catch (error) {
    await stopServer();
    throw error;
  }
  return { url, stopServer };
}
