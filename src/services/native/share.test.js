import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { share } from './share';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const EXPORT_FILE = { name: 'posy-data.json', mimeType: 'application/json' };

test('shares the newest content of a file that was shared before', async () => {
  await share.shareFile({ ...EXPORT_FILE, content: '{"bio":"old"}' });

  await share.shareFile({ ...EXPORT_FILE, content: '{"bio":"new"}' });

  const [sharedUri] = shareAsync.mock.lastCall;
  expect(await new File(sharedUri).text()).toBe('{"bio":"new"}');
});

test('removes a shared file', async () => {
  await share.shareFile({ ...EXPORT_FILE, content: '{}' });

  await share.removeSharedFiles();

  const [sharedUri] = shareAsync.mock.lastCall;
  expect(new File(sharedUri).exists).toBe(false);
});
