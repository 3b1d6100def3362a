import { I18nManager, Linking } from 'react-native';

import { createSystem } from './system';

test('disallows right-to-left layout for a left-to-right language', () => {
  const allowRtl = jest.spyOn(I18nManager, 'allowRTL');

  createSystem().setRtl(false);

  expect(allowRtl).toHaveBeenCalledWith(false);
});

test('rejects with unavailable when no app opens a URL', async () => {
  jest
    .spyOn(Linking, 'openURL')
    .mockRejectedValueOnce(new Error('No Activity found'));

  await expect(
    createSystem().openUrl('mailto:support@posy.test'),
  ).rejects.toMatchObject({
    code: 'unavailable',
  });
});
