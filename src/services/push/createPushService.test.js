import { mockApi } from '../../testing';
import { dispatchEvent } from '../realtime';
import { createPushService } from './createPushService';

test('register sends the token and the platform', async () => {
  const api = mockApi({ 'POST /me/devices': null });

  await createPushService().register('push-token');

  expect(api.getRequests('POST /me/devices')[0].body).toEqual({
    token: 'push-token',
    platform: 'ios',
  });
});

test('send names no recipient and no content', async () => {
  const api = mockApi({ 'POST /me/notifications/test': null });

  await createPushService().send('another-member', 'match', { name: 'Zoe' });

  expect(api.getRequests('POST /me/notifications/test')).toEqual([
    { params: {}, body: undefined, query: {} },
  ]);
});

test("onReceive gets the socket's notification events", () => {
  const push = { category: 'account', kind: 'test', payload: {} };
  const callback = jest.fn();
  const unsubscribe = createPushService().onReceive(callback);

  dispatchEvent({ type: 'notification', ...push });
  unsubscribe();

  expect(callback).toHaveBeenCalledWith(push);
});
