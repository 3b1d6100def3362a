import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { share } from './share';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('shares the newest content of a file that was shared before', async () => {
  const exportFile = { name: 'posy-data.json', mimeType: 'application/json' };
  await share.shareFile({ ...exportFile, content: '{"bio":"old"}' });

  await share.shareFile({ ...exportFile, content: '{"bio":"new"}' });

  const [sharedUri] = shareAsync.mock.lastCall;
  expect(await new File(sharedUri).text()).toBe('{"bio":"new"}');
});
