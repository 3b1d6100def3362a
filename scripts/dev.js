/** Checks the prerequisites, prepares the database, and runs the server and Metro. */
const net = require('node:net');
const concurrently = require('concurrently');
const { ROOT_DIRECTORY, runManage, runPython } = require('./runManage');

const SERVER_PORT = 8000;
const METRO_PORT = 8081;

function exitWithMessage(message) {
  console.error(message);
  process.exit(1);
}

function isPortFree(port) {
  return new Promise(resolve => {
    const server = net.createServer();
    server.once('error', () => resolve(false));
    server.listen(port, () => server.close(() => resolve(true)));
  });
}

async function checkPrerequisites() {
  const packageCheck = runPython(['-c', 'import daphne']);
  if (packageCheck.error) {
    exitWithMessage('Poetry is missing. Install it with: pipx install poetry');
  }
  if (packageCheck.status !== 0) {
    exitWithMessage(
      "The server's packages are missing. Run: poetry -C server install",
    );
  }
  const databaseCheck = runPython(['-m', 'dev.check_database']);
  if (databaseCheck.status !== 0) {
    exitWithMessage(databaseCheck.stderr.trim());
  }
  for (const port of [SERVER_PORT, METRO_PORT]) {
    if (!(await isPortFree(port))) {
      exitWithMessage(
        `Port ${port} is in use. Stop the process that listens on it.`,
      );
    }
  }
}

function getCommands() {
  const poetryRun = 'poetry -C server run';
  const env = {
    DJANGO_SETTINGS_MODULE: 'dev.settings',
    PORT: String(SERVER_PORT),
  };
  const commands = [
    {
      name: 'server',
      // All interfaces, like Metro, so that a phone on the same network can connect.
      command: `${poetryRun} python manage.py serve --bind 0.0.0.0 --port ${SERVER_PORT}`,
      env,
    },
    {
      name: 'metro',
      command: `npx expo start --port ${METRO_PORT}`,
      env: {
        EXPO_PUBLIC_FOLDER: 'dev/public',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
      },
    },
  ];
  if (process.env.REDIS_URL) {
    commands.push({
      name: 'worker',
      command: `${poetryRun} celery -A config worker -B -c 1`,
      env,
    });
  }
  return commands;
}

async function startDevelopment() {
  await checkPrerequisites();
  console.log('Preparing the database...');
  runManage('migrate');
  runManage('load_demo_data');
  console.log(`
Preview  http://localhost:${METRO_PORT}
Console  http://localhost:${SERVER_PORT}/console/
Inbox    http://localhost:${SERVER_PORT}/dev/inbox

${runManage('print_test_logins')}`);

  const { result } = concurrently(getCommands(), {
    cwd: ROOT_DIRECTORY,
    killOthersOn: ['failure', 'success'],
  });
  await result.catch(() =>
    exitWithMessage('A process exited with an error; see its output above.'),
  );
}

startDevelopment();
