import { Image } from 'expo-image';
import { Platform } from 'react-native';

const maxPictureBytes = 250 * 1024 * 1024;

/** Pictures stay on disk for offline use. Android's cache has this limit already; that of iOS has none. */
export function keepFilesForOffline(): void {
  if (Platform.OS === 'ios') Image.configureCache({ maxDiskSize: maxPictureBytes });
}
