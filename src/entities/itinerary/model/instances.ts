import AsyncStorage from '@react-native-async-storage/async-storage';

import { LegCache } from './legs/leg-cache';
import { LegRouter } from './legs/leg-router';
import { ItineraryStore } from './store/itinerary-store';

export const itineraryStore = new ItineraryStore(AsyncStorage);
export const legCache = new LegCache();
export const legRouter = new LegRouter(legCache);
