const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');

const { AndroidConfig, XML } = require('expo/config-plugins');

const { findFiles, resolvePath } = require('./paths');

const SOURCE_DIRECTORY = 'android/app/src';
const RESOURCE_DIRECTORY = `${SOURCE_DIRECTORY}/main/res`;

// Resources that AppCompat provides to the template's rn_edit_text_material.xml.
const LIBRARY_RESOURCE_PREFIX = 'abc_';

/** Returns references such as `@drawable/ic_notification`, for each file and each named value. */
function getDefinedResources() {
  return findFiles(RESOURCE_DIRECTORY, /\.\w+$/).flatMap(filePath => {
    const [type] = path.basename(path.dirname(filePath)).split('-');
    if (type !== 'values') {
      return [`@${type}/${path.parse(filePath).name}`];
    }
    const definitions = fs
      .readFileSync(filePath, 'utf8')
      .matchAll(/<(\w+) name="([\w.]+)"/g);
    return [...definitions].map(
      ([, valueType, name]) => `@${valueType}/${name}`,
    );
  });
}

async function checkXmlFiles() {
  const definedResources = getDefinedResources();
  for (const filePath of findFiles(SOURCE_DIRECTORY, /\.xml$/)) {
    const content = fs.readFileSync(filePath, 'utf8');
    await XML.parseXMLAsync(content);
    for (const [reference, name] of content.matchAll(/@\w+\/([\w.]+)/g)) {
      assert.ok(
        definedResources.includes(reference) ||
          name.startsWith(LIBRARY_RESOURCE_PREFIX),
        `${filePath} refers to the undefined resource ${reference}`,
      );
    }
  }
}

async function checkManifest() {
  const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
    resolvePath(SOURCE_DIRECTORY, 'main/AndroidManifest.xml'),
  );
  const application =
    AndroidConfig.Manifest.getMainApplicationOrThrow(manifest).$;
  const expectedAttributes = {
    'android:allowBackup': 'false',
    'android:supportsRtl': 'true',
    'android:usesCleartextTraffic': 'false',
  };
  for (const [name, expected] of Object.entries(expectedAttributes)) {
    assert.equal(application[name], expected, `${name} must be ${expected}`);
  }
  assert.ok(
    AndroidConfig.Scheme.hasScheme('posy', manifest),
    'the posy:// scheme is missing',
  );
}

async function checkAndroidProject() {
  await checkXmlFiles();
  await checkManifest();
}

module.exports = { checkAndroidProject };
