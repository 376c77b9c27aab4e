import type { Motif } from '@giftshop/contract/personalization/design';
import { figures } from './figures';
import { muted, oneInk } from './foliage';
import { nature } from './nature';
import { heart, line, mirrored, solid, toMotif } from './pen';
import { snapshots } from './snapshots';
import { winter } from './winter';
import { wreaths } from './wreaths';

const drawings = { ...winter, ...nature, ...figures, ...wreaths };

export type MotifId = keyof typeof drawings;

export const inColour = (id: string) => `${id}-colour`;

/** Every motif of the sample shop by id: each drawing in one ink and in colour, the stand-ins for photos, and a divider. */
export function drawMotifs(): Map<string, Motif> {
  const motifs = new Map<string, Motif>();
  for (const [id, draw] of Object.entries(drawings)) {
    motifs.set(id, toMotif(draw(oneInk)));
    motifs.set(inColour(id), toMotif(draw(muted)));
  }
  for (const [id, art] of Object.entries(snapshots)) motifs.set(id, toMotif(art));
  motifs.set('heart-rule', toMotif([line(mirrored('M10 0L48 0'), 0.9), solid(heart(0, 0, 5))], 100, 12));
  return motifs;
}
