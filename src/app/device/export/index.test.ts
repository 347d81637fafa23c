import { File, Paths } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

import { exportAdapters } from '.';

jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const { fileExporter, photoLibrary, shareFile } = exportAdapters;

beforeEach(() => {
  printToFileAsync.mockImplementation(async ({ html }) => {
    const file = new File(Paths.cache, 'printed.pdf');
    file.write(html);
    return { uri: file.uri };
  });
  captureRef.mockResolvedValue(btoa('pixels'));
});

it('prints on A4, independently of the system font size', async () => {
  await fileExporter.printPdf('<p>', 'Trip');

  expect(printToFileAsync).toHaveBeenCalledWith({
    html: '<p>',
    width: 595,
    height: 842,
    textZoom: 100,
  });
});

it('renames the printed file after the itinerary', async () => {
  const { uri } = await fileExporter.printPdf('<p>', 'Cape York');

  expect(uri).toMatch(/^file:.*\/Cape%20York\.pdf$/);
});

it('replaces an earlier export of the same name', async () => {
  await fileExporter.printPdf('first', 'Trip');

  const { uri } = await fileExporter.printPdf('second', 'Trip');

  expect(await new File(uri).text()).toBe('second');
});

it('captures with the iOS strategy that supports tall views', async () => {
  await fileExporter.capturePng({}, 'Trip');

  expect(captureRef).toHaveBeenCalledWith(
    {},
    expect.objectContaining({ useRenderInContext: true }),
  );
});

it('saves a capture from a file URI with an extension', async () => {
  await photoLibrary.saveImage(await fileExporter.capturePng({}, 'Trip'));

  expect(Asset.create).toHaveBeenCalledWith(expect.stringMatching(/^file:.*\/Trip\.png$/));
});

it('requests permission to add photos but not to read them', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: true });

  await photoLibrary.requestPermission();

  expect(requestPermissionsAsync).toHaveBeenCalledWith(true, []);
});

it('shares a GPX file with the MIME type that navigation apps accept', async () => {
  const file = await fileExporter.writeGpx('<gpx/>', 'Trip');

  await shareFile(file);

  expect(shareAsync).toHaveBeenCalledWith(file.uri, {
    mimeType: 'application/gpx+xml',
    dialogTitle: 'Trip.gpx',
  });
});
