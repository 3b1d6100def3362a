import fs from 'node:fs';
import path from 'node:path';

import rules from '../constants/rules.json';
import { LANGUAGES } from './languages';
import english from './locales/en.json';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
// These forms may spell the number out, as Arabic does for 0, 1 and 2.
const OPTIONAL_COUNT_SUFFIX = /_(zero|one|two)$/;
const PLACEHOLDER_OR_TAG = /{{.+?}}|<\/?\w+\/?>/g;
// The server names a message notification by channel kind and message kind, as in `groupPoll`.
const CHANNEL_KIND_PREFIX = /^(direct|group)(?=[A-Z])/;

function normalizeWord(word) {
  return word.replaceAll('_', '').toLowerCase();
}

function flattenKeys(tree, prefix = '') {
  return Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenKeys(value, `${prefix}${name}.`),
  );
}

function readSources(directory, filePattern) {
  const root = path.join(__dirname, '../..', directory);
  return fs
    .readdirSync(root, { recursive: true })
    .filter(file => filePattern.test(file) && !/\btest(s|ing)?\b/.test(file))
    .map(file => fs.readFileSync(path.join(root, file), 'utf8'))
    .join('\n');
}

function getPlaceholders(text, key) {
  const placeholders = [...new Set(text.match(PLACEHOLDER_OR_TAG))].sort();
  return OPTIONAL_COUNT_SUFFIX.test(key)
    ? placeholders.filter(name => name !== '{{count}}')
    : placeholders;
}

const englishTexts = new Map(flattenKeys(english));
const baseKeys = [
  ...new Set(
    [...englishTexts.keys()].map(key => key.replace(PLURAL_SUFFIX, '')),
  ),
];

function getExpectedKeys(code) {
  const { pluralCategories } = new Intl.PluralRules(code).resolvedOptions();
  return baseKeys.flatMap(key =>
    englishTexts.has(key)
      ? key
      : pluralCategories.map(category => `${key}_${category}`),
  );
}

test("the app has the server's languages", () => {
  expect(LANGUAGES.map(({ code }) => code).sort()).toEqual(
    [...rules.languages].sort(),
  );
});

describe.each(LANGUAGES)('the $code locale', ({ code, load }) => {
  const texts = new Map(flattenKeys(load()));
  const expectedKeys = new Set(getExpectedKeys(code));

  test('has every key and CLDR plural category', () => {
    expect([...expectedKeys].filter(key => !texts.get(key))).toEqual([]);
  });

  test('has no other key', () => {
    expect([...texts.keys()].filter(key => !expectedKeys.has(key))).toEqual([]);
  });

  test('has the placeholders of the English text', () => {
    const mismatches = [...texts].filter(([key, text]) => {
      const englishText =
        englishTexts.get(key.replace(PLURAL_SUFFIX, '_other')) ?? '';
      return (
        getPlaceholders(text, key).join() !==
        getPlaceholders(englishText, key).join()
      );
    });

    expect(mismatches).toEqual([]);
  });
});

describe('the source code', () => {
  const appSource = readSources('src', /\.js$/);
  const namespaces = Object.keys(english).join('|');
  const literalKeys = new Set(
    [
      ...appSource.matchAll(
        new RegExp(`['"]((?:${namespaces})\\.[\\w.]+)['"]`, 'g'),
      ),
    ].map(match => match[1]),
  );

  test('uses every key', () => {
    const source = `${appSource}\n${readSources('server/posy', /\.py$/)}`;
    const words = new Set(source.match(/\w+/g).map(normalizeWord));
    // Both JavaScript template literals and Python f-strings.
    const templates = [
      ...source.matchAll(
        new RegExp(`(?:\`|f")((?:${namespaces})\\.[^\`"]+)`, 'g'),
      ),
    ].map(
      match =>
        new RegExp(
          `^${match[1].replaceAll('.', '\\.').replace(/\$?{.+?}/g, '(\\w+)')}$`,
        ),
    );
    const isKnownValue = value =>
      /^\d+$/.test(value) ||
      words.has(normalizeWord(value.replace(CHANNEL_KIND_PREFIX, '')));
    const isUsedByTemplate = key =>
      templates.some(template =>
        key.match(template)?.slice(1).every(isKnownValue),
      );

    expect(
      baseKeys.filter(key => !literalKeys.has(key) && !isUsedByTemplate(key)),
    ).toEqual([]);
  });

  test('names no missing key', () => {
    expect([...literalKeys].filter(key => !baseKeys.includes(key))).toEqual([]);
  });
});
