import { Asset } from 'expo-asset';

export async function readAsset(asset: number): Promise<Uint8Array> {
  const response = await fetch(Asset.fromModule(asset).uri);
  return new Uint8Array(await response.arrayBuffer());
}
