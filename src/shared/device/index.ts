export * from './account-adapters';
export * from './export-adapters';
export * from './map-adapters';
export * from './photo-picker-adapters';
export * from './storage-adapters';
export * from './voice-adapters';
export { DeviceContext, useDevice, type Device } from './device';
