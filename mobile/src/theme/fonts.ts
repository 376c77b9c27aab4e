import regular from '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf';
import medium from '@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf';
import semibold from '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf';
import heavy from '@expo-google-fonts/inter/800ExtraBold/Inter_800ExtraBold.ttf';
import { FontDisplay, loadAsync } from 'expo-font';
import { Platform } from 'react-native';

const files = { regular, medium, semibold, heavy };
export type Weight = keyof typeof files;

const fallback = Platform.OS === 'web' ? ', system-ui, sans-serif' : '';
export const fontFamily = (weight: Weight) => `Inter-${weight}${fallback}`;

/** A browser draws in the system's font until Inter arrives; a phone has the files at hand and waits. */
export async function loadFonts(): Promise<void> {
  const sources = Object.entries(files).map(([weight, uri]) => [
    `Inter-${weight}`,
    { uri, display: FontDisplay.SWAP },
  ]);
  const loading = Promise.allSettled([loadAsync(Object.fromEntries(sources))]);
  if (Platform.OS !== 'web') await loading;
}
