import { renderAsync, screen } from '@testing-library/react-native';

import { App } from '../../App';
import { FakeWebSocket } from '../../services/realtime/testing/FakeWebSocket';
import { mockApi, signInAs } from '../../testing';
import { createFakeServices } from '../../testing/createFakeServices';
import {
  buildChannel,
  buildMessage,
  buildPage,
  CHANNEL_ID,
} from '../chat/testing/factories';

test('a tap that launches the app opens its chat', async () => {
  FakeWebSocket.install();
  const message = buildMessage(1);
  mockApi({
    'GET /me': signInAs(),
    'GET /channels/:id': buildChannel({ lastMessage: message }),
    'GET /channels/:id/messages': buildPage([message]),
  });
  // The adapter buffers the launching press and delivers it on subscription.
  const onPress = listener => {
    listener({ data: { channelId: CHANNEL_ID }, actionId: null });
    return () => {};
  };

  await renderAsync(
    <App services={createFakeServices({ notifications: { onPress } })} />,
  );

  expect(
    await screen.findByRole('button', { name: /^Ines: Text 1/ }),
  ).toBeOnTheScreen();
});
