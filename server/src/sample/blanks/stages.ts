import { mix } from '@giftshop/contract/personalization/colour';
import { materials } from './finishes';
import { brighten, deepen, umber, white } from './paint/colour';
import { bend, box, wholeCanvas } from './paint/geometry';
import { rumples } from './paint/heights';
import type { Random } from './paint/random';
import { relief } from './paint/relief';
import { matte } from './paint/shaders';
import { fill, group, linear, place, radial, repeat } from './paint/svg';
import { timber, weave } from './paint/textures';
import { berries, eucalyptus, firBranch, gypsophila } from './props/greenery';
import { bead, bokeh, brass, confettiStar, fairyLights, looseBauble, pool } from './props/trinkets';
import type { BackdropId, backdrops } from './scenes';

interface Setting {
  backdrop: (typeof backdrops)[BackdropId];
  festive: boolean;
  random: Random;
}

/** Backgrounds are soft, so they are lit on a coarser grid than products. */
const backgroundDetail = 0.5;
const tableEdge = 700;

const wash = ({ backdrop }: Setting) =>
  fill(wholeCanvas, radial([0.36, 0.32, 0.95], [0, backdrop.lit], [1, backdrop.shaded]));

const eitherWay = (random: Random, ...content: string[]) =>
  group({ transform: random() < 0.5 ? 'matrix(-1 0 0 1 1000 0)' : 'scale(1)' }, ...content);

/** Sun through four panes. Nested faint shapes give the soft edge for far less than a blur costs. */
function windowLight({ backdrop, random }: Setting): string {
  const panes = (inset: number) =>
    repeat(4, (pane) =>
      box(
        (pane % 2) * 235 + inset,
        Math.floor(pane / 2) * 300 + inset,
        225 - inset * 2,
        290 - inset * 2,
        22 - inset,
      ),
    );
  return group(
    { transform: `translate(${random(-30, 60)} -90) skewY(15)`, opacity: backdrop.dark ? 0.06 : 0.46 },
    repeat(9, (step) => fill(panes(step * 2.6), white, 0.08 + step * 0.035)),
  );
}

const wall = (setting: Setting, bottom = 1000) =>
  wash(setting) +
  (setting.festive ? bokeh(setting.random, setting.backdrop.dark, bottom) : windowLight(setting));

function boughs({ festive, random }: Setting): string {
  if (!festive)
    return eitherWay(
      random,
      place(-50, -30, eucalyptus(random), 32),
      place(-40, 10, eucalyptus(random), 72, 0.85),
      place(1060, -20, eucalyptus(random), 140, 0.8),
    );
  return eitherWay(
    random,
    place(-70, 40, firBranch(random), 52, 0.9),
    place(-50, 0, firBranch(random), 10, 1.12),
    place(1070, -10, firBranch(random), 158, 1.08),
    place(random(110, 170), random(70, 110), berries(random)),
    fairyLights(bend([-10, 210], [200, 150], [370, -10]), random),
    fairyLights(bend([690, -10], [830, 150], [1010, 150]), random),
  );
}

function mantel(setting: Setting): string {
  const { festive, random } = setting;
  const sprig = festive ? firBranch : eucalyptus;
  return (
    wall(setting) +
    fill(box(0, 66, 1000, 70), linear('down', [0, umber, 0.34], [0.4, umber, 0.1], [1, umber, 0])) +
    timber(box(0, 0, 1000, 72), '#b98b5a', random) +
    fill(box(0, 62, 1000, 10), umber, 0.25) +
    place(-70, 20, sprig(random), 56, 0.95) +
    place(-40, 10, sprig(random), 4, 1.1) +
    place(1110, -30, sprig(random), 132, 0.85) +
    (festive
      ? place(130, 70, berries(random)) + fairyLights(bend([-10, 190], [240, 170], [470, -10]), random)
      : '')
  );
}

