import { screen } from '@testing-library/react-native';

import { renderComponent } from '../testing';
import { Text } from './common';
import { ErrorBoundary } from './ErrorBoundary';

const getContent = jest.fn();

function Content() {
  return <Text>{getContent()}</Text>;
}

function renderFailingContent() {
  getContent.mockImplementation(() => {
    throw new Error('Render failed');
  });
  return renderComponent(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );
}

beforeEach(() => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

test('shows the recovery screen after a render error', async () => {
  await renderFailingContent();

  expect(
    screen.getByRole('heading', { name: 'Something went wrong' }),
  ).toBeOnTheScreen();
});

test('renders the content again on retry', async () => {
  const { user } = await renderFailingContent();
  getContent.mockReturnValue('Recovered');

  await user.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
