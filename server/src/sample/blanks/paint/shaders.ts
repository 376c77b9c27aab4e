import { channels, mix, type Rgb } from '@giftshop/contract/personalization/colour';
import { brighten, deepen, isDark, white } from './colour';

/** A place on the canvas and the unit normal of the surface there. */
export interface SurfacePoint {
  x: number;
  y: number;
  nx: number;
  ny: number;
  nz: number;
}
/** Writes the four channels of one pixel, starting at `at`. */
export type Shader = (point: SurfacePoint, pixels: Uint8ClampedArray, at: number) => void;

function write(pixels: Uint8ClampedArray, at: number, from: Rgb, to: Rgb, amount: number, opacity: number) {
  pixels[at] = from[0] + (to[0] - from[0]) * amount;
  pixels[at + 1] = from[1] + (to[1] - from[1]) * amount;
  pixels[at + 2] = from[2] + (to[2] - from[2]) * amount;
  pixels[at + 3] = opacity * 255;
}

/** Eases from 0 at `from` to 1 at `to`. */
function ease(from: number, to: number, value: number): number {
  const share = Math.min(1, Math.max(0, (value - from) / (to - from)));
  return share * share * (3 - 2 * share);
}

/** How much more light (or less, if negative) than a flat surface gets from the window at the upper left. */
const exposure = ({ nx, ny, nz }: SurfacePoint) => -0.46 * nx - 0.5 * ny + 0.9 * (nz - 1);

/** Transparent shade and light over cloth, leather or paper. `sheen` suits satin and velvet. */
export function matte(colour: string, sheen = 0): Shader {
  const dark = isDark(colour);
  const shade = channels(deepen(colour, dark ? 0.95 : 0.78));
  const light = channels(dark ? brighten(colour, 0.9) : mix(colour, white, 0.85));
  const [shadeGain, lightGain] = dark ? [1.25, 0.85 + sheen] : [0.9 - sheen * 0.6, 1.05 + sheen * 1.8];
  return (point, pixels, at) => {
    const lit = exposure(point);
    if (lit > 0) write(pixels, at, light, light, 0, lit * lightGain);
    else write(pixels, at, shade, shade, 0, (-lit * shadeGain) / (1 - lit * 0.6));
  };
}

/** Glass and glaze: shade, with the window's panes and a warm bounce of light mirrored in it. */
export function glossy(colour: string): Shader {
  const dark = isDark(colour);
  const shade = channels(deepen(colour, dark ? 0.95 : 0.66));
  const light = channels(dark ? brighten(colour, 0.7) : white);
  const gleam = channels('#fffaf0');
  return (point, pixels, at) => {
    const { nx, ny, nz } = point;
    const lit = exposure(point);
    const body = lit > 0 ? lit * (dark ? 1.9 : 1.1) : (-lit * (dark ? 1.25 : 0.9)) / (1 - lit * 0.6);
    const around = Math.abs(nx * 0.73 - ny * 0.68);
    const band = ease(0.5, 0.55, nz) * ease(0.74, 0.69, nz);
    const panes = nx + ny < 0 ? band * ease(0.27, 0.22, around) * ease(0.002, 0.03, around) * 0.68 : 0;
    const bounce = ease(0.5, 0.12, nz) * ease(0, 0.9, nx * 0.6 + ny * 0.8) * 0.3;
    const mirrored = panes + bounce;
    const opacity = mirrored + Math.min(1, body) * (1 - mirrored);
    write(pixels, at, lit > 0 ? light : shade, gleam, opacity ? mirrored / opacity : 0, opacity);
  };
}

export const metalTones = (colour: string) => ({
  dark: deepen(colour, 0.78),
  body: colour,
  bright: isDark(colour) ? brighten(colour, 1) : mix(brighten(colour, 0.3), white, 0.5),
});

/** Opaque polished metal, mirroring a studio's bands of light and dark. Flat faces stay even enough to read. */
export function polished(colour: string): Shader {
  const tones = metalTones(colour);
  const [dark, body, bright] = [channels(tones.dark), channels(tones.body), channels(tones.bright)];
  return ({ x, y, nx, ny, nz }, pixels, at) => {
    const sweep = (x - 470) * 0.0016 + (y - 590) * 0.0012 + nx * 0.95 + ny * 1.1;
    const bands = 0.42 * Math.cos(sweep * 5.4 + 0.9) + 0.12 * Math.cos(sweep * 13 + 2.2) + 0.16;
    const tilt = ease(0.99, 0.72, nz);
    const level = Math.max(-1, Math.min(1, bands * (1 + tilt * 1.7) - tilt * (0.35 + 0.35 * (nx + ny))));
    write(pixels, at, body, level > 0 ? bright : dark, Math.abs(level), 1);
  };
}
