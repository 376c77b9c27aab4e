import { mix } from '@giftshop/contract/personalization/colour';
import { brighten, deepen, isDark, umber, white } from './colour';
import { box, circle, sliver, trace, fullTurn, xy } from './geometry';
import { seeded, type Random } from './random';
import { fill, linear, place, radial, repeat, stroke, tile, within } from './svg';

const threadTile = 125;

/** Uneven threads both ways, to lay over any colour. */
export function weave(outline: string, colour: string, strength = 1, pitch = 5): string {
  const random = seeded('weave');
  const threads = (paint: string, opacity: number, offset: number) =>
    repeat(threadTile / pitch, (index) => {
      const at = index * pitch + offset;
      const dashes = () => ({
        'stroke-dasharray': repeat(6, () => `${random(2, 22).toFixed(0)} ${random(2, 7).toFixed(0)} `),
      });
      return [`M0 ${at}h${threadTile}`, `M${at} 0v${threadTile}`]
        .map((line) => stroke(line, paint, pitch * 0.32, opacity * strength * random(0.35, 1), dashes()))
        .join('');
    });
  const dark = isDark(colour);
  const cloth =
    threads(deepen(colour, 0.8), dark ? 0.24 : 0.1, pitch * 0.25) +
    threads(white, dark ? 0.05 : 0.2, pitch * 0.75);
  return fill(outline, tile(threadTile, threadTile, cloth));
}

/** Fine flecks: the pebbling of leather, or with a `stretch` the heather of jersey. */
export function flecks(outline: string, colour: string, strength = 1, stretch = 1): string {
  const random = seeded('flecks');
  const scatter = () =>
    repeat(
      900,
      () =>
        `M${xy(random(0, threadTile), random(0, threadTile))}l${xy(random(-1.5, 1.5) * stretch, random(-1, 1))}`,
    );
  const dark = isDark(colour);
  const grain =
    stroke(scatter(), deepen(colour, 0.8), 2, (dark ? 0.22 : 0.09) * strength) +
    stroke(scatter(), white, 1.7, (dark ? 0.05 : 0.16) * strength);
  return fill(outline, tile(threadTile, threadTile, grain));
}

export const ribbing = (outline: string, colour: string, pitch: number) =>
  fill(
    outline,
    tile(
      pitch,
      pitch,
      fill(box(0, 0, pitch * 0.32, pitch), deepen(colour, 0.7), isDark(colour) ? 0.55 : 0.26) +
        fill(box(pitch * 0.45, 0, pitch * 0.25, pitch), brighten(colour, 0.4), 0.35),
    ),
  );

export function stitches(lines: string, thread: string, width = 2.2, length = 7): string {
  const dashes = { 'stroke-dasharray': `${length} ${length * 0.45 + width}` };
  return (
    place(0.6, 1.2, stroke(lines, umber, width + 0.6, 0.22, dashes)) +
    stroke(lines, thread, width, 0.9, dashes)
  );
}

/** A thread that matches the cloth and still shows. */
export const threadFor = (colour: string) => (isDark(colour) ? brighten(colour, 0.4) : deepen(colour, 0.2));

/** Sawn timber whose grain runs across the canvas or down it, and swerves round two knots out of sight. */
export function timber(outline: string, colour: string, random: Random, grain: 'across' | 'down' = 'across') {
  const swerves = [0, 1].map(() => ({ at: random(100, 900), line: random(150, 850), lift: random(-60, 60) }));
  const phase = random(0, 6);
  const line = (offset: number) =>
    trace((share) => {
      const run = share * 1100 - 50;
      let drift = offset + 7 * Math.sin(run / 170 + phase + offset / 130);
      for (const { at, line: middle, lift } of swerves)
        drift += lift * Math.exp(-(((run - at) / 240) ** 2) - ((offset - middle) / 120) ** 2);
      return grain === 'across' ? [run, drift] : [drift, run];
    }, 26);
  const [late, early] = [deepen(colour, 0.5), brighten(colour, 0.2)];
  return (
    fill(outline, linear('diagonal', [0, brighten(colour, 0.07)], [1, deepen(colour, 0.1)])) +
    within(
      outline,
      repeat(18, (index) =>
        stroke(
          line(index * 57 + random(0, 30)),
          index % 2 ? late : early,
          random(14, 44),
          random(0.04, 0.13),
        ),
      ),
      repeat(120, (index) => {
        const dashes = `${random(60, 420).toFixed(0)} ${random(6, 70).toFixed(0)} ${random(10, 120).toFixed(0)} 12`;
        return stroke(line(index * 8.4 + random(0, 6)), late, random(0.7, 2.4), random(0.08, 0.3), {
          'stroke-dasharray': dashes,
        });
      }),
    )
  );
}

/** Deep pile, as tufts that overhang the edges of a band centred on the origin. */
export function fur(width: number, height: number, colour: string, random: Random): string {
  const tufts = (count: number, thickness: number) =>
    repeat(count, () => {
      const [across, down] = [random(-1, 1), random(-1, 1)];
      const x = (across * width * (1 - 0.05 * down ** 4)) / 2;
      const y = (down * height * (1 - 0.1 * across ** 4)) / 2 + 10 * (1 - across ** 2) - 6;
      const [dx, dy] = [across ** 3 * 10 + random(-6, 6), down ** 3 * 10 + random(0, 10)];
      return sliver(x, y, dx * 1.2, dy * 1.3, thickness);
    });
  const lit = (tone: string) =>
    linear('diagonal', [0, mix(tone, white, 0.5)], [0.55, tone], [1, deepen(tone, 0.26)]);
  return (
    fill(box(-width / 2, -height / 2 + 6, width, height - 8, 30), lit(deepen(colour, 0.04))) +
    fill(tufts(1400, 8), lit(deepen(colour, 0.09)), 0.9) +
    fill(tufts(2200, 5.5), lit(colour), 0.9) +
    fill(tufts(700, 2.6), lit(white), 0.7)
  );
}

export const punchedHole = (x: number, y: number, radius: number, colour: string) =>
  fill(circle(x + 1, y + 2, radius + 1.5), white, 0.45) +
  fill(circle(x, y, radius), linear('down', [0, deepen(colour, 1)], [1, deepen(colour, 0.7)]));

export function pompom(x: number, y: number, radius: number, colour: string, random: Random): string {
  const strands = (count: number, thickness: number) =>
    repeat(Math.round(count * radius), () => {
      const [angle, reach] = [random(0, fullTurn), Math.sqrt(random()) * radius * 0.88];
      const [heading, length] = [angle + random(-0.5, 0.5), radius * random(0.14, 0.32)];
      return sliver(
        x + reach * Math.cos(angle),
        y + reach * Math.sin(angle),
        length * Math.cos(heading),
        length * Math.sin(heading),
        thickness,
      );
    });
  const lit = (tone: string) =>
    radial([0.38, 0.34, 0.7], [0, brighten(tone, 0.14)], [0.5, tone], [1, deepen(tone, 0.4)]);
  return (
    fill(circle(x, y, radius * 0.95), lit(deepen(colour, 0.16))) +
    fill(strands(9, 5), lit(deepen(colour, 0.08))) +
    fill(strands(10, 3), lit(colour))
  );
}
