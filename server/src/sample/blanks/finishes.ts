import type { BackdropId } from './scenes';

export type Tone = 'light' | 'dark';

interface Material {
  colour: string;
  /** The colour of lettering that reads well on this material. */
  ink: string;
  tone: Tone;
  /** Backdrops that the material stands out from. */
  festive: readonly BackdropId[];
  everyday: readonly BackdropId[];
}

const pale = { tone: 'light', festive: ['pine', 'wine', 'midnight'] } as const;
const deep = { tone: 'dark', festive: ['cream', 'stone', 'sage'] } as const;

export const materials = {
  gold: { ...pale, colour: '#d6b062', ink: '#4d3510', everyday: ['blush', 'sage', 'stone'] },
  silver: { ...pale, colour: '#c6c9cf', ink: '#33373e', everyday: ['mist', 'blush', 'sage'] },
  'rose-gold': { ...pale, colour: '#e0ab94', ink: '#562d1f', everyday: ['stone', 'cream', 'sage'] },
  gunmetal: { ...deep, colour: '#484c54', ink: '#eef0f3', everyday: ['stone', 'mist', 'clay'] },
  white: { ...pale, colour: '#faf8f4', ink: '#2f3a35', everyday: ['sage', 'clay', 'mist'] },
  ivory: { ...pale, colour: '#f3ead8', ink: '#75521c', everyday: ['clay', 'sage', 'blush'] },
  natural: { ...pale, colour: '#e2d3b8', ink: '#47331f', everyday: ['sage', 'mist', 'stone'] },
  grey: { ...pale, colour: '#c6c5c3', ink: '#252f45', everyday: ['cream', 'clay', 'blush'] },
  blush: { ...pale, colour: '#ebc3ba', ink: '#6b2f35', everyday: ['stone', 'cream', 'sage'] },
  sage: { ...pale, colour: '#b3c2a8', ink: '#243b2d', everyday: ['cream', 'stone', 'blush'] },
  sky: { ...pale, colour: '#b7cbdc', ink: '#20344f', everyday: ['cream', 'stone', 'clay'] },
  red: {
    ...deep,
    colour: '#9c1f2a',
    ink: '#f8e7bd',
    festive: ['pine', 'cream', 'stone'],
    everyday: ['cream', 'stone', 'blush'],
  },
  burgundy: { ...deep, colour: '#682130', ink: '#f1d9a4', everyday: ['blush', 'cream', 'stone'] },
  forest: {
    ...deep,
    colour: '#25503f',
    ink: '#f1dba6',
    festive: ['cream', 'blush', 'stone'],
    everyday: ['cream', 'blush', 'clay'],
  },
  navy: { ...deep, colour: '#26385f', ink: '#f1dfb2', everyday: ['stone', 'cream', 'mist'] },
  black: { ...deep, colour: '#2c2b2d', ink: '#eedcae', everyday: ['clay', 'stone', 'sage'] },
  tan: { ...pale, colour: '#c58a52', ink: '#381c0a', everyday: ['stone', 'sage', 'cream'] },
  brown: { ...deep, colour: '#643c26', ink: '#f1d9a4', everyday: ['cream', 'stone', 'sage'] },
  birch: {
    ...pale,
    colour: '#efdbb6',
    ink: '#472810',
    festive: ['pine', 'wine', 'cream'],
    everyday: ['sage', 'mist', 'stone'],
  },
  oak: { ...pale, colour: '#dab581', ink: '#3f230c', everyday: ['stone', 'sage', 'mist'] },
  cherry: { ...pale, colour: '#cb9160', ink: '#341808', everyday: ['stone', 'cream', 'sage'] },
  walnut: { ...deep, colour: '#6a462f', ink: '#f6e6c6', everyday: ['stone', 'cream', 'sage'] },
} as const satisfies Record<string, Material>;

export type FinishId = keyof typeof materials;
