import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { App } from '@/app';
import type { Device } from '@/shared/device';

import { devConfig } from './config';

// Several native modules throw when a browser evaluates them, so only one branch may be loaded.
/* eslint-disable @typescript-eslint/no-require-imports */
const { device }: { device: Device } =
  Platform.OS === 'web'
    ? require('./stand-ins/browser-device')
    : require('./stand-ins/native-device');
/* eslint-enable @typescript-eslint/no-require-imports */

function DevApp(): ReactNode {
  return <App config={devConfig} device={device} />;
}

registerRootComponent(DevApp);
