import { launchImageLibraryAsync } from 'expo-image-picker';

import { photoPickerAdapters } from '.';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));

it('describes a photo in the form that React Native uploads', async () => {
  const uri = 'file:///cache/photo.png';
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri, mimeType: 'image/png', width: 4, height: 3 }],
  });

  const photos = await photoPickerAdapters.pickPhotos(4);

  expect(photos).toEqual([{ uri, file: { uri, name: 'photo', type: 'image/png' } }]);
});

it('returns no photos when the picker is cancelled', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await photoPickerAdapters.pickPhotos(4)).toEqual([]);
});
