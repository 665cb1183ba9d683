import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Linking } from 'react-native';
import type { MediaPicker } from './types';

export const mediaPicker: MediaPicker = {
  async pickPhotos(maxCount) {
    const { assets } = await launchImageLibraryAsync({
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
    });
    return (assets ?? []).map(({ uri, fileSize }) => ({
      uri,
      byteCount: fileSize,
    }));
  },
  async pickFiles(maxCount) {
    const { assets } = await getDocumentAsync({
      type: ['application/pdf', 'image/*'],
      multiple: maxCount > 1,
      base64: false,
    });
    return (assets ?? []).map(({ uri, name, size }) => ({
      uri,
      name,
      byteCount: size,
    }));
  },
  openSettings: () => Linking.openSettings(),
};
