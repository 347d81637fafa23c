import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import { DetailedArchiveProvider } from '@/shared/map';
import { API_URL, setUpApiServer } from '@test/api-server';
import { createMapFiles } from '@test/map-adapters';
import { renderWithProviders } from '@test/render';

import { useDownloadState } from '../model/download';
import { OfflineMapSettings } from './OfflineMapSettings';

const ARCHIVE_CONTENT = 'PMTiles 20';
const ARCHIVE = { version: '2', sizeBytes: ARCHIVE_CONTENT.length, path: '/map/archives/2' };
const server = setUpApiServer();

beforeEach(() => {
  useDownloadState.setState({ status: 'idle' }, true);
  server.use(
    http.get(`${API_URL}/map`, () => HttpResponse.json({ archive: ARCHIVE })),
    http.get(API_URL + ARCHIVE.path, () => HttpResponse.text(ARCHIVE_CONTENT)),
  );
});

/** Returns a function that lists the map directory. */
function renderSettings(fileNames, overrides = {}) {
  const files = new Map(fileNames.map((name) => [name, Uint8Array.of(1)]));
  renderWithProviders(
    <DetailedArchiveProvider>
      <OfflineMapSettings />
    </DetailedArchiveProvider>,
    { mapFiles: { ...createMapFiles(files), ...overrides } },
  );
  return () => [...files.keys()];
}

const pressButton = async (name) => userEvent.press(await screen.findByRole('button', { name }));

function stallDownload(_url, _name, { signal, onProgress }) {
  onProgress(4);
  return new Promise((_, reject) => signal.addEventListener('abort', reject));
}

it('replaces the previous archive with a completed download', async () => {
  const listFileNames = renderSettings(['1.pmtiles']);

  await pressButton('Update');

  await screen.findByText('The detailed map now works with no signal');
  expect(listFileNames()).toEqual(['2.pmtiles']);
});

it.each([
  ['a dropped connection', () => HttpResponse.error()],
  ['a truncated response', () => HttpResponse.text('PMTiles')],
  ['a response of the right size that is no archive', () => HttpResponse.text('<html></p>')],
])('keeps the previous archive after %s', async (_, respond) => {
  server.use(http.get(API_URL + ARCHIVE.path, respond));
  const listFileNames = renderSettings(['1.pmtiles']);

  await pressButton('Update');

  await screen.findByText(/Your current map is safe/);
  expect(listFileNames()).toEqual(['1.pmtiles']);
});

it('deletes the partial file of an interrupted launch', async () => {
  const listFileNames = renderSettings(['1.pmtiles', 'download.partial']);

  await screen.findByRole('button', { name: 'Update' });
  expect(listFileNames()).toEqual(['1.pmtiles']);
});

it('shows the progress of a download', async () => {
  renderSettings([], { downloadFile: stallDownload });

  await pressButton('Download');

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 40 });
});

it('reports no failure for a cancelled download', async () => {
  renderSettings([], { downloadFile: stallDownload });
  await pressButton('Download');

  await pressButton('Cancel');

  await screen.findByRole('button', { name: 'Download' });
  expect(screen.queryByText(/didn’t finish/)).toBeNull();
});

it('refuses a download that the device has no space for', async () => {
  renderSettings([], { getFreeBytes: async () => 3 });

  await pressButton('Download');

  expect(await screen.findByText(/isn’t enough room/)).toBeVisible();
});

it('deletes the archive after confirmation', async () => {
  const listFileNames = renderSettings(['2.pmtiles']);

  await pressButton('Delete detailed map');
  await pressButton('Delete');

  await waitFor(() => expect(listFileNames()).toEqual([]));
});
