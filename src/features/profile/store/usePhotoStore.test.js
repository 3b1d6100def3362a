import { useSessionStore } from '../../../store/sessionStore';
import { buildUser, mockApi, networkFailure, signInAs } from '../../../testing';
import { usePhotoStore } from './usePhotoStore';

const FILE = {
  uri: 'file:///photo.jpg',
  name: 'photo.jpg',
  type: 'image/jpeg',
};
const { addPhotos, movePhoto, sendUpload } = usePhotoStore.getState();

test('a retry after a failed save does not upload the file again', async () => {
  signInAs();
  mockApi({
    'POST /media': { id: 'media' },
    'POST /me/photos': networkFailure(),
  });
  await addPhotos([FILE]);
  const api = mockApi({ 'POST /me/photos': buildUser() });

  await sendUpload(usePhotoStore.getState().uploads[0].id);

  expect(api.getRequests('POST /media')).toHaveLength(1);
  expect(usePhotoStore.getState().uploads).toEqual([]);
});

test('a failed upload does not stop the next one', async () => {
  signInAs();
  const results = [networkFailure(), { id: 'second' }];
  const api = mockApi({
    'POST /media': () => results.shift(),
    'POST /me/photos': buildUser(),
  });

  await addPhotos([FILE, FILE]);

  expect(api.getRequests('POST /me/photos').map(({ body }) => body)).toEqual([
    { mediaId: 'second' },
  ]);
});

test('queued photos are not sent to the next member on the phone', async () => {
  signInAs();
  const api = mockApi({
    'POST /media': async () => {
      await useSessionStore.getState().clearSession();
      signInAs({ id: 'other' });
      return { id: 'media' };
    },
  });

  await addPhotos([FILE, FILE]);

  expect(api.getRequests('POST /media')).toHaveLength(1);
  expect(api.getRequests('POST /me/photos')).toEqual([]);
});

test('a failed move restores the order', async () => {
  const photos = [{ id: 'first' }, { id: 'second' }];
  signInAs({ photos });
  mockApi({ 'PUT /me/photos': networkFailure() });

  await expect(movePhoto(1, 0)).rejects.toMatchObject({ code: 'network' });

  expect(useSessionStore.getState().user.photos).toEqual(photos);
});
