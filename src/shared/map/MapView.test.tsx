import { act, screen, userEvent } from '@testing-library/react-native';
import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { useImperativeHandle } from 'react';
import { View } from 'react-native';

import { createMapFiles } from '@test/map-adapters';
import { renderWithProviders } from '@test/render';

import { getStateBounds } from './bounds';
import { MapView } from './MapView';

jest.mock('expo-location', () => ({
  Accuracy: {},
  getCurrentPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

const SCONE = { id: 'scone', name: 'Scone', label: '1', lat: -32.05, lng: 150.87 };
const DUBBO = { id: 'dubbo', name: 'Dubbo', label: '2', lat: -32.25, lng: 148.6 };

const getWebViewProps = () => screen.getByTestId('web-view').props;
const sendFromPage = (message) =>
  act(async () => getWebViewProps().onMessage(JSON.stringify(message)));

/** Renders a map whose page is ready. Returns the messages that the page receives. */
async function renderMap(props = {}) {
  const messages = [];
  function MapWebView({ ref, html, ...handlers }) {
    useImperativeHandle(ref, () => ({ postMessage: (text) => messages.push(JSON.parse(text)) }));
    return <View testID="web-view" {...handlers} />;
  }
  renderWithProviders(<MapView {...props} />, { MapWebView, mapFiles: createMapFiles() });
  await sendFromPage({ type: 'ready' });
  return messages;
}

it('focuses on the undimmed stops', async () => {
  const messages = await renderMap({
    overlay: { stopPins: [SCONE, { ...DUBBO, isDimmed: true }] },
  });

  expect(messages[0].changes.focus.bounds.west).toBe(SCONE.lng);
});

it('sends the page only the fields whose values changed', async () => {
  const messages = await renderMap({ overlay: { stopPins: [SCONE] } });

  screen.rerender(<MapView overlay={{ stopPins: [{ ...SCONE }], selectedPinId: 'scone' }} />);

  expect(messages.slice(1)).toEqual([{ type: 'setState', changes: { selectedPinId: 'scone' } }]);
});

it('reads the overview archive for the page', async () => {
  const messages = await renderMap();

  await sendFromPage({
    type: 'readBytes',
    requestId: 4,
    archiveId: 'overview',
    offset: 0,
    length: 7,
  });

  expect(messages.at(-1)).toEqual({ type: 'bytesRead', requestId: 4, base64: btoa('PMTiles') });
});

it('sends the whole state again after a failed map is reloaded', async () => {
  const messages = await renderMap({ overlay: { stopPins: [SCONE] } });
  await sendFromPage({ type: 'failed' });

  await userEvent.press(screen.getByRole('button', { name: 'Reload map' }));
  await sendFromPage({ type: 'ready' });

  expect(messages).toEqual([messages[0], messages[0]]);
});

it('restarts a painted page whose process is terminated', async () => {
  const messages = await renderMap();
  await sendFromPage({ type: 'painted' });

  act(() => getWebViewProps().onTerminate());
  await sendFromPage({ type: 'ready' });

  expect(messages).toEqual([messages[0], messages[0]]);
});

describe('the location button', () => {
  async function pressLocationButton({ granted, coords = undefined }) {
    requestForegroundPermissionsAsync.mockResolvedValue({ granted });
    getCurrentPositionAsync.mockResolvedValue({ coords });
    const messages = await renderMap({ locationButton: { fallbackStates: ['TAS'] } });
    await userEvent.press(screen.getByRole('button', { name: 'Show my location' }));
    return messages;
  }

  it('marks the position of the device', async () => {
    const messages = await pressLocationButton({
      granted: true,
      coords: { latitude: -42, longitude: 147 },
    });

    expect(messages.at(-1).changes).toEqual({ userLocation: { lat: -42, lng: 147 } });
  });

  it.each([
    ['denied', { granted: false }],
    ['outside Australia', { granted: true, coords: { latitude: 51, longitude: 0 } }],
  ])('fits the chosen state when location is %s', async (_, location) => {
    const messages = await pressLocationButton(location);

    expect(messages.at(-1)).toEqual({ type: 'showBounds', bounds: getStateBounds(['TAS']) });
  });
});
