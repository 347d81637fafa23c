import { Fragment, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { App, Navigation } from '@/app';
import type { Device } from '@/shared/device';

import { devConfig, liveWeatherConfig } from '../config';
import { Gallery } from '../gallery/Gallery';
import { useDevState } from '../menu/dev-state';
import { DevMenu } from '../menu/DevMenu';
import { MailNotification } from '../menu/Mailbox';
import { PreviewFrame } from './PreviewFrame';
import { SampleRoadsRibbon } from './SampleRoadsRibbon';

const Frame = Platform.OS === 'web' ? PreviewFrame : Fragment;

export function DevApp({ device }: { device: Device }): ReactNode {
  const { usesLiveWeather, galleryRoute, galleryOpenCount } = useDevState();
  return (
    <Frame>
      <App config={usesLiveWeather ? liveWeatherConfig : devConfig} device={device}>
        {galleryRoute === null ? (
          <Navigation />
        ) : (
          <Gallery key={galleryOpenCount} routeName={galleryRoute} />
        )}
        <SampleRoadsRibbon />
        <MailNotification />
        <DevMenu />
      </App>
    </Frame>
  );
}
