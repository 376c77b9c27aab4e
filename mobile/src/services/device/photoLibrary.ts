import { File } from 'expo-file-system';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { Linking } from 'react-native';
import type { PhotoFile, PickResult } from './pickedPhoto';

export async function pickPhoto(): Promise<PickResult> {
  if (!(await requestMediaLibraryPermissionsAsync()).granted) return 'denied';
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images', quality: 1 });
  if (!assets?.[0]) return 'cancelled';
  const { uri, width, height, mimeType, fileSize } = assets[0];
  return {
    uri,
    mimeType: mimeType ?? new File(uri).type,
    bytes: fileSize ?? new File(uri).size,
    measure: async () => ({ width, height }),
    read: () => new File(uri).bytes(),
  };
}

/** Says whether the settings could be opened. */
export const openPhotoSettings = (): Promise<boolean> =>
  Linking.openSettings().then(
    () => true,
    () => false,
  );

/** React Native reads a part given as `{uri}` from the disk as it sends it. */
export const formPartOf = async ({ uri, mimeType }: PhotoFile) =>
  ({ uri, type: mimeType, name: 'photo' }) as unknown as Blob;
