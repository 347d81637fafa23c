import { launchImageLibraryAsync } from 'expo-image-picker';

import type { PhotoPickerAdapters } from '@/shared/device';

export const browserPhotoPickerAdapters: PhotoPickerAdapters = {
  async pickPhotos() {
    const { assets } = await launchImageLibraryAsync({ allowsMultipleSelection: true });
    return (assets ?? []).flatMap(({ uri, file }) => (file ? { uri, file } : []));
  },
};
