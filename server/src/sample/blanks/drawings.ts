import type { Draw } from './drawing';
import { cushion } from './drawings/home/cushion';
import { mug } from './drawings/home/mug';
import { barNecklace } from './drawings/jewelry/bar-necklace';
import { discNecklace } from './drawings/jewelry/disc-necklace';
import { bauble } from './drawings/ornaments/bauble';
import { ceramicDisc, ceramicStar, ceramicHeart } from './drawings/ornaments/ceramics';
import { woodSlice } from './drawings/ornaments/wood-slice';
import { knitStocking } from './drawings/stockings/knit-stocking';
import { plaidStocking } from './drawings/stockings/plaid-stocking';
import { velvetStocking } from './drawings/stockings/velvet-stocking';
import type { ShapeId } from './shapes';

export const drawings: Partial<Record<ShapeId, Draw>> = {
  cushion,
  mug,
  'bar-necklace': barNecklace,
  'disc-necklace': discNecklace,
  bauble,
  'ceramic-disc': ceramicDisc,
  'ceramic-star': ceramicStar,
  'ceramic-heart': ceramicHeart,
  'wood-slice': woodSlice,
  'knit-stocking': knitStocking,
  'plaid-stocking': plaidStocking,
  'velvet-stocking': velvetStocking,
};
