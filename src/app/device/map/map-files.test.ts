import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { mapFiles } from './map-files';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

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

it('keeps the screen on during a download', async () => {
  await downloadText('awake.pmtiles', 'PMTiles');

  expect(activateKeepAwakeAsync).toHaveBeenCalledWith('awake.pmtiles');
});

it('releases the wake lock after a failed download', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockRejectedValue(new Error('connection lost'));

  await expect(mapFiles.downloadFile('', 'failed.pmtiles', {})).rejects.toThrow();

  expect(deactivateKeepAwake).toHaveBeenCalledWith('failed.pmtiles');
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

describe('the overview asset', () => {
  const extractedFile = new File(Paths.cache, 'overview.pmtiles');
  const downloadAsync = jest.fn(async () => {
    extractedFile.write('PMTiles');
    return { localUri: extractedFile.uri };
  });

  beforeEach(() => {
    jest.spyOn(Asset, 'fromModule').mockReturnValue({ downloadAsync: downloadAsync.mockClear() });
  });
  afterEach(() => extractedFile.delete());

  it('is extracted once for concurrent and later reads', async () => {
    await Promise.all([mapFiles.readOverview(0, 2), mapFiles.readOverview(2, 2)]);
    await mapFiles.readOverview(4, 2);

    expect(downloadAsync).toHaveBeenCalledTimes(1);
  });

  it('is extracted again after the cache is purged', async () => {
    await mapFiles.readOverview(0, 2);
    extractedFile.delete();

    expect(String.fromCharCode(...(await mapFiles.readOverview(2, 4)))).toBe('Tile');
  });
});
