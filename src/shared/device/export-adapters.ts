import type { ComponentType } from 'react';
import type { View } from 'react-native';

export type ExportFileType = 'pdf' | 'png' | 'gpx';

export type ExportFile = { uri: string; name: string; type: ExportFileType };

/** Creates temporary files. `baseName` has no extension, and a file of the same name is replaced. */
type FileExporter = {
  /** Prints `html` on A4 pages with no margins. */
  printPdf: (html: string, baseName: string) => Promise<ExportFile>;
  /** Captures a mounted view at the display's pixel density. */
  capturePng: (view: View, baseName: string) => Promise<ExportFile>;
  writeGpx: (xml: string, baseName: string) => Promise<ExportFile>;
};

type PhotoLibrary = {
  /** Resolves to whether the app may add images. */
  requestPermission: () => Promise<boolean>;
  saveImage: (file: ExportFile) => Promise<void>;
};

export type DocumentViewProps = { html: string; label: string };

export type ExportAdapters = {
  /** Displays static HTML that scrolls and zooms, with scripts disabled. */
  DocumentView: ComponentType<DocumentViewProps>;
  fileExporter: FileExporter;
  photoLibrary: PhotoLibrary;
  /** Opens the share sheet, and resolves when it closes, whether or not the file was shared. */
  shareFile: (file: ExportFile) => Promise<void>;
};
