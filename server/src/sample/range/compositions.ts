import type { Mask, Slot } from '@giftshop/contract/personalization/design';
import type { Shape } from '../blanks/shape';

export type Format = 'round' | 'oval' | 'square' | 'tall' | 'wide' | 'strip';

export function formatOf({ area }: Shape): Format {
  const aspect = area.width / area.height;
  if (area.outline === 'ellipse') return aspect < 1.05 ? 'round' : 'oval';
  return aspect > 2.1 ? 'strip' : aspect > 1.4 ? 'wide' : aspect < 0.85 ? 'tall' : 'square';
}

/** Jewellery and tags, which have room for a picture and a name but no small print. */
export const isTiny = ({ area }: Shape) => area.widthMm < 40;

export const smallestLetterMm = (shape: Shape) =>
  isTiny(shape) ? 0.9 : shape.decoration === 'embroidered' ? 3 : 1.5;

/** A centre and a size, as fractions of the print area. */
type Frame = [x: number, y: number, width: number, height: number];
interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Fills a box with slots. */
export type Part = (box: Box) => Slot[];

const inset = (box: Box, ...[x, y, width, height]: Frame): Box => ({
  x: Math.round(box.x + x * box.width),
  y: Math.round(box.y + y * box.height),
  width: Math.round(width * box.width),
  height: Math.round(height * box.height),
});

function squareIn(box: Box): Box {
  const side = Math.min(box.width, box.height);
  return { ...box, width: side, height: side };
}

const smallPrintStyle = { font: 'Cinzel', tracking: 0.08 };

export const picture =
  (motif: string, scale = 1): Part =>
  (box) => [{ kind: 'motif', ...inset(box, 0, 0, scale, scale), motif }];

export const headline =
  (text: string, lines = 1): Part =>
  (box) => [{ kind: 'text', ...box, text, size: Math.round((box.height * 1.05) / lines ** 0.5), lines }];

export const monogram: Part = (box) => [
  { kind: 'monogram', ...box, text: '{initials}', size: Math.round(box.height * 1.3) },
];

export const smallPrint =
  (text: string, lines = 1): Part =>
  (box) => [
    { kind: 'text', ...box, ...smallPrintStyle, text, size: Math.round((box.height * 0.9) / lines), lines },
  ];

export const photo =
  (mask: Mask): Part =>
  (box) => [
    {
      kind: 'photo',
      ...(mask === 'rounded' ? box : squareIn(box)),
      mask,
      photo: '{photo}',
      example: '{snapshot}',
    },
  ];

/** The theme's wreath, with parts placed in fractions of its diameter. */
export const wreathAround =
  (...inside: [Part, Frame][]): Part =>
  (box) => [
    ...inside.flatMap(([part, frame]) => part(inset(squareIn(box), ...frame))),
    ...picture('{motif}')(squareIn(box)),
  ];

const besidePicture =
  (image: Part, words: Part): Part =>
  (box) => {
    const share = Math.min(box.height / box.width, 0.27);
    return [
      ...image(inset(box, (share - 1) / 2, 0, share, 0.94)),
      ...words(inset(box, share / 2 + 0.015, 0, 0.95 - share, 0.8)),
    ];
  };

