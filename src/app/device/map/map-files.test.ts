import { File } from 'expo-file-system';

import { mapFiles } from './map-files';

async function downloadText(name, text, onProgress = jest.fn()) {
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, file, options) => {
    file.write(text);
    options.onProgress({ bytesWritten: text.length });
  });
  await mapFiles.downloadFile('https://api.saltbush.test/archive', name, { onProgress });
}

afterEach(async () => {
  for (const { name } of await mapFiles.listFiles()) await mapFiles.deleteFile(name);
});

it('lists no files before the first download', async () => {
  expect(await mapFiles.listFiles()).toEqual([]);
});

it('reports the bytes written by a download', async () => {
  const onProgress = jest.fn();

  await downloadText('1.pmtiles', 'PMTiles', onProgress);

  expect(onProgress).toHaveBeenCalledWith(7);
});

it('reads a byte range of a downloaded file', async () => {
  await downloadText('1.pmtiles', 'PMTiles');

  expect(String.fromCharCode(...(await mapFiles.readFile('1.pmtiles', 2, 4)))).toBe('Tile');
});

it('renames a file over an existing one', async () => {
  await downloadText('1.pmtiles', 'old');
  await downloadText('download.partial', 'PMTiles');

  await mapFiles.renameFile('download.partial', '1.pmtiles');

  expect(await mapFiles.listFiles()).toEqual([{ name: '1.pmtiles', sizeBytes: 7 }]);
});
