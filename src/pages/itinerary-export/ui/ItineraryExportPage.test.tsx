import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildItinerary,
  buildLongItinerary,
  buildTestStop,
  resetItineraries,
  seedItinerary,
} from '@test/itineraries';
import { renderWithProviders } from '@test/render';

import { ItineraryExportPage } from './ItineraryExportPage';

const mockRenderMap = jest.fn();

jest.mock('@/shared/map', () => ({
  ...jest.requireActual('@/shared/map'),
  useStaticMapRenderer: () => mockRenderMap,
}));
jest.mock('@/entities/entitlement', () => ({
  useHasCapability: () => true,
  useCapabilityGuard: () => (action) => action(),
}));

const WAIT_OPTIONS = { timeout: 20_000 };

beforeEach(() => mockRenderMap.mockResolvedValue('<svg/>'));

function createDevice() {
  const createFile = async (_content, baseName) => ({ name: baseName });
  return {
    DocumentView: () => null,
    fileExporter: { printPdf: jest.fn(createFile), capturePng: jest.fn(createFile) },
    photoLibrary: { requestPermission: async () => true, saveImage: jest.fn() },
    shareFile: jest.fn(),
  };
}

async function renderPage(itinerary, device) {
  await resetItineraries();
  seedItinerary(itinerary);
  renderWithProviders(
    <ItineraryExportPage route={{ params: { itineraryId: itinerary.id } }} />,
    device,
  );
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }, WAIT_OPTIONS));
}

async function fireLayout(testId) {
  const view = await screen.findByTestId(testId, { includeHiddenElements: true }, WAIT_OPTIONS);
  fireEvent(view, 'layout', { nativeEvent: { layout: { width: 390 } } });
}

it('shares the PDF when a failed print is retried', async () => {
  const device = createDevice();
  device.fileExporter.printPdf.mockRejectedValueOnce(new Error('ENOSPC'));
  await renderPage(buildItinerary([['A', 'B']], { title: 'Cape York' }), device);

  await pressButton('Share PDF');
  await pressButton('Try again');

  await waitFor(
    () => expect(device.shareFile).toHaveBeenCalledWith({ name: 'Cape York' }),
    WAIT_OPTIONS,
  );
});

it('builds the preview again when a failed build is retried', async () => {
  mockRenderMap.mockRejectedValueOnce(new Error('EIO'));
  await renderPage(buildItinerary([['A', 'B']]), createDevice());
  await fireLayout('export-preview');

  await pressButton('Try again');

  expect(await screen.findByText(/4 pages/, {}, WAIT_OPTIONS)).toBeOnTheScreen();
});

it('prints no notes once they are switched off', async () => {
  const device = createDevice();
  await renderPage(buildItinerary([[buildTestStop('A', { note: 'Gate code 4471' })]]), device);
  await pressButton('Options');

  fireEvent.press(await screen.findByLabelText('Notes', {}, WAIT_OPTIONS));
  await pressButton('Close');
  await pressButton('Share PDF');

  await waitFor(() => expect(device.shareFile).toHaveBeenCalled(), WAIT_OPTIONS);
  expect(device.fileExporter.printPdf.mock.lastCall[0]).not.toContain('Gate code');
});

it('saves each image of a long itinerary in order, and says how many', async () => {
  const device = createDevice();
  await renderPage(buildLongItinerary(8, 4), device);
  fireEvent.press(screen.getByRole('radio', { name: 'Image' }));

  await pressButton('Save to Photos');
  await fireLayout('offscreen-image-0');
  await fireLayout('offscreen-image-1');

  expect(await screen.findByText('2 images saved to Photos', {}, WAIT_OPTIONS)).toBeOnTheScreen();
  expect(device.photoLibrary.saveImage.mock.calls).toEqual([
    [{ name: 'The long way west 1 of 2' }],
    [{ name: 'The long way west 2 of 2' }],
  ]);
});
