import { PlaceDetailPage } from '@/pages/place-detail';

export const placeScreens = {
  PlaceDetail: { screen: PlaceDetailPage, linking: 'places/:placeId' },
} as const;
