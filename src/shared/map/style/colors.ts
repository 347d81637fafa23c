import { COLORS, type ColorScheme } from '@/shared/theme';

const lightColors = {
  land: '#F5F0E6',
  barren: '#F3E7D3',
  grassland: '#F2EFE1',
  woodland: '#EAEDDA',
  forest: '#DBE7CB',
  park: '#D3E3C5',
  shade: '#565633',
  sunlight: '#FFFFFF',
  water: '#B3D7E8',
  dryLake: '#D5E5E8',
  road: '#FFFFFF',
  casing: '#DDD3C2',
  unrecordedRoad: '#CBBDA3',
  track: '#AD8B63',
  border: '#A79FB0',
  label: '#4A443D',
  minorLabel: '#6B655E',
  parkLabel: '#456340',
  regionLabel: '#85592B',
  waterLabel: '#215C7A',
  route: COLORS.light.accent,
  routeEdge: '#FFFFFF',
  onRoute: COLORS.light.onAccent,
  ferryRoute: COLORS.light.sea,
  userLocation: '#1A73E8',
};

export type MapColorName = keyof typeof lightColors;
export type MapColors = Record<MapColorName, string>;

const darkColors: MapColors = {
  land: '#2A2724',
  barren: '#312B24',
  grassland: '#2A2A25',
  woodland: '#2A2E26',
  forest: '#2B362A',
  park: '#2B3B2D',
  shade: '#000000',
  sunlight: '#4A473F',
  water: '#27485A',
  dryLake: '#2B3A41',
  road: '#514C45',
  casing: '#1C1A18',
  unrecordedRoad: '#574F42',
  track: '#7D674B',
  border: '#6B6475',
  label: '#D3CBC0',
  minorLabel: '#ADA59B',
  parkLabel: '#9DBB9B',
  regionLabel: '#C9A274',
  waterLabel: '#8FC1DA',
  route: COLORS.dark.accent,
  routeEdge: '#171513',
  onRoute: COLORS.dark.onAccent,
  ferryRoute: COLORS.dark.sea,
  userLocation: '#6AA9FF',
};

export const MAP_COLORS: Record<ColorScheme, MapColors> = { light: lightColors, dark: darkColors };
