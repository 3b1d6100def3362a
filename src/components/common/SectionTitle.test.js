import { screen } from '@testing-library/react-native';

import { i18n } from '../../i18n';
import { renderComponent } from '../../testing';
import { SectionTitle } from './SectionTitle';

test('keeps the dot of a Turkish i in capitals', async () => {
  await i18n.changeLanguage('tr');

  await renderComponent(<SectionTitle>Gizlilik</SectionTitle>);

  expect(screen.getByRole('heading')).toHaveTextContent('GİZLİLİK');
});
