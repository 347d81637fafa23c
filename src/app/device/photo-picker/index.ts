import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

import type { PhotoPickerAdapters } from '@/shared/device';

export const photoPickerAdapters: PhotoPickerAdapters = {
  async pickPhotos(maxCount) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      selectionLimit: maxCount,
      quality: 0.7,
      // Makes iOS convert HEIC, which the server does not read, to JPEG.
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    });
    return (assets ?? []).map(({ uri, mimeType }) => ({
      uri,
      // React Native's FormData streams a file from this descriptor, and does not accept a Blob.
      file: { uri, name: 'photo', type: mimeType ?? 'image/jpeg' } as unknown as Blob,
    }));
  },
};
