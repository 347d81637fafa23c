import { File, Paths } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

import type { ExportAdapters, ExportFile, ExportFileType } from '@/shared/device';

import { DocumentView } from './DocumentView';

const A4_SIZE_PT = { width: 595, height: 842 };

// Android selects share targets by MIME type; iOS uses the file extension.
const MIME_TYPES: Record<ExportFileType, string> = {
  pdf: 'application/pdf',
  png: 'image/png',
  gpx: 'application/gpx+xml',
};

async function createCacheFile(
  baseName: string,
  type: ExportFileType,
  writeContent: (file: File) => void | Promise<void>,
): Promise<ExportFile> {
  const name = `${baseName}.${type}`;
  const file = new File(Paths.cache, name);
  if (file.exists) file.delete();
  await writeContent(file);
  return { uri: file.uri, name, type };
}

export const exportAdapters: ExportAdapters = {
  DocumentView,
  fileExporter: {
    async printPdf(html, baseName) {
      // Without textZoom, Android scales the text by the system font size and it overflows its page.
      const { uri } = await printToFileAsync({ html, ...A4_SIZE_PT, textZoom: 100 });
      return createCacheFile(baseName, 'pdf', (file) => new File(uri).move(file));
    },
    async capturePng(view, baseName) {
      // Without useRenderInContext, iOS returns a blank image for a view taller than the display.
      const base64 = await captureRef(view, {
        format: 'png',
        result: 'base64',
        useRenderInContext: true,
      });
      return createCacheFile(baseName, 'png', (file) => file.write(base64, { encoding: 'base64' }));
    },
    writeGpx: (xml, baseName) => createCacheFile(baseName, 'gpx', (file) => file.write(xml)),
  },
  photoLibrary: {
    async requestPermission() {
      const isWriteOnly = true;
      return (await requestPermissionsAsync(isWriteOnly, [])).granted;
    },
    async saveImage({ uri }) {
      await Asset.create(uri);
    },
  },
  shareFile: ({ uri, name, type }) =>
    shareAsync(uri, { mimeType: MIME_TYPES[type], dialogTitle: name }),
};
