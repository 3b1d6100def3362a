import { screen } from '@testing-library/react-native';

import { useLoader } from '../../hooks/useLoader';
import { ApiError } from '../../services/api/ApiError';
import { renderComponent, setOnline } from '../../testing';
import { ScreenState, Text } from '.';

const NETWORK_ERROR = new ApiError({ code: 'network' });

function ItemList({ load, cachedItems = [] }) {
  const request = useLoader(load);
  const items = request.data ?? cachedItems;
  return (
    <ScreenState
      request={request}
      hasContent={items.length > 0}
      empty={<Text>Nothing yet</Text>}
    >
      <Text>{items.join()}</Text>
    </ScreenState>
  );
}

function createLoadThatFailsOnce() {
  return jest
    .fn()
    .mockRejectedValueOnce(NETWORK_ERROR)
    .mockResolvedValue(['Brunch']);
}

test('shows a skeleton while loading', async () => {
  await renderComponent(<ItemList load={() => new Promise(() => {})} />);

  expect(
    screen.getByRole('progressbar', { name: 'Loading' }),
  ).toBeOnTheScreen();
});

test('shows the empty state when nothing was loaded', async () => {
  await renderComponent(<ItemList load={async () => []} />);

  expect(await screen.findByText('Nothing yet')).toBeOnTheScreen();
});

test('keeps the empty state during an automatic reload', async () => {
  const load = jest
    .fn()
    .mockResolvedValueOnce([])
    .mockReturnValue(new Promise(() => {}));
  await renderComponent(<ItemList load={load} />);
  await screen.findByText('Nothing yet');

  setOnline(false);
  setOnline(true);

  expect(load).toHaveBeenCalledTimes(2);
  expect(screen.getByText('Nothing yet')).toBeOnTheScreen();
});

test('loads again on retry', async () => {
  const { user } = await renderComponent(
    <ItemList load={createLoadThatFailsOnce()} />,
  );

  await user.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Brunch')).toBeOnTheScreen();
});

test('loads again on reconnection', async () => {
  setOnline(false);
  await renderComponent(<ItemList load={createLoadThatFailsOnce()} />);
  await screen.findByRole('heading', { name: "You're offline" });

  setOnline(true);

  expect(await screen.findByText('Brunch')).toBeOnTheScreen();
});

test('shows cached content under a banner while offline', async () => {
  setOnline(false);

  await renderComponent(
    <ItemList load={createLoadThatFailsOnce()} cachedItems={['Hike']} />,
  );

  expect(screen.getByText('Hike')).toBeOnTheScreen();
  expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
});