/** Arranges parts on one shape's print area. */
export function composer(shape: Shape) {
  const format = formatOf(shape);
  const whole: Box = { x: 0, y: 0, width: shape.area.width, height: shape.area.height };
  const at = (part: Part, ...frame: Frame) => part(inset(whole, ...frame));

  function arc(
    text: string,
    side: 'top' | 'bottom',
    size: number,
    radius: number,
    sweep: number,
    y = 0,
  ): Slot {
    const scaled = (share: number) => Math.round(share * whole.width);
    return {
      kind: 'arc',
      ...smallPrintStyle,
      text,
      side,
      sweep,
      x: 0,
      y: Math.round(y),
      radius: scaled(radius),
      size: scaled(size),
    };
  }

  /** A picture with a name, and a line of small print where there is room. */
  function emblem(image: Part, words: Part, footnote?: string): Slot[] {
    if (format === 'strip') return besidePicture(image, words)(whole);
    if (!footnote || isTiny(shape)) {
      if (format === 'wide') return [...at(image, -0.3, 0, 0.4, 0.86), ...at(words, 0.215, 0, 0.57, 0.46)];
      if (format === 'tall') return [...at(image, 0, -0.13, 0.98, 0.66), ...at(words, 0, 0.34, 0.96, 0.22)];
      if (format === 'square') return [...at(image, 0, -0.16, 0.94, 0.66), ...at(words, 0, 0.35, 0.96, 0.28)];
      return [...at(image, 0, -0.17, 0.62, 0.54), ...at(words, 0, 0.25, 0.7, 0.25)];
    }
    const note = smallPrint(footnote);
    switch (format) {
      case 'round':
        return [
          ...at(image, 0, -0.21, 0.62, 0.47),
          ...at(words, 0, 0.155, 0.76, 0.24),
          arc(footnote, 'bottom', 0.066, 0.46, 92),
        ];
      case 'oval':
        return [
          ...at(image, 0, -0.22, 0.5, 0.5),
          ...at(words, 0, 0.17, 0.74, 0.27),
          ...at(note, 0, 0.365, 0.56, 0.08),
        ];
      case 'wide':
        return [
          ...at(image, -0.3, 0, 0.4, 0.86),
          ...at(words, 0.215, -0.07, 0.57, 0.42),
          ...at(note, 0.215, 0.25, 0.55, 0.11),
        ];
      case 'tall':
        return [
          ...at(image, 0, -0.17, 0.98, 0.6),
          ...at(words, 0, 0.25, 0.96, 0.2),
          ...at(note, 0, 0.41, 0.92, 0.06),
        ];
      case 'square':
        return [
          ...at(image, 0, -0.2, 0.94, 0.59),
          ...at(words, 0, 0.245, 0.96, 0.26),
          ...at(note, 0, 0.445, 0.92, 0.085),
        ];
    }
  }

  /** The caption arches over the picture, and the name and a date stand below. */
  function keepsake(image: Part, words: Part, date: string): Slot[] {
    const note = smallPrint(date);
    if (format === 'round') {
      return [
        arc('{caption}', 'top', 0.088, 0.395, 160),
        ...at(image, 0, -0.115, 0.5, 0.42),
        ...at(words, 0, 0.215, 0.72, 0.22),
        ...at(note, 0, 0.395, 0.42, 0.08),
      ];
    }
    if (format !== 'square' && format !== 'tall') return emblem(image, words, date);
    const arch = arc(
      '{caption}',
      'top',
      0.09,
      0.7,
      76,
      whole.width * 0.8 - whole.height * (format === 'tall' ? 0.46 : 0.5),
    );
    return [
      arch,
      ...at(image, 0, -0.085, 0.8, 0.48),
      ...at(words, 0, 0.28, 0.96, 0.21),
      ...at(note, 0, 0.45, 0.8, 0.075),
    ];
  }

  function letter(image: Part, words: Part): Slot[] {
    const message: Part = (box) => [
      {
        kind: 'text',
        ...box,
        text: '{message}',
        font: 'Playfair Display',
        size: Math.round(box.height * 0.36),
        lines: 3,
      },
    ];
    if (format === 'wide')
      return [
        ...at(image, -0.32, 0, 0.36, 0.8),
        ...at(words, 0.2, -0.2, 0.58, 0.36),
        ...at(message, 0.2, 0.22, 0.58, 0.36),
      ];
    if (format === 'round')
      return [
        ...at(image, 0, -0.29, 0.42, 0.35),
        ...at(words, 0, 0.01, 0.8, 0.23),
        ...at(message, 0, 0.26, 0.66, 0.22),
      ];
    return [
      ...at(image, 0, -0.27, 0.8, 0.45),
      ...at(words, 0, 0.09, 0.96, 0.22),
      ...at(message, 0, 0.36, 0.94, 0.25),
    ];
  }

  /** The picture takes most of the area, over one line. */
  function portrait(image: Part, words: Part): Slot[] {
    if (format === 'round' || format === 'oval')
      return [...at(image, 0, -0.125, 0.7, 0.7), ...at(words, 0, 0.335, 0.56, 0.18)];
    return [...at(image, 0, -0.12, 0.98, 0.75), ...at(words, 0, 0.39, 0.96, format === 'tall' ? 0.18 : 0.21)];
  }

  function family(motif: string): Slot[] {
    const members =
      (arrangement: 'grid' | 'list', size: number): Part =>
      (box) => [
        {
          kind: 'family',
          ...box,
          text: '{name#}',
          motif,
          arrangement,
          size: Math.round(size),
        },
      ];
    if (isTiny(shape))
      return at(
        members('list', whole.width * 0.17),
        0.03,
        0,
        format === 'tall' ? 0.86 : 0.62,
        format === 'tall' ? 0.94 : 0.72,
      );
    const grid = members('grid', whole.width * (format === 'wide' ? 0.065 : 0.085));
    const heading = headline('{heading}');
    if (format === 'round') return [...at(grid, 0, -0.11, 0.8, 0.48), ...at(heading, 0, 0.23, 0.72, 0.2)];
    return [...at(grid, 0, -0.12, 1, 0.64), ...at(heading, 0, 0.31, 0.96, format === 'tall' ? 0.16 : 0.24)];
  }

  return {
    emblem,
    keepsake,
    letter,
    portrait,
    family,
    fill: (part: Part) => part(whole),
    postcard: (words: Part) => portrait(photo('rounded'), besidePicture(picture('{motif}'), words)),
  };
}
export type Composer = ReturnType<typeof composer>;
