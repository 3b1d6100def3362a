const fs = require('node:fs');
const path = require('node:path');

const ROOT_DIRECTORY = path.join(__dirname, '..', '..');

function resolvePath(...segments) {
  return path.join(ROOT_DIRECTORY, ...segments);
}

/** Returns the absolute paths below `directory` whose relative path matches `pattern`. */
function findFiles(directory, pattern) {
  return fs
    .readdirSync(resolvePath(directory), { recursive: true })
    .filter(relativePath => pattern.test(relativePath))
    .map(relativePath => resolvePath(directory, relativePath));
}

module.exports = { ROOT_DIRECTORY, findFiles, resolvePath };