function table(setting: Setting): string {
  const { backdrop, festive, random } = setting;
  const top = box(0, tableEdge, 1000, 1000 - tableEdge);
  const surface = backdrop.dark
    ? timber(top, '#7d563a', random)
    : fill(top, linear('down', [0, mix(backdrop.shaded, '#f0e8dc', 0.7)], [1, '#faf6ef']));
  const props = festive
    ? place(-130, 830, firBranch(random), -22, 0.9) +
      place(1130, 1010, firBranch(random), 192, 0.85) +
      looseBauble(80, 890, 46, brass) +
      looseBauble(168, 948, 28, materials.red.colour)
    : place(-70, 700, eucalyptus(random), -62, 1.05) + place(-130, 960, eucalyptus(random), -4, 0.85);
  return (
    wall(setting, tableEdge) +
    fill(box(0, tableEdge - 50, 1000, 50), linear('down', [0, umber, 0], [1, umber, 0.07])) +
    surface +
    fill(
      box(0, tableEdge, 1000, 90),
      linear('down', [0, umber, backdrop.dark ? 0.45 : 0.04], [1, umber, 0]),
    ) +
    eitherWay(random, props)
  );
}

function satin({ backdrop, festive, random }: Setting): string {
  const cloth = mix(backdrop.lit, backdrop.shaded, backdrop.dark ? 0.35 : 0.3);
  const [phase, slant] = [random(0, 6), random(0.45, 0.85)];
  const drape = (x: number, y: number) => {
    const across = y + x * slant + 70 * Math.sin(x / 260 + phase) + 36 * Math.sin(y / 190 + phase * 2);
    const swell = 0.65 + 0.35 * Math.sin(x / 310 - y / 270 + phase);
    return swell * (42 * Math.exp(Math.sin(across / 58 + phase) - 1) + 6 * Math.sin(across / 27 + x / 170));
  };
  const pearl = (x: number, y: number, radius: number) =>
    pool(x + 6, y + 9, radius * 1.3, radius * 1.3, 0.35) + bead(x, y, radius, brighten('#efe6dc', 0.04));
  const props = festive
    ? place(-110, 1020, firBranch(random), -32, 0.92) +
      place(96, 900, berries(random)) +
      confettiStar(880, 880, random) +
      confettiStar(936, 790, random) +
      confettiStar(800, 946, random)
    : place(-70, 1050, gypsophila(random), -52, 0.95) + pearl(890, 890, 17) + pearl(838, 934, 12);
  return (
    fill(wholeCanvas, cloth) +
    relief(wholeCanvas, [drape], matte(cloth, 0.5), backgroundDetail) +
    eitherWay(random, props)
  );
}

function linen(setting: Setting): string {
  const { backdrop, festive, random } = setting;
  const sprig = festive ? firBranch : eucalyptus;
  const creases = relief(
    wholeCanvas,
    [rumples(random, 4, 30)],
    matte(deepen(backdrop.lit, 0.05)),
    backgroundDetail,
  );
  const trimmings = festive
    ? place(70, 70, berries(random)) +
      place(930, 940, berries(random)) +
      confettiStar(930, 70, random) +
      confettiStar(860, 42, random) +
      confettiStar(60, 930, random) +
      confettiStar(130, 966, random)
    : place(-60, 1070, gypsophila(random), -48, 0.7);
  return (
    wash(setting) +
    weave(wholeCanvas, backdrop.lit, 0.7) +
    creases +
    fill(wholeCanvas, linear('diagonal', [0, white, backdrop.dark ? 0.03 : 0.15], [0.6, white, 0])) +
    eitherWay(
      random,
      place(-90, 150, sprig(random), -24, 0.95),
      place(1090, 850, sprig(random), 152, 0.9),
      trimmings,
    )
  );
}

/** What a product hangs from, stands on or lies on, with the props of the scene's mood. */
export const stages = {
  hanging: (setting: Setting) => wall(setting) + boughs(setting),
  mantel,
  table,
  satin,
  linen,
} satisfies Record<string, (setting: Setting) => string>;
