const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');

const { default: plist } = require('@expo/plist');
const { IOSConfig, XML } = require('expo/config-plugins');

const { version } = require('../../package.json');
const { languages } = require('../../src/constants/rules.json');
const { ROOT_DIRECTORY, findFiles, resolvePath } = require('./paths');

const APP_DIRECTORY = 'ios/Posy';
const ICON_FONT_NAME = 'MaterialDesignIcons.ttf';

function readPlist(name) {
  return plist.parse(fs.readFileSync(resolvePath(APP_DIRECTORY, name), 'utf8'));
}

/** The parser stores each object's comment as a string beside it. */
function getSectionObjects(section) {
  return Object.values(section).filter(value => typeof value === 'object');
}

function checkXcodeProject() {
  const project = IOSConfig.XcodeUtils.getPbxproj(ROOT_DIRECTORY);
  const content = fs.readFileSync(project.filepath, 'utf8');
  const objectIds = Object.values(project.hash.project.objects).flatMap(
    Object.keys,
  );
  for (const id of content.match(/\b[0-9A-F]{24}\b/g)) {
    assert.ok(
      objectIds.includes(id),
      `project.pbxproj refers to the undefined object id=${id}`,
    );
  }

  const sourcePaths = getSectionObjects(project.pbxFileReferenceSection())
    .map(reference => IOSConfig.XcodeUtils.unquote(reference.path))
    // `pod install` adds references to files that it generates.
    .filter(referencePath => /^(Posy\/|\.\.\/)/.test(referencePath));
  for (const sourcePath of sourcePaths) {
    assert.ok(
      fs.existsSync(resolvePath('ios', sourcePath)),
      `ios/${sourcePath} does not exist`,
    );
  }

  assert.equal(
    project.getBuildProperty('MARKETING_VERSION', 'Release'),
    version,
    `MARKETING_VERSION must equal version=${version} of package.json`,
  );
}

function checkFonts(info) {
  const fontNames = findFiles('src/assets/fonts', /\.ttf$/).map(font =>
    path.basename(font),
  );
  assert.deepEqual(
    info.UIAppFonts.toSorted(),
    [ICON_FONT_NAME, ...fontNames].toSorted(),
  );
}

function checkUsageTranslations(info) {
  assert.deepEqual(info.CFBundleLocalizations.toSorted(), languages.toSorted());
  const usageKeys = Object.keys(info).filter(key =>
    key.endsWith('UsageDescription'),
  );
  for (const language of languages) {
    const stringsPath = resolvePath(
      APP_DIRECTORY,
      `${language}.lproj/InfoPlist.strings`,
    );
    const entries = fs
      .readFileSync(stringsPath, 'utf8')
      .matchAll(/^"(\w+)" = "[^"]+";$/gm);
    const translatedKeys = [...entries].map(([, key]) => key);
    const missingKeys = usageKeys.filter(key => !translatedKeys.includes(key));
    assert.equal(
      missingKeys.length,
      0,
      `language=${language} lacks ${missingKeys}`,
    );
  }
}

function checkAssetCatalog() {
  for (const contentsPath of findFiles(APP_DIRECTORY, /Contents\.json$/)) {
    const { images = [] } = JSON.parse(fs.readFileSync(contentsPath, 'utf8'));
    for (const { filename } of images) {
      const imagePath = path.join(path.dirname(contentsPath), filename);
      assert.ok(fs.existsSync(imagePath), `${imagePath} does not exist`);
    }
  }
}

async function checkIosProject() {
  const info = readPlist('Info.plist');
  checkXcodeProject();
  checkFonts(info);
  checkUsageTranslations(info);
  checkAssetCatalog();
  await XML.parseXMLAsync(
    fs.readFileSync(resolvePath(APP_DIRECTORY, 'SplashScreen.storyboard')),
  );

  const urlSchemes = info.CFBundleURLTypes.flatMap(
    urlType => urlType.CFBundleURLSchemes,
  );
  assert.ok(urlSchemes.includes('posy'), 'the posy:// scheme is missing');
  assert.ok(
    !info.NSAppTransportSecurity.NSAllowsArbitraryLoads,
    'plain HTTP must stay disabled',
  );
  assert.ok(
    readPlist('Posy.entitlements')['com.apple.developer.applesignin'],
    'the Sign in with Apple entitlement is missing',
  );
  assert.ok(
    readPlist('PrivacyInfo.xcprivacy').NSPrivacyAccessedAPITypes,
    'the privacy manifest declares no API use',
  );
}

module.exports = { checkIosProject };
