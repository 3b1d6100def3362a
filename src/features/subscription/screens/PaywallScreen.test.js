import { screen, waitFor } from '@testing-library/react-native';

import { DeviceError } from '../../../services/DeviceError';
import { getServices } from '../../../services/registry';
import {
  apiFailure,
  mockApi,
  networkFailure,
  renderScreen,
} from '../../../testing';
import { receiptSync } from '../store/receiptSync';
import { PaywallScreen } from './PaywallScreen';

const PRODUCTS = [
  {
    id: 'weekly',
    period: 'weekly',
    price: 4.99,
    currency: 'EUR',
    trialDays: 0,
  },
  {
    id: 'annual',
    period: 'annual',
    price: 59.99,
    currency: 'EUR',
    trialDays: 7,
  },
  {
    id: 'monthly',
    period: 'monthly',
    price: 11.99,
    currency: 'EUR',
    trialDays: 0,
  },
];
const FREE = {
  premiumUntil: null,
  period: null,
  isTrial: false,
  isTrialEligible: true,
};
const TRIAL = {
  premiumUntil: '2100-01-18T12:00:00Z',
  period: 'annual',
  isTrial: true,
  isTrialEligible: false,
};

const findButton = name => screen.findByRole('button', { name });

let billing;

beforeEach(() => {
  ({ billing } = getServices());
  billing.getProducts.mockResolvedValue(PRODUCTS);
  billing.purchase.mockResolvedValue({ receipt: 'receipt-1' });
  billing.restore.mockResolvedValue([]);
  billing.entitlement.mockResolvedValue(null);
  mockApi({ 'GET /subscription': FREE, 'POST /subscription/receipts': TRIAL });
});

afterEach(receiptSync.cancel);

async function pressButton(name, options) {
  const result = await renderScreen(PaywallScreen, options);
  await screen.findByRole('radio', { name: /^Annual/ });
  await result.user.press(await findButton(name));
  return result;
}

test('offers the annual period with its trial first', async () => {
  await renderScreen(PaywallScreen);

  expect(
    await screen.findByRole('radio', {
      name: 'Annual, €59.99 / year, 7 days free',
    }),
  ).toBeChecked();
});

test('offers no trial to a member who has had one', async () => {
  mockApi({ 'GET /subscription': { ...FREE, isTrialEligible: false } });

  await renderScreen(PaywallScreen);

  expect(await findButton('Subscribe')).toBeOnTheScreen();
  expect(screen.queryByText(/days free/)).toBeNull();
});

test('buys the chosen period', async () => {
  const { user } = await renderScreen(PaywallScreen);

  await user.press(await screen.findByRole('radio', { name: /^Weekly/ }));
  await user.press(await findButton('Subscribe'));

  expect(billing.purchase).toHaveBeenCalledWith('weekly');
});

test('a verified receipt shows the subscription', async () => {
  await pressButton('Start free trial');

  expect(
    await screen.findByText('Free trial until 18 January 2100'),
  ).toBeOnTheScreen();
});

test('a purchase returns her to what opened the Paywall', async () => {
  const { getCurrentRoute } = await pressButton('Start free trial', {
    params: { reason: 'swipes' },
  });

  await waitFor(() => expect(getCurrentRoute().name).toBe('Tabs'));
});

test('says that a cancelled purchase cost nothing', async () => {
  billing.purchase.mockResolvedValue(null);

  await pressButton('Start free trial');

  expect(
    await screen.findByText("Purchase cancelled. You weren't charged."),
  ).toBeOnTheScreen();
});

test('explains a purchase that the store refuses', async () => {
  billing.purchase.mockRejectedValue(new DeviceError('failed', 'Declined'));

  await pressButton('Start free trial');

  expect(
    await screen.findByText(/^The purchase didn't go through/),
  ).toBeOnTheScreen();
});

test('explains a receipt that the server refuses', async () => {
  mockApi({ 'POST /subscription/receipts': apiFailure(409, 'trial_used') });

  await pressButton('Start free trial');

  expect(
    await screen.findByText("You've already had your free trial."),
  ).toBeOnTheScreen();
});

test('withholds the offer while a receipt is not uploaded', async () => {
  mockApi({ 'POST /subscription/receipts': networkFailure() });

  await pressButton('Start free trial');

  expect(await screen.findByText('Your purchase is safe')).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).toBeNull();
});

test('retries a failed receipt upload without another purchase', async () => {
  const responses = [networkFailure(), networkFailure(), TRIAL];
  mockApi({ 'POST /subscription/receipts': () => responses.shift() });

  await pressButton('Start free trial');

  expect(await screen.findByText("You're Premium")).toBeOnTheScreen();
  expect(billing.purchase).toHaveBeenCalledTimes(1);
});

test('Restore activates an earlier purchase', async () => {
  billing.restore.mockResolvedValue([{ receipt: 'receipt-1' }]);

  await pressButton('Restore');

  expect(
    await screen.findByText('Your subscription is restored.'),
  ).toBeOnTheScreen();
});

test('Restore succeeds when the response for an expired receipt is slow', async () => {
  billing.restore.mockResolvedValue([
    { receipt: 'expired' },
    { receipt: 'active' },
  ]);
  mockApi({
    'POST /subscription/receipts': ({ body }) =>
      body.receipt === 'active'
        ? TRIAL
        : new Promise(resolve => setTimeout(resolve, 0, FREE)),
  });

  await pressButton('Restore');

  expect(
    await screen.findByText('Your subscription is restored.'),
  ).toBeOnTheScreen();
});

test.each([
  ['no purchase', []],
  ['an expired purchase', [{ receipt: 'receipt-1' }]],
])(
  'Restore with %s says that there is nothing to restore',
  async (_, purchases) => {
    billing.restore.mockResolvedValue(purchases);
    mockApi({ 'POST /subscription/receipts': FREE });

    await pressButton('Restore');

    expect(
      await screen.findByText("There's no active subscription to restore."),
    ).toBeOnTheScreen();
  },
);

test('says that purchases are unavailable when the store has no products', async () => {
  billing.getProducts.mockResolvedValue([]);

  await renderScreen(PaywallScreen);

  expect(
    await screen.findByText('Purchases are unavailable'),
  ).toBeOnTheScreen();
});
