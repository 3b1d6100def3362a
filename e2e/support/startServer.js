/** Recreates the test database (with demo data unless `--empty`), then runs the server and, with Redis, a worker. */
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const concurrently = require('concurrently');
const {
  DATABASE_URL,
  MEDIA_ROOT,
  REDIS_URL,
  ROOT_DIRECTORY,
  SERVER_PORT,
} = require('./environment');

const POETRY_RUN = ['-C', 'server', 'run'];
const env = {
  ...process.env,
  DJANGO_SETTINGS_MODULE: 'dev.settings',
  PORT: SERVER_PORT,
  DATABASE_URL,
  MEDIA_ROOT,
  REDIS_URL,
};

function runCommand(command, args) {
  execFileSync(command, args, { cwd: ROOT_DIRECTORY, env, stdio: 'inherit' });
}

function recreateDatabase() {
  const maintenanceUrl = new URL(DATABASE_URL);
  const databaseName = maintenanceUrl.pathname.slice(1);
  maintenanceUrl.pathname = '/postgres';
  const args = [`--maintenance-db=${maintenanceUrl}`, databaseName];
  runCommand('dropdb', ['--if-exists', '--force', ...args]);
  runCommand('createdb', args);
}

recreateDatabase();
fs.rmSync(MEDIA_ROOT, { recursive: true, force: true });
runCommand('poetry', [...POETRY_RUN, 'python', 'manage.py', 'migrate', '-v0']);
if (!process.argv.includes('--empty')) {
  runCommand('poetry', [
    ...POETRY_RUN,
    'python',
    'manage.py',
    'load_demo_data',
  ]);
}

const commands = [
  { name: 'server', command: `python -m config.server --port ${SERVER_PORT}` },
  ...(REDIS_URL
    ? [{ name: 'worker', command: 'celery -A config -q worker --pool solo' }]
    : []),
];
concurrently(
  commands.map(({ name, command }) => ({
    name,
    command: `poetry ${POETRY_RUN.join(' ')} ${command}`,
    env,
  })),
  {
    cwd: ROOT_DIRECTORY,
    killOthersOn: ['failure', 'success'],
    outputStream: process.stderr,
  },
).result.catch(() => {
  process.exitCode = 1;
});
