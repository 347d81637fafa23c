import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import {
  RECORD_KEY_PREFIX,
  serialiseRecord,
  type Itinerary,
  type Stop,
} from '@/entities/itinerary/index.core';
import type { PlaceRead } from '@/shared/api';

import { assembleItinerary, buildStop } from '../../dev/gallery/fixtures/itineraries';
import { API_URL } from '../../playwright.config';
import { openApp } from './accounts';

/** A place's name, or fields of the stop. The place is looked up by `placeName`, else by `name`. */
type StopSeed = string | (Partial<Stop> & { name: string; placeName?: string });

type ItinerarySeed = Partial<Omit<Itinerary, 'days'>> & { days: StopSeed[][]; dayNotes?: string[] };

/** Returns the place with exactly this name, or else the best search result. */
export async function findPlace(page: Page, name: string): Promise<PlaceRead> {
  const response = await page.request.get(`${API_URL}/places`, { params: { q: name } });
  const places: PlaceRead[] = (await response.json()).items;
  const place = places.find((candidate) => candidate.name === name) ?? places[0];
  if (!place) throw new Error(`No place matches name=${name}`);
  return place;
}

async function createStop(page: Page, seed: StopSeed) {
  const { name, placeName, ...fields } = typeof seed === 'string' ? { name: seed } : seed;
  const place = await findPlace(page, placeName ?? name);
  return buildStop(place, { id: randomUUID(), name: placeName ? name : place.name, ...fields });
}

/**
 * Stores an anonymous draft for the next page load, so call it before `openApp`. The app gives the
 * draft to the account that opens it, and saves it if that account's tier allows.
 */
export async function seedItinerary(page: Page, { days, dayNotes, ...fields }: ItinerarySeed) {
  const stopsByDay = await Promise.all(
    days.map((seeds) => Promise.all(seeds.map((seed) => createStop(page, seed)))),
  );
  const itinerary = assembleItinerary(stopsByDay, { id: randomUUID(), ...fields });
  itinerary.days.forEach((day) => (day.note = dayNotes?.[day.index] ?? ''));
  const row = serialiseRecord({
    itinerary,
    ownerId: null,
    isDraft: true,
    isDeleted: false,
    conflictOfId: null,
    revision: 0,
    pendingChange: null,
  });
  // The marker limits seeding to the first load, so that a reload behaves as a relaunch.
  await page.addInitScript(
    ({ key, row, markerKey }) => {
      if (window !== window.top || localStorage.getItem(markerKey)) return;
      localStorage.setItem(markerKey, 'true');
      localStorage.setItem(key, row);
    },
    { key: RECORD_KEY_PREFIX + itinerary.id, row, markerKey: `e2e-seeded-${itinerary.id}` },
  );
  return itinerary;
}

/** Seeds an itinerary and opens it in the editor, or at `subpath` below it. */
export async function openItinerary(
  page: Page,
  seed: ItinerarySeed,
  { subpath = '', ...options }: Parameters<typeof openApp>[1] & { subpath?: string } = {},
) {
  const itinerary = await seedItinerary(page, seed);
  const account = await openApp(page, { path: `/trips/${itinerary.id}${subpath}`, ...options });
  return { itinerary, account };
}
