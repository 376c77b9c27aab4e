import { mix } from '@giftshop/contract/personalization/colour';
import { materials } from '../finishes';
import { brighten, deepen, umber, white } from '../paint/colour';
import { along, box, circle, ellipse, star, trace, type Curve } from '../paint/geometry';
import type { Random } from '../paint/random';
import { metalTones } from '../paint/shaders';
import { fill, group, linear, place, radial, repeat, stroke } from '../paint/svg';

export const brass = materials.gold.colour;

/** The bands of light on a small turned or drawn piece of metal. */
export function metalSheen(colour: string, direction: 'across' | 'down' | 'diagonal' = 'across') {
  const { dark, body, bright } = metalTones(colour);
  return linear(
    direction,
    [0, mix(dark, body, 0.4)],
    [0.24, bright],
    [0.45, body],
    [0.76, mix(dark, body, 0.2)],
    [1, body],
  );
}

/** A round metal wire along a path. */
export function wire(line: string, colour: string, width: number): string {
  const { dark, body, bright } = metalTones(colour);
  return (
    stroke(line, mix(dark, body, 0.2), width) +
    place(-width * 0.07, -width * 0.09, stroke(line, body, width * 0.66)) +
    place(-width * 0.14, -width * 0.18, stroke(line, bright, width * 0.26))
  );
}

export function bead(x: number, y: number, radius: number, colour: string): string {
  const lustre = radial(
    [0.36, 0.3, 0.78],
    [0, mix(colour, white, 0.9)],
    [0.16, brighten(colour, 0.2)],
    [0.45, colour],
    [0.78, deepen(colour, 0.6)],
    [1, deepen(colour, 0.2)],
  );
  return fill(circle(x, y, radius), lustre);
}

/** A soft pool of shadow, made without a blur. */
export const pool = (x: number, y: number, rx: number, ry: number, opacity: number) =>
  fill(
    ellipse(x, y, rx, ry),
    radial([0.5, 0.5, 0.5], [0, umber], [0.5, umber, 0.65], [0.8, umber, 0.16], [1, umber, 0]),
    opacity,
  );

export const looseBauble = (x: number, y: number, radius: number, colour: string) =>
  pool(x + radius * 0.35, y + radius * 0.92, radius * 1.3, radius * 0.34, 0.45) +
  place(
    x,
    y,
    wire(circle(0, -56, 6), brass, 2.4) + fill(box(-9, -53, 18, 16, 3), metalSheen(brass)),
    38,
    radius / 42,
  ) +
  bead(x, y, radius, colour);

export const confettiStar = (x: number, y: number, random: Random) => {
  const outline = star(0, 0, 17, 7.5, 0.1);
  const [angle, size] = [random(0, 72), random(0.7, 1.25)];
  return (
    place(x + 2, y + 3, fill(outline, umber, 0.2), angle, size) +
    place(x, y, fill(outline, metalSheen(brass, 'diagonal')), angle, size)
  );
};

export const glow = (x: number, y: number, radius: number) =>
  fill(
    circle(x, y, radius),
    radial(
      [0.5, 0.5, 0.5],
      [0, '#fffbea'],
      [0.09, '#fff0bd'],
      [0.17, '#ffd27c', 0.6],
      [0.45, '#ffb347', 0.16],
      [1, '#ffb347', 0],
    ),
  );

export const fairyLights = (string: Curve, random: Random) =>
  stroke(trace(string, 20), '#b79a62', 1.4, 0.6) +
  along(string, 76, (x, y) => glow(x + random(-6, 6), y + random(-9, 9), random(38, 56)));

/** Lights far behind the product, out of focus. */
export function bokeh(random: Random, dark: boolean, bottom: number): string {
  const tint = dark ? '#ffc873' : '#fffaeb';
  const disc = radial([0.5, 0.5, 0.5], [0, tint, 0.8], [0.78, tint, 0.9], [1, tint, 0]);
  return repeat(34, (index) => {
    const x = index % 2 ? random(0, 260) : random(740, 1000);
    const [y, radius] = [random(0, bottom), 10 + random() ** 2 * 40];
    if (dark && index % 3 === 0) return glow(x, y, random(28, 60));
    return fill(circle(x, y, radius), disc, dark ? random(0.06, 0.28) : random(0.25, 0.75));
  });
}

/** A satin bow, and unless `hung` is false the ribbon that it hangs by from above the canvas. */
export function bow(x: number, y: number, colour: string, hung = true): string {
  const satin = linear(
    'diagonal',
    [0, deepen(colour, 0.25)],
    [0.3, brighten(colour, 0.32)],
    [0.55, colour],
    [1, deepen(colour, 0.5)],
  );
  const tail = 'M-2 0C40 8 54 52 108 70L86 80L88 106C38 84 26 34 -8 12Z';
  const loop = 'M2 -8C34 -52 98 -82 118 -52C130 -32 124 0 108 10C76 24 30 14 2 8Z';
  const half =
    place(3, 6, fill(tail, umber, 0.14)) +
    fill(tail, satin) +
    fill(loop, satin) +
    fill(
      'M12 3C44 -14 96 -26 116 -6C104 16 48 14 12 3Z',
      linear('across', [0, deepen(colour, 0.85)], [1, deepen(colour, 0.4)]),
    ) +
    stroke('M12 2C44 -15 96 -27 116 -7', brighten(colour, 0.45), 1.8, 0.8) +
    fill('M10 -6Q34 -28 66 -38Q36 -20 10 -3Z', deepen(colour, 0.6), 0.5);
  return (
    (hung ? fill(box(x - 10, -5, 20, y), satin) : '') +
    place(
      x,
      y,
      group({ transform: 'rotate(3)' }, half) +
        group({ transform: 'scale(-.96 1) rotate(-3)' }, half) +
        fill('M-14 -16Q0 -21 14 -16Q20 0 14 16Q0 21 -14 16Q-20 0 -14 -16Z', satin) +
        stroke('M-6 -15Q-10 0 -6 15M7 -15Q11 0 7 15', deepen(colour, 0.6), 1.6, 0.45),
    )
  );
}

/** Twisted cord. */
export const cord = (line: string, colour: string, width: number) =>
  stroke(line, deepen(colour, 0.4), width) +
  place(
    -width * 0.08,
    -width * 0.08,
    stroke(line, colour, width * 0.76, 1, { 'stroke-dasharray': `${width * 0.25} ${width * 0.66}` }),
  ) +
  place(
    -width * 0.2,
    -width * 0.16,
    stroke(line, brighten(colour, 0.25), width * 0.26, 0.7, {
      'stroke-dasharray': `${width * 0.25} ${width * 0.66}`,
    }),
  );

export const peg = (x: number, y: number) => pool(x + 10, y + 14, 36, 36, 0.4) + bead(x, y, 21, brass);
