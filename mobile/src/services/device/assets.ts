import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** The bytes of a file that ships with the app. */
export async function readAsset(asset: number): Promise<Uint8Array> {
  const { localUri, uri } = await Asset.fromModule(asset).downloadAsync();
  return new File(localUri ?? uri).bytes();
}
