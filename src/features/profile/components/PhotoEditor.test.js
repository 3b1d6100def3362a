import { screen, waitFor } from '@testing-library/react-native';

import {
  apiFailure,
  buildUser,
  mockApi,
  renderComponent,
} from '../../../testing';
import { PhotoEditor } from './PhotoEditor';

const PHOTOS = [
  { id: 'first', thumbnailUrl: '/media/first', isApproved: true },
  { id: 'second', thumbnailUrl: '/media/second', isApproved: true },
  { id: 'third', thumbnailUrl: '/media/third', isApproved: false },
];

function renderEditor() {
  return renderComponent(<PhotoEditor />, {
    member: { photos: PHOTOS },
  });
}

test('marks an unapproved photo as in review', async () => {
  await renderEditor();

  expect(
    screen.getByRole('button', { name: 'Photo 3, in review' }),
  ).toBeVisible();
});

test('limits the library to the free tiles', async () => {
  mockApi({ 'POST /media': () => new Promise(() => {}) });
  const { services, pressButtons } = await renderEditor();

  await pressButtons('Add a photo', 'Choose from library');

  await screen.findByRole('progressbar');
  expect(services.imagePicker.pickPhotos).toHaveBeenCalledWith({ limit: 3 });
});

test('shows the progress of an upload', async () => {
  mockApi({
    'POST /media': (_, config) => {
      config.onUploadProgress({ progress: 0.4 });
      return new Promise(() => {});
    },
  });
  const { pressButtons } = await renderEditor();

  await pressButtons('Add a photo', 'Take a photo');

  expect(
    await screen.findByRole('progressbar', {
      name: 'Uploading photo',
      value: { now: 40 },
    }),
  ).toBeVisible();
});

test('says why an upload was refused', async () => {
  mockApi({ 'POST /media': apiFailure(400, 'corrupt_image') });
  const { pressButtons } = await renderEditor();

  await pressButtons('Add a photo', 'Take a photo');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'That photo is damaged. Try another one.',
  );
});

test('offers no retry for a file that the server refused', async () => {
  mockApi({ 'POST /media': apiFailure(400, 'corrupt_image') });
  const { pressButtons } = await renderEditor();

  await pressButtons('Add a photo', 'Take a photo', 'Upload failed');

  await screen.findByRole('button', { name: 'Remove' });
  expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
});

test('makes a photo the main one without dragging', async () => {
  const api = mockApi({ 'PUT /me/photos': buildUser({ photos: PHOTOS }) });
  const { pressButtons } = await renderEditor();

  await pressButtons('Photo 2', 'Make main photo');

  await waitFor(() =>
    expect(api.getRequests('PUT /me/photos')[0].body).toEqual({
      photoIds: ['second', 'first', 'third'],
    }),
  );
});

test('removes a photo after confirmation', async () => {
  mockApi({
    'DELETE /me/photos/third': buildUser({ photos: PHOTOS.slice(0, 2) }),
  });
  const { pressButtons } = await renderEditor();
  await pressButtons('Photo 3, in review', 'Remove');
  await screen.findByText('Remove this photo?');

  await pressButtons('Remove');

  await waitFor(() =>
    expect(
      screen.queryByText('In review', { includeHiddenElements: true }),
    ).toBeNull(),
  );
});
