import '../styles/global.css';

import { QueryClientProvider } from '@tanstack/react-query';
import { useLayoutEffect, useState, type PropsWithChildren, type ReactNode } from 'react';

import { createQueryClient, setApiUrl } from '@/shared/api';
import { AppConfigContext, type AppConfig } from '@/shared/config';
import { DeviceContext, type Device } from '@/shared/device';
import { DetailedArchiveProvider } from '@/shared/map';
import { ModalBackground, OverlayHost } from '@/shared/ui';

import { ErrorBoundary } from '../failure/ErrorBoundary';
import { Navigation } from '../navigation/Navigation';
import { AccountProvider } from '../providers/AccountProvider';
import { ItineraryProvider } from '../providers/ItineraryProvider';
import { StorageProvider } from '../providers/StorageProvider';
import { SyncProvider } from '../providers/SyncProvider';
import { UiProvider } from '../providers/UiProvider';
import { useLoadStatus } from '../providers/use-load-status';
import { loadFonts } from '../styles/load-fonts';
import { useDeviceStateListeners } from './use-device-state-listeners';

type AppProps = PropsWithChildren<{ config: AppConfig; device: Device }>;

/** The root component. `children` render inside every provider. */
export function App({ config, device, children = <Navigation /> }: AppProps): ReactNode {
  const [queryClient] = useState(createQueryClient);
  useLayoutEffect(() => setApiUrl(config.apiUrl), [config.apiUrl]);
  useDeviceStateListeners();
  const fonts = useLoadStatus(loadFonts);

  // A font that fails to load must not block access to the stored itineraries.
  if (fonts.status === 'loading') return null;
  return (
    <AppConfigContext value={config}>
      <DeviceContext value={device}>
        <QueryClientProvider client={queryClient}>
          <UiProvider>
            <StorageProvider>
              <AccountProvider>
                <ItineraryProvider>
                  <SyncProvider>
                    <DetailedArchiveProvider>
                      {/* Sheets render in a portal, outside the error boundary of their screen. */}
                      <ErrorBoundary>
                        <OverlayHost>
                          <ModalBackground>{children}</ModalBackground>
                        </OverlayHost>
                      </ErrorBoundary>
                    </DetailedArchiveProvider>
                  </SyncProvider>
                </ItineraryProvider>
              </AccountProvider>
            </StorageProvider>
          </UiProvider>
        </QueryClientProvider>
      </DeviceContext>
    </AppConfigContext>
  );
}
