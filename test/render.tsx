import { NavigationContainer } from '@react-navigation/native';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';

import { AppConfigContext, parseAppConfig } from '@/shared/config';
import { DeviceContext, type Device } from '@/shared/device';
import { OverlayHost } from '@/shared/ui';

import { API_URL } from './api-server';
import { testMapAdapters } from './map-adapters';

const config = parseAppConfig({
  apiUrl: API_URL,
  forecastApiUrl: API_URL,
  marineApiUrl: API_URL,
  supportEmail: 'support@saltbush.test',
  googleClientId: 'saltbush-test',
});

/** Returns a `wrapper` for `render` or `renderHook`, with the adapters given in `device`. */
export function createWrapper(device: Partial<Device> = {}) {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { retry: false, gcTime: Infinity, networkMode: 'always' },
      mutations: { gcTime: Infinity, networkMode: 'always' },
    },
  });
  const allAdapters = { ...testMapAdapters, ...device } as Device;
  return function Wrapper({ children }: PropsWithChildren) {
    return (
      <AppConfigContext value={config}>
        <DeviceContext value={allAdapters}>
          <QueryClientProvider client={queryClient}>
            <GestureHandlerRootView>
              <PaperProvider>
                <OverlayHost>
                  <NavigationContainer>{children}</NavigationContainer>
                </OverlayHost>
              </PaperProvider>
            </GestureHandlerRootView>
          </QueryClientProvider>
        </DeviceContext>
      </AppConfigContext>
    );
  };
}

export function renderWithProviders(element: ReactElement, device: Partial<Device> = {}) {
  return render(element, { wrapper: createWrapper(device) });
}
