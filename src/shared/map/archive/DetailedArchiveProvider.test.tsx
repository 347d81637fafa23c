import { onlineManager } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import { API_URL, setUpApiServer } from '@test/api-server';
import { createMapFiles } from '@test/map-adapters';
import { createWrapper } from '@test/render';

import { DetailedArchiveProvider, useDetailedArchive } from './DetailedArchiveProvider';

const ARCHIVE = { version: '2', sizeBytes: 7, path: '/map/archives/2' };
const SERVER_ARCHIVE_ID = `server:${ARCHIVE.path}`;
const server = setUpApiServer();

beforeEach(() => {
  onlineManager.setOnline(true);
  server.use(
    http.get(`${API_URL}/map`, () => HttpResponse.json({ archive: ARCHIVE })),
    http.get(API_URL + ARCHIVE.path, () => HttpResponse.error()),
  );
});

async function renderArchive(expectedId, mapFiles = createMapFiles()) {
  const Providers = createWrapper({ mapFiles });
  const { result } = renderHook(useDetailedArchive, {
    wrapper: (props) => (
      <Providers>
        <DetailedArchiveProvider {...props} />
      </Providers>
    ),
  });
  await waitFor(() => expect(result.current?.id).toBe(expectedId));
  return result;
}

const createDownloadedFiles = () =>
  createMapFiles(new Map([['1.pmtiles', Uint8Array.of(5, 6, 7)]]));
const failRead = (archive) => act(() => expect(archive.readBytes(0, 1)).rejects.toThrow());

it('prefers the downloaded archive', async () => {
  const result = await renderArchive('device:1', createDownloadedFiles());

  expect(await result.current.readBytes(1, 2)).toEqual(Uint8Array.of(6, 7));
});

it('falls back to the server when the downloaded archive is unreadable', async () => {
  const readFile = () => Promise.reject(new Error('I/O error'));
  const result = await renderArchive('device:1', { ...createDownloadedFiles(), readFile });

  await failRead(result.current);

  await waitFor(() => expect(result.current?.id).toBe(SERVER_ARCHIVE_ID));
});

it("drops the server's archive when the device goes offline", async () => {
  const result = await renderArchive(SERVER_ARCHIVE_ID);

  act(() => onlineManager.setOnline(false));

  expect(result.current).toBeUndefined();
});

it("drops the server's archive after a failed read", async () => {
  const result = await renderArchive(SERVER_ARCHIVE_ID);

  await failRead(result.current);

  expect(result.current).toBeUndefined();
});

it("returns to the server's archive when the connection does", async () => {
  const result = await renderArchive(SERVER_ARCHIVE_ID);
  await failRead(result.current);

  act(() => onlineManager.setOnline(false));
  act(() => onlineManager.setOnline(true));

  await waitFor(() => expect(result.current?.id).toBe(SERVER_ARCHIVE_ID));
});
