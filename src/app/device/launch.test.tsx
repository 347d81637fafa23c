import AsyncStorage from '@react-native-async-storage/async-storage';
import { addEventListener as addNetworkListener } from '@react-native-community/netinfo';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppleAuthenticationButton } from 'expo-apple-authentication';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { DeviceEventEmitter, Linking, Platform } from 'react-native';

import { itineraryStore } from '@/entities/itinerary';
import { completeOnboarding, startSession } from '@/entities/session';
import { parseAppConfig } from '@/shared/config';
import { buildUser } from '@test/accounts';
import { resetPersistedStores } from '@test/persisted-stores';
import { buildItinerary, resetItineraries } from '@test/itineraries';

import { createDevice } from '.';
import { App } from '../entrypoint/App';

jest.mock('../../../modules/store-billing', () => ({
  getStoreBillingModule: () => ({ addListener: () => ({ remove: jest.fn() }) }),
}));
jest.mock('expo-audio', () => ({ RecordingPresets: { HIGH_QUALITY: {} } }));
jest.mock('expo-media-library', () => ({}));
jest.mock('expo-speech-recognition', () => ({}));
jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.useFakeTimers();

const config = parseAppConfig({
  apiUrl: 'https://api.saltbush.test',
  supportEmail: 'support@saltbush.test',
  googleClientId: 'saltbush-test',
});
const itinerary = buildItinerary([['gloucester', 'polblue']], { title: 'Barrington Tops' });

const advanceTimers = () => act(() => jest.advanceTimersByTimeAsync(500));

/** Starts the app with the production adapters and no connection. */
async function launchApp(initialUrl = null) {
  Linking.getInitialURL.mockResolvedValue(initialUrl);
  addNetworkListener.mockImplementation((listener) => listener({ isConnected: false }));
  render(<App config={config} device={createDevice(config)} />);
  await advanceTimers();
}

beforeEach(async () => {
  hideSplashScreen.mockClear();
  await resetItineraries();
  await resetPersistedStores();
  itineraryStore.addItinerary(itinerary);
  await itineraryStore.waitForWrites();
  itineraryStore.state.setState({ records: {} });
});

it('opens onboarding on the first launch', async () => {
  await launchApp();

  expect(screen.getByText('Look around first')).toBeOnTheScreen();
});

it('shows a stored itinerary on a later launch', async () => {
  completeOnboarding();

  await launchApp();

  expect(screen.getByText(itinerary.title)).toBeOnTheScreen();
});

it('hides the splash screen', async () => {
  await launchApp();

  expect(hideSplashScreen).toHaveBeenCalled();
});

it('opens the editor from a deep link that the system reports after 400 ms', async () => {
  const url = `saltbush://trips/${itinerary.id}`;
  Linking.getInitialURL.mockImplementationOnce(
    () => new Promise((resolve) => setTimeout(resolve, 400, url)),
  );

  await launchApp();
  await advanceTimers();

  expect(screen.getByLabelText('Days and stops')).toBeOnTheScreen();
});

it('loads the itineraries on a retry after a storage failure', async () => {
  completeOnboarding();
  AsyncStorage.getAllKeys.mockRejectedValueOnce(new Error('database is locked'));
  await launchApp();

  fireEvent.press(screen.getByText('Try again'));
  await advanceTimers();

  expect(screen.getByText(itinerary.title)).toBeOnTheScreen();
});

it('stays signed in when the session row is unreadable until a retry', async () => {
  await startSession(createDevice(config).tokenStorage, { token: 'token', user: buildUser() });
  const readRow = AsyncStorage.getItem.getMockImplementation();
  AsyncStorage.getItem.mockRejectedValue(new Error('database is locked'));
  await launchApp('saltbush://settings');
  AsyncStorage.getItem.mockImplementation(readRow);

  fireEvent.press(screen.getByText('Try again'));
  await advanceTimers();

  expect(screen.getByText(buildUser().email)).toBeOnTheScreen();
});

it('shows the system’s Sign in with Apple button on iOS only', async () => {
  await launchApp();

  const buttons = screen.UNSAFE_queryAllByType(AppleAuthenticationButton);

  expect(buttons).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
});

describe('an open sheet', () => {
  const itOnAndroid = Platform.OS === 'android' ? it : it.skip;

  beforeEach(async () => {
    completeOnboarding();
    await launchApp('saltbush://trips');
    fireEvent.press(screen.getByLabelText('New trip'));
    await advanceTimers();
  });

  it('hides the screen from screen readers', () => {
    expect(screen.queryByText(itinerary.title)).toBeNull();
  });

  itOnAndroid('closes on the back button, without leaving the screen', async () => {
    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    await advanceTimers();

    expect(screen.getByLabelText(`Options for ${itinerary.title}`)).toBeOnTheScreen();
  });
});
