import { File, Paths } from 'expo-file-system';

import { files } from './files';

function createLocalFile(name) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  return { uri: file.uri, name, type: 'image/jpeg', width: 300, height: 400 };
}

test('returns only the fields that FormData reads', async () => {
  const localFile = createLocalFile('upload.jpg');

  expect(await files.getUploadPart(localFile)).toEqual({
    uri: localFile.uri,
    name: 'upload.jpg',
    type: 'image/jpeg',
  });
});

test('refuses to upload a removed file', async () => {
  const localFile = createLocalFile('removed.jpg');
  await files.remove(localFile);

  await expect(files.getUploadPart(localFile)).rejects.toMatchObject({
    code: 'failed',
  });
});

test('accepts a second removal of a file', async () => {
  const localFile = createLocalFile('twice.jpg');
  await files.remove(localFile);

  await expect(files.remove(localFile)).resolves.toBeUndefined();
});
