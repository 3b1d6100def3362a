const MAX_BYTE_COUNT = 8_000_000;
const ENTRY_POINT_PATH = '/index.js';
const FORBIDDEN_PATH_PATTERNS = [
  /^\/dev\//,
  /^\/src\/(.+\/)?testing\//,
  /\/node_modules\/react-native-web\//,
];

/**
 * Returns a message for each reason why a release bundle must not ship.
 * `modulePaths` start with a slash and are relative to the repository root.
 */
function findBundleProblems({ modulePaths, byteCount }) {
  const problems = modulePaths
    .filter(modulePath =>
      FORBIDDEN_PATH_PATTERNS.some(pattern => pattern.test(modulePath)),
    )
    .map(modulePath => `contains the development module ${modulePath}`);
  // If Metro changed its path format, the patterns above would match nothing and pass.
  if (!modulePaths.includes(ENTRY_POINT_PATH)) {
    problems.push(`its source map does not list ${ENTRY_POINT_PATH}`);
  }
  if (byteCount > MAX_BYTE_COUNT) {
    problems.push(
      `byteCount=${byteCount} exceeds the limit of ${MAX_BYTE_COUNT}`,
    );
  }
  return problems;
}

module.exports = { findBundleProblems };
