/** Compiles the release bundle of each platform to Hermes bytecode in build/, and checks its content. */
const { execFile } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const { promisify } = require('node:util');

const { findBundleProblems } = require('./native/findBundleProblems');

const ROOT_DIRECTORY = path.join(__dirname, '..');
const BUILD_DIRECTORY = path.join(ROOT_DIRECTORY, 'build');
const PLATFORMS = ['ios', 'android'];
const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function runCommand(file, commandArguments) {
  return promisify(execFile)(file, commandArguments, {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    maxBuffer: Infinity,
  });
}

async function bundleJavaScript(platform) {
  const bundlePath = path.join(BUILD_DIRECTORY, `${platform}.js`);
  await runCommand(process.execPath, [
    require.resolve('expo/bin/cli'),
    'export:embed',
    ...['--platform', platform],
    ...['--dev', 'false'],
    // As in the native builds: hermesc does its own optimization.
    ...['--minify', 'false'],
    ...['--entry-file', 'index.js'],
    ...['--bundle-output', bundlePath],
    ...['--sourcemap-output', `${bundlePath}.map`],
  ]);
  return bundlePath;
}

async function compileBytecode(platform, bundlePath) {
  const compilerDirectory = path.dirname(
    require.resolve('hermes-compiler/package.json'),
  );
  const bytecodePath = path.join(BUILD_DIRECTORY, `${platform}.hbc`);
  await runCommand(
    path.join(compilerDirectory, 'hermesc', HERMESC_PATHS[process.platform]),
    [
      ...['-O', '-w', '-emit-binary', '-output-source-map'],
      ...['-out', bytecodePath],
      bundlePath,
    ],
  );
  await runCommand(process.execPath, [
    require.resolve('react-native/scripts/compose-source-maps.js'),
    `${bundlePath}.map`,
    `${bytecodePath}.map`,
    ...['-o', `${bytecodePath}.map`],
  ]);
  return bytecodePath;
}

async function compileAndCheckBundle(platform, bundlePath) {
  const bytecodePath = await compileBytecode(platform, bundlePath);
  const { sources } = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
  const modulePaths = sources.map(source => source.replace(ROOT_DIRECTORY, ''));
  const byteCount = fs.statSync(bytecodePath).size;

  console.log(
    `build/${platform}.hbc: ${(byteCount / 1e6).toFixed(2)} MB, ${sources.length} modules`,
  );
  for (const problem of findBundleProblems({ modulePaths, byteCount })) {
    console.error(`build/${platform}.hbc: ${problem}`);
    process.exitCode = 1;
  }
}

async function buildBundles() {
  fs.mkdirSync(BUILD_DIRECTORY, { recursive: true });
  await Promise.all(
    PLATFORMS.map(async platform =>
      compileAndCheckBundle(platform, await bundleJavaScript(platform)),
    ),
  );
}

buildBundles().catch(error => {
  console.error(error.stdout ?? '', error.message);
  process.exitCode = 1;
});
