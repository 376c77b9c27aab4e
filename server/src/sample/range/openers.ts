import type { FinishId } from '../blanks/finishes';
import type { ShapeId } from '../blanks/shapes';
import type { Season } from './dedications';

export type Opener = [layoutId: string, theme: string, FinishId];

/** The shop window: the first product of these ranges is picked rather than left to the rotation. */
export const openers: Record<Season, Partial<Record<ShapeId, Opener>>> = {
  festive: {
    bauble: ['name', 'snowflake', 'red'],
    'wood-slice': ['year', 'reindeer', 'birch'],
    'ceramic-disc': ['wreath-name', 'berry-wreath', 'white'],
    'ceramic-star': ['name', 'guiding-star', 'navy'],
    'ceramic-heart': ['name', 'mistletoe', 'white'],
    'knit-stocking': ['name', 'christmas-tree', 'forest'],
    'velvet-stocking': ['name', 'holly', 'red'],
    'plaid-stocking': ['name', 'bells', 'navy'],
    'santa-sack': ['year', 'baubles', 'natural'],
    'eve-box': ['name', 'village', 'forest'],
    candle: ['wreath-name', 'ribbon-wreath', 'red'],
    'snow-globe': ['name', 'angel', 'walnut'],
    cushion: ['family', 'gingerbread', 'ivory'],
    mug: ['name', 'fir-forest', 'forest'],
    sweatshirt: ['name', 'nordic-star', 'red'],
  },
  everyday: {
    'disc-necklace': ['birth-flower', 'Rose', 'gold'],
    'bar-necklace': ['birthstone', 'May', 'rose-gold'],
    'heart-locket': ['name', 'butterfly', 'silver'],
    'signet-ring': ['wreath-initials', 'laurel', 'gold'],
    'dog-tag': ['name', 'mountains', 'gunmetal'],
    mug: ['name', 'wildflowers', 'white'],
    cushion: ['name', 'moon', 'navy'],
    'framed-print': ['garden', 'own', 'oak'],
    'cutting-board': ['name', 'tree-of-life', 'oak'],
    candle: ['name', 'lavender', 'blush'],
    'tote-bag': ['wreath-initial-name', 'flower-ring', 'natural'],
    'pet-tag': ['name', 'paw', 'gold'],
    notebook: ['name', 'bee', 'forest'],
    sweatshirt: ['name', 'sun', 'navy'],
    bodysuit: ['name', 'rainbow', 'white'],
  },
};
