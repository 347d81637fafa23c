import type { ReactNode } from 'react';

import type { SeaSnapshot, SnapshotState, WeatherSnapshot } from '@/entities/weather';
import { PendingPlaceScreen } from '@/pages/place-detail/ui/PendingPlaceScreen';
import {
  PlaceDetailScreen,
  type PlaceDetailScreenProps,
} from '@/pages/place-detail/ui/PlaceDetailScreen';
import { ApiError, type PlaceRead } from '@/shared/api';

import { buildPlace, PLACES } from '../fixtures/places';
import { ignoreEvent, OFFLINE_ERROR, SERVER_ERROR, type GalleryStates } from '../gallery-state';

const HOUR_MS = 3_600_000;
const NOW_MS = Date.parse('2027-05-08T09:30:00+10:00');
const NOT_FOUND_ERROR = new ApiError('place_not_found', 'We couldn’t find that place.', 404);

const WEATHER: WeatherSnapshot = {
  placeId: PLACES.yagon.id,
  fetchedAt: NOW_MS,
  code: 2,
  isNight: false,
  tempC: 19,
  windKmh: 14,
  rainMmPerHour: 0,
  days: [2, 0, 1, 80, 95, 3, 0].map((code, index) => {
    const noonAt = NOW_MS + (index * 24 + 2.5) * HOUR_MS;
    return {
      noonAt,
      code,
      maxTempC: 23 - (index % 4),
      minTempC: 12 + (index % 3),
      rainMm: Math.max(0, code - 75),
      sunriseAt: noonAt - 5.5 * HOUR_MS,
      sunsetAt: noonAt + 5.1 * HOUR_MS,
    };
  }),
};

const SEA: SeaSnapshot = {
  placeId: PLACES.yagon.id,
  fetchedAt: NOW_MS,
  waveM: 1.6,
  wavePeriodS: 9,
  waveDirectionDegrees: 140,
  swellM: 1.3,
  waterTempC: 21,
};

const TROPICAL_POOL = buildPlace({
  name: 'Bell Gorge',
  category: 'swimming',
  state: 'WA',
  lat: -16.9936,
  lng: 125.2041,
  landscape: 'tropical-north',
  nearestTown: 'Imintji',
  source: 'openstreetmap',
});

function buildState<Snapshot>(
  status: SnapshotState<Snapshot>['status'],
  snapshot?: Snapshot,
): SnapshotState<Snapshot> {
  return { status, snapshot, refetchSnapshot: ignoreEvent };
}

function renderPlace(place: PlaceRead, props: Partial<PlaceDetailScreenProps> = {}): ReactNode {
  return (
    <PlaceDetailScreen
      place={place}
      details={place}
      nearestFuel={{ place: PLACES.gloucester, distanceKm: 51 }}
      error={null}
      nowMs={NOW_MS}
      weather={buildState('current', WEATHER)}
      sea={buildState('current', SEA)}
      isSeaLocked={false}
      note=""
      onSaveNote={ignoreEvent}
      onRetry={ignoreEvent}
      onUnlockSea={ignoreEvent}
      onOpenPlace={ignoreEvent}
      onPlan={ignoreEvent}
      onAdd={ignoreEvent}
      onBack={ignoreEvent}
      {...props}
    />
  );
}

function renderPending(error: ApiError | null): ReactNode {
  return <PendingPlaceScreen error={error} onRetry={ignoreEvent} onBack={ignoreEvent} />;
}

export const states: GalleryStates = {
  loading: () => renderPending(null),
  failed: () => renderPending(SERVER_ERROR),
  'not-found': () => renderPending(NOT_FOUND_ERROR),
  'offline-unseen': () => renderPending(OFFLINE_ERROR),
  full: () => renderPlace(PLACES.yagon, { note: 'Site 12 is out of the wind.' }),
  inland: () => renderPlace(PLACES.polblue),
  locked: () => renderPlace(PLACES.yagon, { isSeaLocked: true }),
  crocodiles: () => renderPlace(TROPICAL_POOL),
  'long-name': () => renderPlace(PLACES.longName),
  'weather-loading': () =>
    renderPlace(PLACES.yagon, { weather: buildState('loading'), sea: buildState('loading') }),
  'weather-failed': () =>
    renderPlace(PLACES.yagon, { weather: buildState('failed'), sea: buildState('failed', SEA) }),
  offline: () =>
    renderPlace(PLACES.yagon, {
      error: OFFLINE_ERROR,
      nowMs: NOW_MS + 50 * HOUR_MS,
      weather: buildState('offline', WEATHER),
      sea: buildState('offline'),
    }),
  'refresh-failed': () => renderPlace(PLACES.polblue, { error: SERVER_ERROR }),
  'offline-stop': () =>
    renderPlace(PLACES.polblue, {
      details: undefined,
      nearestFuel: null,
      error: OFFLINE_ERROR,
      weather: buildState('offline'),
    }),
};
