import { waitFor } from '@testing-library/react-native';

import { getServices } from '../../services/registry';
import { useSessionStore } from '../../store/sessionStore';
import { buildUser, mockApi, signInAs } from '../../testing';
import { usePromotionsStore } from './store/usePromotionsStore';
import { useSubscriptionStore } from './store/useSubscriptionStore';
import { startSync } from './sync';

const isPremium = () => useSessionStore.getState().user.isPremium;

let stopSync;

beforeEach(() => {
  signInAs();
  mockApi({
    'POST /subscription/receipts': { premiumUntil: '2100-01-01T00:00:00Z' },
  });
});

afterEach(() => stopSync());

test('uploads a receipt that was pending when the app closed', async () => {
  useSubscriptionStore.setState({ pendingReceipts: ['receipt-1'] });

  stopSync = startSync({ stage: 'member' });

  await waitFor(() => expect(isPremium()).toBe(true));
  expect(useSubscriptionStore.getState().pendingReceipts).toEqual([]);
});

test('uploads a renewal that the store holds', async () => {
  getServices().billing.entitlement.mockResolvedValue({ receipt: 'receipt-2' });

  stopSync = startSync({ stage: 'member' });

  await waitFor(() => expect(isPremium()).toBe(true));
});

test('loads the ads of a new language', async () => {
  const getLanguage = () => useSessionStore.getState().user.language;
  const getTitle = () => usePromotionsStore.getState().promotions[0]?.title;
  mockApi({
    'GET /promotions': () => ({ results: [{ title: getLanguage() }] }),
  });
  stopSync = startSync({ stage: 'member' });
  await waitFor(() => expect(getTitle()).toBe('en'));

  useSessionStore.getState().setUser(buildUser({ language: 'de' }));

  await waitFor(() => expect(getTitle()).toBe('de'));
});
