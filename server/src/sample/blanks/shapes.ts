import type { FinishId } from './finishes';
import type { SceneId } from './scenes';
import { defineShape, ellipseArea, rectArea, type Shape } from './shape';

const metals: FinishId[] = ['gold', 'silver', 'rose-gold', 'gunmetal'];
const woods: FinishId[] = ['birch', 'oak', 'cherry', 'walnut'];
const glazes: FinishId[] = ['white', 'red', 'forest', 'navy', 'blush', 'sage'];
const christmas: FinishId[] = ['red', 'forest', 'ivory', 'navy', 'burgundy', 'blush'];
const leathers: FinishId[] = ['tan', 'brown', 'black', 'navy', 'forest', 'blush'];
const canvases: FinishId[] = ['natural', 'forest', 'navy', 'blush', 'sage', 'black'];
const fleeces: FinishId[] = ['ivory', 'forest', 'red', 'navy', 'grey', 'blush'];
const pastels: FinishId[] = ['white', 'blush', 'sage', 'sky', 'navy', 'black'];
const tartans: FinishId[] = ['red', 'forest', 'navy', 'natural'];

/** Every product shape of the sample shop. Importing this draws nothing. */
export const shapes = {
  // Ornaments
  bauble: defineShape('foil', ellipseArea(500, 596, 530, 530, 64), christmas),
  'wood-slice': defineShape('engraved', ellipseArea(500, 600, 530, 530, 70), woods),
  'ceramic-disc': defineShape('printed', ellipseArea(500, 602, 540, 540, 62), glazes),
  'ceramic-star': defineShape('printed', ellipseArea(500, 586, 430, 430, 48), glazes),
  'ceramic-heart': defineShape('printed', ellipseArea(500, 572, 500, 400, 58), glazes),

  // Stockings
  'knit-stocking': defineShape('embroidered', rectArea(560, 262, 350, 160, 150, -5), christmas, 'pale'),
  'velvet-stocking': defineShape('embroidered', rectArea(560, 262, 350, 160, 151, -5), christmas, 'pale'),
  'plaid-stocking': defineShape('embroidered', rectArea(560, 262, 350, 160, 152, -5), tartans, 'pale'),
  'santa-sack': defineShape('printed', rectArea(500, 630, 440, 400, 320), [
    'natural',
    'red',
    'forest',
    'navy',
  ]),

  // Festive decor
  'eve-box': defineShape('engraved', rectArea(500, 505, 600, 410, 240, -4), [...woods, 'red', 'forest']),
  candle: defineShape('printed', rectArea(500, 610, 330, 310, 58), [...tartans, 'brown', 'blush'], 'pale'),
  'hanging-sign': defineShape('printed', rectArea(500, 620, 660, 340, 260), [...woods, 'red', 'forest']),
  'snow-globe': defineShape('printed', ellipseArea(500, 400, 440, 400, 72), woods, 'pale'),

  // Jewelry
  'disc-necklace': defineShape('engraved', ellipseArea(500, 622, 440, 440, 18), metals),
  'bar-necklace': defineShape('engraved', rectArea(500, 628, 600, 140, 34), metals),
  'heart-locket': defineShape('engraved', ellipseArea(500, 584, 420, 320, 19), metals),
  'bar-bracelet': defineShape('engraved', rectArea(500, 690, 480, 124, 32), metals),
  'signet-ring': defineShape('engraved', ellipseArea(500, 610, 370, 290, 13), metals),
  'dog-tag': defineShape('engraved', rectArea(500, 620, 310, 420, 23), metals),

  // Home
  mug: defineShape('printed', rectArea(430, 572, 380, 370, 68), glazes),
  cushion: defineShape('printed', rectArea(500, 505, 500, 490, 300), ['ivory', ...glazes.slice(1)]),
  'cutting-board': defineShape('engraved', rectArea(500, 620, 450, 470, 200), woods),
  'framed-print': defineShape(
    'printed',
    rectArea(500, 480, 440, 560, 210),
    ['oak', 'walnut', 'black', 'white'],
    'pale',
  ),
  tumbler: defineShape('engraved', rectArea(500, 545, 290, 400, 60), pastels),
  coaster: defineShape('engraved', ellipseArea(480, 530, 540, 540, 84), [...woods, 'black']),

  // Accessories
  'tote-bag': defineShape('printed', rectArea(500, 675, 440, 400, 260), canvases),
  keyring: defineShape('foil', ellipseArea(500, 690, 370, 370, 36), leathers),
  wallet: defineShape('foil', rectArea(500, 550, 540, 330, 80, -6), leathers),
  pouch: defineShape('printed', rectArea(490, 570, 540, 300, 160), canvases),
  cap: defineShape('embroidered', rectArea(500, 420, 380, 210, 100), canvases),
  notebook: defineShape('foil', rectArea(490, 500, 380, 540, 100, 4), leathers),
  'pet-tag': defineShape('engraved', ellipseArea(500, 650, 420, 420, 26), metals),
  'phone-case': defineShape('printed', rectArea(500, 610, 340, 460, 60), pastels),

  // Clothing
  't-shirt': defineShape('printed', rectArea(500, 490, 380, 400, 280), [
    'white',
    'black',
    'sage',
    'navy',
    'blush',
    'red',
  ]),
  sweatshirt: defineShape('embroidered', rectArea(500, 470, 380, 340, 270), fleeces),
  hoodie: defineShape('embroidered', rectArea(500, 520, 370, 240, 260), fleeces),
  bodysuit: defineShape('printed', rectArea(500, 450, 340, 340, 150), [
    'white',
    'blush',
    'sage',
    'sky',
    'red',
  ]),
  apron: defineShape('embroidered', rectArea(500, 470, 310, 290, 210), [...canvases.slice(0, 5), 'red']),
  beanie: defineShape('embroidered', rectArea(500, 770, 340, 140, 80), fleeces, 'pale'),
} satisfies Record<string, Shape>;

export type ShapeId = keyof typeof shapes;

export const blankKey = (shape: ShapeId, finish: FinishId, scene: SceneId) => `${shape}/${finish}/${scene}`;
