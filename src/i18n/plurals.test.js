const CATEGORIES = ['zero', 'one', 'two', 'few', 'many', 'other'];
const nativePluralRules = Intl.PluralRules;

/** Loads i18n as on Hermes, and returns the plural category that it picks for each count. */
async function getCategories(language, counts) {
  delete Intl.PluralRules;
  jest.resetModules();
  const { i18n } = require('.');
  await i18n.changeLanguage(language);
  CATEGORIES.forEach(category =>
    i18n.addResource(language, 'translation', `category_${category}`, category),
  );
  return counts.map(count => i18n.t('category', { count }));
}

afterEach(() => {
  Intl.PluralRules = nativePluralRules;
});

test('Polish plurals work without the native Intl.PluralRules', async () => {
  expect(await getCategories('pl', [1, 2, 5, 22])).toEqual([
    'one',
    'few',
    'many',
    'few',
  ]);
});

test('Arabic plurals work without the native Intl.PluralRules', async () => {
  expect(await getCategories('ar', [0, 1, 2, 3, 11, 100])).toEqual(CATEGORIES);
});
