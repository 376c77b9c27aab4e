import { materials, type FinishId, type Tone } from './finishes';
import { cream } from './paint/colour';
import type { BackdropId, Mood, SceneId } from './scenes';

/** The part of a product's face that can be decorated, in canvas units. */
export interface ShapeArea {
  outline: 'rect' | 'ellipse';
  cx: number;
  cy: number;
  width: number;
  height: number;
  /** Degrees clockwise about the centre. */
  rotation: number;
  widthMm: number;
}

export interface Finish {
  id: FinishId;
  /** The colour of the product, for a swatch. */
  colour: string;
  /** The colour of the print area. */
  surface: string;
  /** The colour of lettering that reads well inside the print area. */
  ink: string;
  /** Of the print area, which on a cuff or a label differs from the product's. */
  tone: Tone;
  scenes: Record<Mood, SceneId[]>;
}

export interface Shape {
  area: ShapeArea;
  decoration: 'engraved' | 'printed' | 'foil' | 'embroidered';
  finishes: Finish[];
}

type AreaFigures = [
  cx: number,
  cy: number,
  width: number,
  height: number,
  widthMm: number,
  rotation?: number,
];

const areaWith =
  (outline: ShapeArea['outline']) =>
  (...[cx, cy, width, height, widthMm, rotation = 0]: AreaFigures): ShapeArea => ({
    outline,
    cx,
    cy,
    width,
    height,
    rotation,
    widthMm,
  });
export const rectArea = areaWith('rect');
export const ellipseArea = areaWith('ellipse');

/** `face` is 'pale' where the print area is a cream cuff, label or sheet whatever the finish. */
export function defineShape(
  decoration: Shape['decoration'],
  area: ShapeArea,
  finishIds: FinishId[],
  face: 'finish' | 'pale' = 'finish',
): Shape {
  const finishes = finishIds.map((id, index): Finish => {
    const material = materials[id];
    // Leaving out a different backdrop from shape to shape varies a page of products in one colour.
    const scenesOf = (mood: Mood) => {
      const suited: readonly BackdropId[] = material[mood];
      const leftOut = (area.widthMm + area.cy + index) % suited.length;
      return suited.filter((_, at) => at !== leftOut).map((backdrop): SceneId => `${mood}-${backdrop}`);
    };
    const darkInk = material.tone === 'dark' ? material.colour : material.ink;
    return {
      id,
      colour: material.colour,
      surface: face === 'pale' ? cream : material.colour,
      ink: face === 'pale' ? darkInk : material.ink,
      tone: face === 'pale' ? 'light' : material.tone,
      scenes: { festive: scenesOf('festive'), everyday: scenesOf('everyday') },
    };
  });
  return { area, decoration, finishes };
}
