import type { Landscape, LegFuelStop, PlaceRead } from '@/shared/api';

import { CUSTOM_LOCATION_LABEL } from '../config/defaults';
import { findTimeZone } from '../lib/find-time-zone';
import type { PlaceSnapshot, Position } from './itinerary';
import { ItineraryLimitError, MAX_STOP_NAME_LENGTH, removeLoneSurrogates } from './limits';

type CustomLocation = Position & { name?: string; landscape?: Landscape };

export function snapshotPlace(place: PlaceRead): PlaceSnapshot {
  return {
    placeId: place.id,
    name: place.name,
    category: place.category,
    state: place.state,
    lat: place.lat,
    lng: place.lng,
    timeZone: place.timeZone,
    landscape: place.landscape,
    parkName: place.parkName,
    hasFuel: place.category === 'fuel' || place.facilities.hasFuel === true,
    hasDrinkingWater: place.facilities.hasDrinkingWater ?? null,
    track: place.track,
  };
}

export function snapshotFuelStop(fuelStop: LegFuelStop): PlaceSnapshot {
  return {
    placeId: fuelStop.placeId,
    name: fuelStop.name,
    category: fuelStop.category,
    state: fuelStop.state,
    lat: fuelStop.lat,
    lng: fuelStop.lng,
    timeZone: fuelStop.timeZone,
    landscape: fuelStop.landscape,
    parkName: null,
    hasFuel: true,
    hasDrinkingWater: null,
    track: null,
  };
}

export function normaliseCustomLocationName(name = ''): string {
  const trimmedName = removeLoneSurrogates(name).trim();
  if (trimmedName.length > MAX_STOP_NAME_LENGTH) {
    throw new ItineraryLimitError('A pin’s name can have up to 80 characters.');
  }
  return trimmedName || CUSTOM_LOCATION_LABEL;
}

/** The time zone is looked up on the device, so this works offline. */
export function snapshotCustomLocation(location: CustomLocation): PlaceSnapshot {
  return {
    placeId: null,
    name: normaliseCustomLocationName(location.name),
    category: 'other',
    state: null,
    lat: location.lat,
    lng: location.lng,
    timeZone: findTimeZone(location),
    landscape: location.landscape ?? 'golden-plains',
    parkName: null,
    hasFuel: false,
    hasDrinkingWater: null,
    track: null,
  };
}
