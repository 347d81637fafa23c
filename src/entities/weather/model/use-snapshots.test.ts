import { onlineManager } from '@tanstack/react-query';
import { API_URL, setUpApiServer } from '@test/api-server';
import { createWrapper } from '@test/render';
import { renderHook, waitFor } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import { setSessionToken } from '@/shared/api';
import { resetPersistedStores } from '@test/persisted-stores';

import { useSeaConditions, useWeather } from './use-snapshots';

const server = setUpApiServer();

const PLACE = { id: 'polblue', lat: -31.96, lng: 151.43 };
const FORECAST = {
  current: {
    interval: 900,
    temperature_2m: 18.4,
    wind_speed_10m: 12.1,
    precipitation: 0.5,
    weather_code: 3,
    is_day: 1,
  },
  daily: {
    time: [1799413200],
    weather_code: [3],
    temperature_2m_max: [21],
    temperature_2m_min: [null],
    precipitation_sum: [2],
    sunrise: [null],
    sunset: [1799485500],
  },
};

function serveForecast(respond: () => Response = () => HttpResponse.json(FORECAST)) {
  const requests: Request[] = [];
  server.use(
    http.get(`${API_URL}/v1/forecast`, ({ request }) => {
      requests.push(request);
      return respond();
    }),
  );
  return requests;
}

/** Reads the weather with an empty query cache, as after a relaunch. */
async function loadWeather() {
  const { result, unmount } = renderHook(() => useWeather(PLACE), { wrapper: createWrapper() });
  await waitFor(() => expect(result.current.status).not.toBe('loading'), { timeout: 10_000 });
  unmount();
  return result.current;
}

function advanceClock(minutes: number) {
  const nowMs = Date.now() + minutes * 60_000;
  jest.spyOn(Date, 'now').mockReturnValue(nowMs);
}

afterEach(async () => {
  jest.spyOn(Date, 'now').mockRestore();
  onlineManager.setOnline(true);
  setSessionToken(null);
  await resetPersistedStores();
});

it('converts the rain of the last interval to an hourly rate', async () => {
  serveForecast();

  expect((await loadWeather()).snapshot?.rainMmPerHour).toBe(2);
});

it('keeps the other measurements when some are null', async () => {
  serveForecast();

  expect((await loadWeather()).snapshot?.days).toMatchObject([
    { maxTempC: 21, minTempC: null, sunriseAt: null },
  ]);
});

it('does not send the session token to Open-Meteo', async () => {
  const requests = serveForecast();
  setSessionToken('secret');

  await loadWeather();

  expect(requests.map((request) => request.headers.get('Authorization'))).toEqual([null]);
});

it.each([
  { ageMin: 29, expectedCount: 1 },
  { ageMin: 31, expectedCount: 2 },
])(
  'has made $expectedCount requests after a relaunch at $ageMin min',
  async ({ ageMin, expectedCount }) => {
    const requests = serveForecast();
    await loadWeather();
    advanceClock(ageMin);

    await loadWeather();

    expect(requests).toHaveLength(expectedCount);
  },
);

it('returns the last snapshot while offline', async () => {
  serveForecast();
  const { snapshot } = await loadWeather();
  advanceClock(3 * 24 * 60);
  onlineManager.setOnline(false);

  expect(await loadWeather()).toMatchObject({ status: 'offline', snapshot });
});

describe.each([
  ['a 429', () => HttpResponse.json({ error: true, reason: 'Limit exceeded' }, { status: 429 })],
  ['a truncated body', () => HttpResponse.text(JSON.stringify(FORECAST).slice(0, 80))],
  ['a network error', () => HttpResponse.error()],
])('after %s', (_, respond) => {
  it('fails without a retry', async () => {
    const requests = serveForecast(respond);

    expect(await loadWeather()).toMatchObject({ status: 'failed', snapshot: undefined });
    expect(requests).toHaveLength(1);
  });

  it('keeps the last snapshot', async () => {
    serveForecast();
    const { snapshot } = await loadWeather();
    advanceClock(31);
    serveForecast(respond);

    expect(await loadWeather()).toMatchObject({ status: 'failed', snapshot });
  });
});

it('does not request sea conditions while disabled', () => {
  const { result } = renderHook(() => useSeaConditions(PLACE, false), { wrapper: createWrapper() });

  expect(result.current.status).not.toBe('loading');
});
