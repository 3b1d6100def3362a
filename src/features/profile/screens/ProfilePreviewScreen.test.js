import { screen } from '@testing-library/react-native';

import { renderScreen } from '../../../testing';
import { ProfilePreviewScreen } from './ProfilePreviewScreen';

test('leaves out a photo that is in review', async () => {
  const photos = [
    { id: 'first', url: '/media/first', isApproved: true },
    { id: 'second', url: '/media/second', isApproved: false },
  ];

  await renderScreen(ProfilePreviewScreen, { member: { photos } });

  expect(screen.getAllByLabelText(/^Photo \d of Amara$/)).toHaveLength(1);
  expect(
    screen.getByText("1 photo is in review and isn't shown yet."),
  ).toBeVisible();
});

test('shows unsaved changes', async () => {
  await renderScreen(ProfilePreviewScreen, {
    params: { draft: { firstName: 'Mara' } },
  });

  expect(screen.getByRole('heading', { name: 'Mara, 31' })).toBeVisible();
});
