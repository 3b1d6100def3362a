const { spawnSync } = require('node:child_process');
const path = require('node:path');

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const POETRY_RUN = ['-C', path.join(ROOT_DIRECTORY, 'server'), 'run'];

/** Runs `python` in the server's environment with the development settings. */
function runPython(pythonArguments, options = {}) {
  return spawnSync('poetry', [...POETRY_RUN, 'python', ...pythonArguments], {
    encoding: 'utf8',
    maxBuffer: 64 * 1024 * 1024,
    env: { ...process.env, DJANGO_SETTINGS_MODULE: 'dev.settings' },
    ...options,
  });
}

/** Runs a management command and returns its output. Exits if the command fails. */
function runManage(...commandArguments) {
  const result = runPython(['manage.py', ...commandArguments], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  if (result.status !== 0) {
    console.error(`manage.py ${commandArguments.join(' ')} failed.`);
    process.exit(1);
  }
  return result.stdout;
}

module.exports = { ROOT_DIRECTORY, runManage, runPython };
