import { readJsonAsset, writeAsset } from './output.js';

/** Names the countries of the city list in each language, since Hermes has no Intl.DisplayNames. */
export async function generateCountries() {
  const cityRows = await readJsonAsset('src/assets/cities.json');
  const { languages } = await readJsonAsset('src/constants/rules.json');
  const countryCodes = [...new Set(cityRows.map(([, code]) => code))].sort();

  const lines = languages.map(language => {
    const regionNames = new Intl.DisplayNames(language, { type: 'region' });
    const namesByCode = Object.fromEntries(
      countryCodes.map(code => [code, regionNames.of(code)]),
    );
    return `"${language}": ${JSON.stringify(namesByCode)}`;
  });
  await writeAsset(
    'src/assets/countries.json',
    `{\n  ${lines.join(',\n  ')}\n}\n`,
  );
}
