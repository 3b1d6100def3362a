/** Addresses of the test run, apart from those of `npm run dev`. Each has an E2E_* override. */
const path = require('node:path');

const E2E_REDIS_DATABASE = 15;
const { env } = process;

function replacePath(url, getPath) {
  const parsedUrl = new URL(url);
  parsedUrl.pathname = getPath(parsedUrl.pathname);
  return parsedUrl.toString();
}

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const SERVER_PORT = env.E2E_SERVER_PORT ?? '8001';
const METRO_PORT = env.E2E_METRO_PORT ?? '8082';

module.exports = {
  ROOT_DIRECTORY,
  SERVER_PORT,
  METRO_PORT,
  API_URL: `http://127.0.0.1:${SERVER_PORT}`,
  PREVIEW_URL: `http://localhost:${METRO_PORT}`,
  DATABASE_URL:
    env.E2E_DATABASE_URL ??
    replacePath(
      env.DATABASE_URL ?? 'postgres://localhost/posy',
      name => `${name}_e2e`,
    ),
  REDIS_URL:
    env.E2E_REDIS_URL ??
    (env.REDIS_URL
      ? replacePath(env.REDIS_URL, () => `/${E2E_REDIS_DATABASE}`)
      : ''),
  MEDIA_ROOT: path.join(
    ROOT_DIRECTORY,
    'server/var',
    `e2e-media-${SERVER_PORT}`,
  ),
  SCREENSHOT_DIRECTORY: path.join(ROOT_DIRECTORY, 'build/screenshots'),
};
