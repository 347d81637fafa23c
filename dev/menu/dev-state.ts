import { Platform } from 'react-native';
import { create } from 'zustand';

type DevState = {
  isMenuOpen: boolean;
  usesLiveWeather: boolean;
  galleryRoute: string | null;
  galleryOpenCount: number;
};

export const useDevState = create<DevState>(() => ({
  isMenuOpen: false,
  usesLiveWeather: false,
  galleryRoute: Platform.OS === 'web' ? new URLSearchParams(location.search).get('gallery') : null,
  galleryOpenCount: 0,
}));

export function closeDevMenu(): void {
  useDevState.setState({ isMenuOpen: false });
}

export function openGallery(): void {
  useDevState.setState(({ galleryOpenCount }) => ({
    isMenuOpen: false,
    galleryRoute: 'index',
    galleryOpenCount: galleryOpenCount + 1,
  }));
}
