import { startSync as startChatSync } from './features/chat/sync';
import { startSync as startDiscoverSync } from './features/discover/sync';
import { startSync as startLikesSync } from './features/likes/sync';
import { startSync as startNotificationsSync } from './features/notifications/sync';
import { startSync as startPlansSync } from './features/plans/sync';
import { startSync as startProfileSync } from './features/profile/sync';
import { startSync as startSubscriptionSync } from './features/subscription/sync';
import { startSessionSync } from './store/sessionSync';

const START_FUNCTIONS = [
  startSessionSync,
  startDiscoverSync,
  startLikesSync,
  startNotificationsSync,
  startPlansSync,
  startProfileSync,
  startSubscriptionSync,
  startChatSync,
];

/** Starts the subscriptions and queues of a signed-in member; returns a stop function. */
export function startSync({ services, stage }) {
  const stopFunctions = START_FUNCTIONS.map(start =>
    start({ services, stage }),
  );
  return () => stopFunctions.forEach(stop => stop());
}
