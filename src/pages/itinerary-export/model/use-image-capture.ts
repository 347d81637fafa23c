import { useState } from 'react';
import type { View } from 'react-native';

import { useDevice, type ExportFile } from '@/shared/device';

/** Asks the page to mount one image at full size, and to report its view once it is laid out. */
export type CaptureRequest = { imageIndex: number; onReady: (view: View) => void };

type ImageCapture = {
  captureRequest: CaptureRequest | null;
  captureImage: (imageIndex: number, baseName: string) => Promise<ExportFile>;
};

function waitForFrame(): Promise<number> {
  return new Promise((resolve) => requestAnimationFrame(resolve));
}

export function useImageCapture(): ImageCapture {
  const { fileExporter } = useDevice();
  const [captureRequest, setCaptureRequest] = useState<CaptureRequest | null>(null);

  async function captureImage(imageIndex: number, baseName: string): Promise<ExportFile> {
    try {
      const view = await new Promise<View>((onReady) => setCaptureRequest({ imageIndex, onReady }));
      // onLayout fires before the UI thread has mounted the native views.
      await waitForFrame();
      await waitForFrame();
      return await fileExporter.capturePng(view, baseName);
    } finally {
      setCaptureRequest(null);
    }
  }

  return { captureRequest, captureImage };
}
