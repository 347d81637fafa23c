import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import type { Device } from '@/shared/device';

import { DevApp } from './shell/DevApp';

// Several native modules throw when a browser evaluates them, so only one branch may be loaded.
/* eslint-disable @typescript-eslint/no-require-imports */
const { device }: { device: Device } =
  Platform.OS === 'web'
    ? require('./stand-ins/browser-device')
    : require('./stand-ins/native-device');
/* eslint-enable @typescript-eslint/no-require-imports */

registerRootComponent(() => <DevApp device={device} />);
