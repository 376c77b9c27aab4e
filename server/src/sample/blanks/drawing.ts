import type { Random } from './paint/random';
import type { stages } from './stages';

export interface Brief {
  /** Of the chosen finish. */
  colour: string;
  /** For ribbons and trimmings: suits the product and stands out from the backdrop. */
  accent: string;
  festive: boolean;
  random: Random;
}

/** One product, as SVG content on the canvas. */
export interface Drawing {
  stage: keyof typeof stages;
  /** Lies under the shopper's artwork. */
  body: string;
  /** Lies over it: transparent shade and gleam, and the parts that stand in front of those. */
  lighting?: string;
}

export type Draw = (brief: Brief) => Drawing;
