const assert = require('node:assert/strict');
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const { dependencies } = require('../../package.json');
const { ROOT_DIRECTORY, resolvePath } = require('./paths');

const PLATFORMS = ['android', 'ios'];

function runNodeScript(request, scriptArguments) {
  return execFileSync(
    process.execPath,
    [require.resolve(request), ...scriptArguments],
    {
      cwd: ROOT_DIRECTORY,
      encoding: 'utf8',
    },
  );
}

/** Runs the two commands that settings.gradle and the Podfile run. */
function getLinkedPackageNames(platform) {
  const [reactNativeConfig, expoConfig] = [
    'react-native-config',
    'resolve',
  ].map(command =>
    JSON.parse(
      runNodeScript('expo/bin/autolinking', [
        command,
        '--json',
        '--platform',
        platform,
      ]),
    ),
  );
  assert.ok(
    reactNativeConfig.project[platform],
    `no project was found for platform=${platform}`,
  );
  return [
    ...Object.keys(reactNativeConfig.dependencies),
    ...expoConfig.modules.map(module => module.packageName),
  ];
}

function checkAutolinking() {
  for (const platform of PLATFORMS) {
    const linkedNames = getLinkedPackageNames(platform);
    const unlinkedNames = Object.keys(dependencies)
      .filter(name =>
        fs.existsSync(resolvePath('node_modules', name, platform)),
      )
      .filter(name => !linkedNames.includes(name));
    assert.equal(
      unlinkedNames.length,
      0,
      `platform=${platform} does not link ${unlinkedNames}`,
    );
  }
}

function checkCodegen() {
  const outputDirectory = fs.mkdtempSync(
    path.join(os.tmpdir(), 'posy-codegen-'),
  );
  try {
    const log = runNodeScript(
      'react-native/scripts/generate-codegen-artifacts.js',
      [
        ...['--path', ROOT_DIRECTORY],
        ...['--targetPlatform', 'all'],
        ...['--outputPath', outputDirectory],
      ],
    );
    const generatedPaths = fs.readdirSync(outputDirectory, { recursive: true });
    for (const extension of ['.java', '.mm']) {
      assert.ok(
        generatedPaths.some(generatedPath => generatedPath.endsWith(extension)),
        `no ${extension} file was generated:\n${log}`,
      );
    }
  } finally {
    fs.rmSync(outputDirectory, { recursive: true });
  }
}

module.exports = { checkAutolinking, checkCodegen };
