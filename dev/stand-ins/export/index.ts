import { captureRef } from 'react-native-view-shot';

import type { ExportAdapters, ExportFile, ExportFileType } from '@/shared/device';

import { devConfig } from '../../config';
import { DocumentView } from './DocumentView';
import { showSystemDialog } from './system-dialog';

function createFile(content: Blob, baseName: string, type: ExportFileType): ExportFile {
  return { uri: URL.createObjectURL(content), name: `${baseName}.${type}`, type };
}

function downloadFile({ uri, name }: ExportFile): void {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
}

// In a browser view-shot uses html2canvas, which finds the text baseline with an inline image that
// it appends to the body. Tailwind's reset makes every image a block, which shifts all text down.
document.head.append(
  Object.assign(document.createElement('style'), {
    textContent: 'body > div > img { display: inline; }',
  }),
);

let hasPhotoPermission = false;

export const browserExportAdapters: ExportAdapters = {
  DocumentView,
  fileExporter: {
    async printPdf(html, baseName) {
      const response = await fetch(`${devConfig.apiUrl}/dev/pdfs`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ html }),
      });
      if (!response.ok) {
        const { message } = (await response.json()) as { message: string };
        await showSystemDialog({ title: 'Print stand-in', message, cancelLabel: 'Close' });
        throw new Error(message);
      }
      return createFile(await response.blob(), baseName, 'pdf');
    },
    async capturePng(view, baseName) {
      const response = await fetch(await captureRef(view, { format: 'png', result: 'data-uri' }));
      return createFile(await response.blob(), baseName, 'png');
    },
    writeGpx: async (xml, baseName) => createFile(new Blob([xml]), baseName, 'gpx'),
  },
  photoLibrary: {
    async requestPermission() {
      hasPhotoPermission ||= await showSystemDialog({
        title: '“Saltbush” would like to add to your Photos',
        message: 'The browser preview downloads the image instead.',
        confirmLabel: 'Allow',
        cancelLabel: 'Don’t allow',
      });
      return hasPhotoPermission;
    },
    saveImage: async (file) => downloadFile(file),
  },
  async shareFile(file) {
    const isConfirmed = await showSystemDialog({
      title: 'Share',
      message: file.name,
      confirmLabel: 'Save to Files',
      cancelLabel: 'Cancel',
    });
    if (isConfirmed) downloadFile(file);
  },
};
