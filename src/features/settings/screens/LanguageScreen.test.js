import { screen } from '@testing-library/react-native';
import { getLocales } from 'react-native-localize';

import { i18n } from '../../../i18n';
import {
  restoreLanguage,
  useLanguageStore,
} from '../../../store/languageStore';
import { renderScreen } from '../../../testing';
import { LanguageScreen } from './LanguageScreen';

const queryRestartButtons = () =>
  screen.queryAllByRole('button', {
    name: i18n.t('settings.language.restart'),
  });

beforeEach(() => useLanguageStore.setState({ selectedLanguage: null }));

test('applies a left-to-right language without a restart', async () => {
  const { user } = await renderScreen(LanguageScreen);

  await user.press(screen.getByRole('radio', { name: 'Español' }));

  expect(i18n.language).toBe('es');
  expect(queryRestartButtons()).toEqual([]);
});

test('restarts right to left for Arabic', async () => {
  const { services, user } = await renderScreen(LanguageScreen);

  await user.press(screen.getByRole('radio', { name: 'العربية' }));
  await user.press(queryRestartButtons().at(-1));

  expect(services.system.setRtl).toHaveBeenLastCalledWith(true);
  expect(services.system.restartApp).toHaveBeenCalled();
});

test("defaults to the first of the phone's languages that the app has", async () => {
  getLocales.mockReturnValueOnce([
    { languageCode: 'sv' },
    { languageCode: 'de' },
  ]);

  await restoreLanguage();

  expect(i18n.language).toBe('de');
});
