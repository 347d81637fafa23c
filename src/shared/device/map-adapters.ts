import type { ComponentType, Ref } from 'react';

export type MapWebViewHandle = { postMessage: (message: string) => void };

export type MapWebViewProps = {
  /** A page that sends its messages with `ReactNativeWebView.postMessage`. */
  html: string;
  accessibilityLabel: string;
  onMessage: (message: string) => void;
  onError: () => void;
  /** Called when the system ends the page's process, typically to reclaim memory. */
  onTerminate: () => void;
  ref: Ref<MapWebViewHandle>;
};

export type MapDownloadOptions = { signal: AbortSignal; onProgress: (byteCount: number) => void };

/** The bundled overview archive, and a directory for downloaded archives. */
export type MapFiles = {
  readOverview: (offset: number, length: number) => Promise<Uint8Array>;
  listFiles: () => Promise<{ name: string; sizeBytes: number }[]>;
  readFile: (name: string, offset: number, length: number) => Promise<Uint8Array>;
  /** A rejected download may leave part of the file behind. */
  downloadFile: (url: string, name: string, options: MapDownloadOptions) => Promise<void>;
  renameFile: (name: string, newName: string) => Promise<void>;
  deleteFile: (name: string) => Promise<void>;
  getFreeBytes: () => Promise<number>;
};

export type MapAdapters = { MapWebView: ComponentType<MapWebViewProps>; mapFiles: MapFiles };
