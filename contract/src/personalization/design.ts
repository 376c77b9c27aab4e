import { z } from 'zod';
import { canvasSize } from './limits';

/**
 * Fixed text with holes, such as `Est. {year}` or `flower-{birthFlower}`. A hole names a field id or
 * a preset key; `{color|ink}` takes the first that has a value. A slot whose text, motif or photo
 * has an unfilled hole is left out.
 */
const template = z.string().min(1).max(200);

const position = z.number().min(-canvasSize).max(canvasSize);
const length = z.number().positive().max(canvasSize);

/** `x` and `y` give the centre, in canvas units from the centre of the print area. */
const box = { x: position, y: position, width: length, height: length };

/** Resolves to `#rrggbb`, a colour or a material. Default `{material|color|ink}`. */
const ink = template.optional();

const lettering = {
  text: template,
  /** Resolves to a font's name. Default `{font}`. */
  font: template.optional(),
  ink,
  /** The font size for short text, in canvas units; longer text shrinks. */
  size: length,
  /** The smallest font size that the workshop can make. Default 2. */
  minSizeMm: z.number().positive().max(100).optional(),
  /** Extra space between letters, in ems. Script fonts ignore it, since their letters join. */
  tracking: z.number().min(0).max(1).optional(),
};

const textSlotSchema = z.object({
  kind: z.literal('text'),
  ...box,
  ...lettering,
  /** The most lines to wrap into. Default 1. */
  lines: z.int().min(1).max(12).optional(),
  align: z.enum(['left', 'center', 'right']).optional(),
});

/** Text whose baseline follows a circle around `x`, `y`, over at most `sweep` degrees. */
const arcSlotSchema = z.object({
  kind: z.literal('arc'),
  x: position,
  y: position,
  radius: z.number().positive().max(4000),
  sweep: z.number().min(5).max(300),
  side: z.enum(['top', 'bottom']),
  ...lettering,
});

/** One to three initials in the order typed; the middle one of three is larger. */
const monogramSlotSchema = z.object({ kind: z.literal('monogram'), ...box, ...lettering });

/** A motif fitted inside the box: fixed (`wreath`), by style (`{motif}`) or by option (`zodiac-{zodiac}`). */
const motifSlotSchema = z.object({ kind: z.literal('motif'), ...box, motif: template, ink });

export const masks = ['rect', 'rounded', 'ellipse', 'heart', 'arch'] as const;
export type Mask = (typeof masks)[number];

const photoSlotSchema = z.object({
  kind: z.literal('photo'),
  ...box,
  photo: template,
  mask: z.enum(masks),
  /** The motif that fills the mask in pictures until there is a photo. It is never made. */
  example: template.optional(),
});

/**
 * Up to eight members, laid out for the number given. `#` counts from 1, as in `{name#}` and
 * `flower-{flower#}`. In a `grid` each motif stands above its name, in a `list` beside it.
 */
const familySlotSchema = z.object({
  kind: z.literal('family'),
  ...box,
  ...lettering,
  motif: template.optional(),
  arrangement: z.enum(['grid', 'list']),
});

const slotSchema = z.discriminatedUnion('kind', [
  textSlotSchema,
  arcSlotSchema,
  monogramSlotSchema,
  motifSlotSchema,
  photoSlotSchema,
  familySlotSchema,
]);
export type Slot = z.infer<typeof slotSchema>;
export type SlotOf<Kind extends Slot['kind']> = Extract<Slot, { kind: Kind }>;

const printAreaSchema = z.object({
  /** The centre on the canvas. */
  x: z.number().min(0).max(canvasSize),
  y: z.number().min(0).max(canvasSize),
  width: length,
  height: length,
  /** Degrees clockwise. */
  rotation: z.number().min(-180).max(180),
  shape: z.enum(['rect', 'ellipse']),
  /** The real width; the real height follows from the proportions. */
  widthMm: z.number().min(2).max(1500),
  /** Drawn in order, so later slots lie on top. */
  slots: z.array(slotSchema).max(24),
});
export type PrintArea = z.infer<typeof printAreaSchema>;

/** Designs never change: an edit is saved under a new id, so they can be cached for good. */
export const designSchema = z.object({ areas: z.array(printAreaSchema).min(1).max(4) });
export type Design = z.infer<typeof designSchema>;

/** `ink` takes the slot's ink. */
const motifPaint = z.string().regex(/^(ink|#[\da-fA-F]{6})$/);

const motifPathSchema = z.object({
  d: z.string().regex(/^[MmLlHhVvCcSsQqTtAaZz\deE\s.,+-]+$/),
  fill: motifPaint.optional(),
  evenOdd: z.boolean().optional(),
  /** Strokes have round caps and joins. */
  stroke: motifPaint.optional(),
  strokeWidth: z.number().positive().optional(),
  opacity: z.number().min(0).max(1).optional(),
  /** As in SVG, such as `rotate(60 50 50)`. */
  transform: z
    .string()
    .regex(/^[a-zXY\d\s.,()-]+$/)
    .optional(),
});
export type MotifPath = z.infer<typeof motifPathSchema>;

/**
 * Vector art from 0,0 to `width`,`height`. Motifs live on the server, unchanging, under ids of
 * lower-case words and hyphens, and the app fetches those that it draws.
 */
export const motifSchema = z.object({
  width: z.number().positive(),
  height: z.number().positive(),
  paths: z.array(motifPathSchema).max(2000),
});
export type Motif = z.infer<typeof motifSchema>;
