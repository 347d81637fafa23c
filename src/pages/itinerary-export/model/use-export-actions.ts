import { useMutation } from '@tanstack/react-query';
import { Linking } from 'react-native';

import { useCapabilityGuard, useHasCapability } from '@/entities/entitlement';
import { useDevice, type ExportFile } from '@/shared/device';
import { formatCount } from '@/shared/lib';
import { showDialog, showToast } from '@/shared/ui';

import { buildFileBaseName } from '../lib/file-name';
import { buildGpx } from '../lib/gpx';
import type { ImageRow } from '../lib/image-layout';
import type { ExportModel } from './export-model';
import { useImageCapture, type CaptureRequest } from './use-image-capture';
import type { PdfState } from './use-pdf-html';

export type ExportAction = 'sharePdf' | 'shareGpx' | 'saveImages' | 'shareImages';

// iOS cannot present the share sheet while the paywall is still closing.
const PAYWALL_DISMISSAL_MS = 700;

type ExportActions = {
  isLocked: boolean;
  runAction: (action: ExportAction) => void;
  runningAction: ExportAction | null;
  failedAction: ExportAction | null;
  captureRequest: CaptureRequest | null;
};

export function useExportActions(
  model: ExportModel,
  images: ImageRow[][],
  pdf: PdfState,
): ExportActions {
  const { fileExporter, photoLibrary, shareFile } = useDevice();
  const isLocked = !useHasCapability('export');
  const guardExport = useCapabilityGuard('export');
  const { captureRequest, captureImage } = useImageCapture();
  const baseName = buildFileBaseName(model.title);

  function createImageFile(imageIndex: number): Promise<ExportFile> {
    const suffix = images.length > 1 ? ` ${imageIndex + 1} of ${images.length}` : '';
    return captureImage(imageIndex, baseName + suffix);
  }

  /** The share sheet takes one file, and does not report a cancellation, so each further image is confirmed. */
  async function shareImages(imageIndex = 0): Promise<void> {
    await shareFile(await createImageFile(imageIndex));
    const nextIndex = imageIndex + 1;
    if (nextIndex === images.length) return;
    const choice = await showDialog({
      title: `Share image ${nextIndex + 1} of ${images.length}?`,
      message: 'This trip is too long for one image, so they are shared one at a time.',
      actions: [{ value: 'next', label: 'Share next image' }],
      cancelLabel: 'Done',
    });
    if (choice === 'next') await shareImages(nextIndex);
  }

  async function explainDeniedPermission(): Promise<void> {
    const choice = await showDialog({
      title: 'Saltbush can’t save to Photos',
      message:
        'Permission to add photos is turned off. You can share the image instead, or allow it in your phone’s Settings.',
      actions: [
        { value: 'share', label: 'Share instead' },
        { value: 'settings', label: 'Open Settings', variant: 'outline' },
      ],
    });
    if (choice === 'share') await shareImages();
    if (choice === 'settings') await Linking.openSettings();
  }

  async function saveImages(): Promise<void> {
    if (!(await photoLibrary.requestPermission())) return explainDeniedPermission();
    // All are captured first, so that a failed capture leaves no partial trip in the library.
    const files: ExportFile[] = [];
    for (const imageIndex of images.keys()) files.push(await createImageFile(imageIndex));
    for (const file of files) await photoLibrary.saveImage(file);
    const message =
      files.length > 1
        ? `${formatCount(files.length, 'image')} saved to Photos`
        : 'Saved to Photos';
    showToast({ message, icon: 'check-circle-outline' });
  }

  async function performAction(action: ExportAction): Promise<void> {
    switch (action) {
      case 'sharePdf':
        if (pdf.status !== 'ready') throw new Error(`Cannot print with pdf.status=${pdf.status}`);
        return shareFile(await fileExporter.printPdf(pdf.html, baseName));
      case 'shareGpx':
        return shareFile(await fileExporter.writeGpx(buildGpx(model), baseName));
      case 'saveImages':
        return saveImages();
      case 'shareImages':
        return shareImages();
    }
  }

  // The task is bound at the press, so that one deferred by the paywall exports what was previewed.
  const mutation = useMutation({
    mutationFn: (task: { action: ExportAction; runTask: () => Promise<void> }) => task.runTask(),
    networkMode: 'always',
  });

  function runAction(action: ExportAction): void {
    async function runTask(): Promise<void> {
      if (isLocked) await new Promise((resolve) => setTimeout(resolve, PAYWALL_DISMISSAL_MS));
      await performAction(action);
    }
    guardExport(() => mutation.mutate({ action, runTask }));
  }

  return {
    isLocked,
    runAction,
    runningAction: mutation.isPending ? mutation.variables.action : null,
    failedAction: mutation.isError ? mutation.variables.action : null,
    captureRequest,
  };
}
