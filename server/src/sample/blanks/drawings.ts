import type { Draw } from './drawing';
import { cap } from './drawings/accessories/cap';
import { keyring } from './drawings/accessories/keyring';
import { notebook } from './drawings/accessories/notebook';
import { petTag } from './drawings/accessories/pet-tag';
import { phoneCase } from './drawings/accessories/phone-case';
import { pouch } from './drawings/accessories/pouch';
import { toteBag } from './drawings/accessories/tote-bag';
import { wallet } from './drawings/accessories/wallet';
import { apron } from './drawings/clothing/apron';
import { beanie } from './drawings/clothing/beanie';
import { bodysuit } from './drawings/clothing/bodysuit';
import { hoodie } from './drawings/clothing/hoodie';
import { sweatshirt } from './drawings/clothing/sweatshirt';
import { tShirt } from './drawings/clothing/t-shirt';
import { candle } from './drawings/decor/candle';
import { eveBox } from './drawings/decor/eve-box';
import { hangingSign } from './drawings/decor/hanging-sign';
import { snowGlobe } from './drawings/decor/snow-globe';
import { coaster } from './drawings/home/coaster';
import { cushion } from './drawings/home/cushion';
import { cuttingBoard } from './drawings/home/cutting-board';
import { framedPrint } from './drawings/home/framed-print';
import { mug } from './drawings/home/mug';
import { tumbler } from './drawings/home/tumbler';
import { barBracelet } from './drawings/jewelry/bar-bracelet';
import { barNecklace } from './drawings/jewelry/bar-necklace';
import { discNecklace } from './drawings/jewelry/disc-necklace';
import { dogTag } from './drawings/jewelry/dog-tag';
import { heartLocket } from './drawings/jewelry/heart-locket';
import { signetRing } from './drawings/jewelry/signet-ring';
import { bauble } from './drawings/ornaments/bauble';
import { ceramicDisc, ceramicStar, ceramicHeart } from './drawings/ornaments/ceramics';
import { woodSlice } from './drawings/ornaments/wood-slice';
import { knitStocking } from './drawings/stockings/knit-stocking';
import { plaidStocking } from './drawings/stockings/plaid-stocking';
import { santaSack } from './drawings/stockings/santa-sack';
import { velvetStocking } from './drawings/stockings/velvet-stocking';
import type { ShapeId } from './shapes';

export const drawings: Record<ShapeId, Draw> = {
  cap,
  keyring,
  notebook,
  'pet-tag': petTag,
  'phone-case': phoneCase,
  pouch,
  'tote-bag': toteBag,
  wallet,
  apron,
  beanie,
  bodysuit,
  hoodie,
  sweatshirt,
  't-shirt': tShirt,
  candle,
  'eve-box': eveBox,
  'hanging-sign': hangingSign,
  'snow-globe': snowGlobe,
  coaster,
  cushion,
  'cutting-board': cuttingBoard,
  'framed-print': framedPrint,
  mug,
  tumbler,
  'bar-bracelet': barBracelet,
  'bar-necklace': barNecklace,
  'disc-necklace': discNecklace,
  'dog-tag': dogTag,
  'heart-locket': heartLocket,
  'signet-ring': signetRing,
  bauble,
  'ceramic-disc': ceramicDisc,
  'ceramic-star': ceramicStar,
  'ceramic-heart': ceramicHeart,
  'wood-slice': woodSlice,
  'knit-stocking': knitStocking,
  'plaid-stocking': plaidStocking,
  'santa-sack': santaSack,
  'velvet-stocking': velvetStocking,
};
