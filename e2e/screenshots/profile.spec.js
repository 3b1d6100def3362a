import {
  captureRequestStates,
  captureScreen,
  createMember,
  getDemoMember,
  MAIN_VARIANTS,
  setKeyboardOpen,
  setOffline,
  setPermission,
  test,
} from '../support';
import { expectHeading, getButton } from '../support/accounts';

test('profile', async ({ openApp }) => {
  const page = await openApp(await getDemoMember('Amara'));
  await page.getByRole('tab', { name: 'Profile' }).click();
  await captureScreen(page, 'profile/profile', { variants: MAIN_VARIANTS });

  await getButton(page, 'Edit profile').click();
  await captureScreen(page, 'profile/edit', { variants: MAIN_VARIANTS });
  await getButton(page, 'Photo 3').click();
  await captureScreen(page, 'profile/edit-photo-menu');
  await getButton(page, 'Remove').click();
  await expectHeading(page, 'Remove this photo?');
  await captureScreen(page, 'profile/edit-photo-removal');
  await getButton(page, 'Cancel').click();
  await setKeyboardOpen(page, true);
  await page.getByRole('textbox', { name: 'About you' }).click();
  await captureScreen(page, 'profile/edit-bio.keyboard');
  await setKeyboardOpen(page, false);
  await getButton(page, 'Change interests').click();
  await captureScreen(page, 'profile/edit-interests');
  await getButton(page, 'Done').click();
  await captureScreen(page, 'profile/edit-vibe');
  await getButton(page, 'How others see you').click();
  await captureScreen(page, 'profile/preview', { variants: MAIN_VARIANTS });
  await getButton(page, 'Back').click();
  await captureRequestStates(page, 'profile/edit', '/me', () =>
    getButton(page, 'Save').click(),
  );
  await page.getByRole('textbox', { name: 'First name' }).fill('');
  await captureScreen(page, 'profile/edit-invalid');
  await getButton(page, 'Back').click();
  await captureScreen(page, 'profile/edit-discard');
});

test('profile in review, paused and offline', async ({ openApp }) => {
  const page = await openApp(
    await createMember({ state: 'pending_review', isPaused: true }),
  );
  await page.getByRole('tab', { name: 'Profile' }).click();
  await captureScreen(page, 'profile/in-review-paused');
  await setOffline(page, true);
  await captureScreen(page, 'profile/offline');
});

test('longest profile', async ({ openApp }) => {
  const page = await openApp(
    await createMember({
      firstName: 'Maria Aparecida da Conceição Albuquerque',
      bio: 'New in town and up for coffee and walks. '.repeat(7).trim(),
      cityName: 'Santa Cruz de Tenerife',
      lat: 28.47,
      lng: -16.25,
    }),
  );
  await page.getByRole('tab', { name: 'Profile' }).click();
  await captureScreen(page, 'profile/longest', { variants: ['small'] });
  await getButton(page, 'How others see you').click();
  await captureScreen(page, 'profile/preview-longest');
});

test('location', async ({ openApp }) => {
  const page = await openApp(await createMember(), { route: 'EditLocation' });
  const searchInput = page.getByLabel('Search for a city');
  await captureScreen(page, 'profile/location');
  await setPermission(page, 'location', 'denied');
  await getButton(page, 'Use my location').click();
  await captureScreen(page, 'profile/location-denied');
  await searchInput.fill('Atlantis');
  await captureScreen(page, 'profile/location-empty', {
    variants: ['keyboard'],
  });
  await searchInput.fill('Porto');
  await captureRequestStates(page, 'profile/location', '/me/location', () =>
    getButton(page, 'Porto Portugal').click(),
  );
});
