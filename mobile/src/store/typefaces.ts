import caveat from '@expo-google-fonts/caveat/600SemiBold/Caveat_600SemiBold.ttf';
import cinzel from '@expo-google-fonts/cinzel/600SemiBold/Cinzel_600SemiBold.ttf';
import dancingScript from '@expo-google-fonts/dancing-script/600SemiBold/DancingScript_600SemiBold.ttf';
import greatVibes from '@expo-google-fonts/great-vibes/400Regular/GreatVibes_400Regular.ttf';
import montserrat from '@expo-google-fonts/montserrat/500Medium/Montserrat_500Medium.ttf';
import notoEmoji from '@expo-google-fonts/noto-emoji/500Medium/NotoEmoji_500Medium.ttf';
import playfairDisplay from '@expo-google-fonts/playfair-display/500Medium/PlayfairDisplay_500Medium.ttf';
import type { Fonts } from '@giftshop/contract/personalization/engine/run';
import type { TypefaceName } from '@giftshop/contract/personalization/options';
import { create } from 'zustand';
import { readAsset } from '../services/device/assets';

const files: Record<TypefaceName, number> = {
  'Great Vibes': greatVibes,
  'Dancing Script': dancingScript,
  'Playfair Display': playfairDisplay,
  Cinzel: cinzel,
  Caveat: caveat,
  Montserrat: montserrat,
  'Noto Emoji': notoEmoji,
};

/** The workshop's fonts that have been opened so far. */
export const useOpenTypefaces = create<Fonts>(() => ({}));

const requested = new Set<TypefaceName>();
let lastTurn = Promise.resolve();

/** Opening a font holds the thread for several frames, so fonts take turns and touches get in between. */
export const nextTurn = () =>
  (lastTurn = lastTurn.then(() => new Promise((resolve) => setTimeout(resolve, 20))));

/** A font that fails to arrive is fetched again by the next call. */
export async function loadTypeface(name: TypefaceName): Promise<void> {
  if (requested.has(name)) return;
  requested.add(name);
  try {
    const [{ openTypeface }, bytes] = await Promise.all([
      import('@giftshop/contract/personalization/engine/typeface'),
      readAsset(files[name]),
    ]);
    await nextTurn();
    useOpenTypefaces.setState({ [name]: openTypeface(name, bytes) });
  } catch {
    requested.delete(name);
  }
}
