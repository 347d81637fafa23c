import { fireEvent, screen } from '@testing-library/react-native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Text } from 'react-native';

import { renderWithProviders } from '@test/render';

import { ErrorBoundary } from './ErrorBoundary';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

let shouldThrow;

function Content() {
  if (shouldThrow) throw new Error('render failed');
  return <Text>Content</Text>;
}

beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  shouldThrow = true;
  renderWithProviders(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );
});

it('hides the splash screen after a render error', () => {
  expect(hideSplashScreen).toHaveBeenCalled();
});

it('renders its children again on retry', () => {
  shouldThrow = false;

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Content')).toBeOnTheScreen();
});
