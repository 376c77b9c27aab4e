import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { fir, sprig, starrySky, type Drawing } from './foliage';
import { dot, line, place, put, solid, times, twinkle, type Art } from './pen';

// The silhouettes come from game-icons.net (CC BY 3.0); their settings are drawn here.

let icons: Record<string, { body: string } | undefined> | undefined;

/** The icon as art from -50 to 50. The set is 6 MB, so it is read only when motifs are drawn. */
function silhouette(name: string): Art {
  const file = createRequire(import.meta.url).resolve('@iconify-json/game-icons/icons.json');
  icons ??= (JSON.parse(readFileSync(file, 'utf8')) as { icons: typeof icons }).icons;
  const d = / d="([^"]+)"/.exec(icons?.[name]?.body ?? '')?.[1];
  if (!d) throw new Error(`The icon set has no "${name}"`);
  return put([solid(d)], { x: -50, y: -50, scale: 0.195 });
}

const alone =
  (name: string): Drawing =>
  () =>
    put(silhouette(name), { scale: 0.96 });

const underStars =
  (name: string): Drawing =>
  ({ gold }) => [...put(silhouette(name), { y: 9, scale: 0.8 }), starrySky(gold)];

const amongFirs =
  (name: string): Drawing =>
  ({ green, gold }) => [
    solid(
      place(fir(6), { x: -41, y: 46, scale: 0.4 }) + place(fir(7), { x: 41, y: 46, scale: 0.36 }),
      green,
      0.75,
    ),
    ...put(silhouette(name), { y: 7, scale: 0.78 }),
    starrySky(gold),
  ];

const inSprigs =
  (name: string): Drawing =>
  ({ green, gold }) => [
    ...put(silhouette(name), { y: -11, scale: 0.76 }),
    ...put(sprig(green), { x: 2, y: 45, turn: -88, scale: 0.86 }),
    ...put(sprig(green), { x: -2, y: 45, turn: 88, scale: 0.86, flip: true }),
    solid(twinkle(-45, -8, 4) + twinkle(45, -14, 4), gold),
  ];

const overWaves =
  (name: string): Drawing =>
  ({ blue, gold }) => [
    ...put(silhouette(name), { y: -10, scale: 0.8 }),
    line(
      times(10, (crest) =>
        place('M0 0Q7 8 14 0', crest < 6 ? { x: -42 + crest * 14, y: 35 } : { x: -112 + crest * 14, y: 44 }),
      ),
      1.8,
      blue,
    ),
    solid(dot(-46, 18, 1.6) + dot(46, 12, 2) + dot(43, 22, 1.2), gold),
  ];

export const figures = {
  reindeer: amongFirs('deer'),
  snowman: underStars('snowman'),
  gingerbread: underStars('gingerbread-man'),
  'candy-canes': inSprigs('candy-canes'),
  penguin: amongFirs('penguin'),
  'polar-bear': underStars('polar-bear'),
  'ice-skate': underStars('ice-skate'),
  dove: underStars('peace-dove'),
  present: underStars('present'),
  'winter-fox': amongFirs('fox'),
  'snowy-owl': amongFirs('barn-owl'),
  fox: inSprigs('fox'),
  rabbit: inSprigs('rabbit'),
  squirrel: inSprigs('squirrel'),
  elephant: underStars('elephant'),
  dinosaur: underStars('diplodocus'),
  unicorn: underStars('unicorn'),
  koala: inSprigs('koala'),
  balloon: underStars('air-balloon'),
  cat: inSprigs('cat'),
  dog: inSprigs('sitting-dog'),
  hummingbird: inSprigs('hummingbird'),
  dragonfly: alone('dragonfly'),
  swan: underStars('swan'),
  feather: underStars('feather'),
  lotus: underStars('lotus'),
  'olive-branch': alone('olive'),
  sunflower: inSprigs('sunflower'),
  sailboat: overWaves('sailboat'),
  turtle: overWaves('sea-turtle'),
  seashell: overWaves('scallop'),
  anchor: overWaves('anchor'),
  compass: alone('compass'),
  tent: underStars('camping-tent'),
  bicycle: alone('dutch-bike'),
  guitar: underStars('guitar'),
  golf: inSprigs('golf-flag'),
  book: inSprigs('open-book'),
  teapot: inSprigs('teapot'),
  chef: inSprigs('chef-toque'),
  cupcake: underStars('cupcake'),
  rings: inSprigs('linked-rings'),
  mortarboard: inSprigs('graduate-cap'),
} satisfies Record<string, Drawing>;
