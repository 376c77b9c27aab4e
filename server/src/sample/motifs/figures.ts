import { pathsOf } from '../../modules/personalization/option-art/icons';
import { repeat } from '../blanks/paint/svg';
import { fir, sprig, starrySky, type Drawing, type Palette } from './foliage';
import { dot, line, place, put, solid, twinkle, type Art } from './pen';

// The silhouettes come from game-icons.net (CC BY 3.0); their settings are drawn here.

/** The icon as art from -50 to 50. */
function silhouette(name: string, colour: string): Art {
  const [d] = pathsOf('game-icons', name);
  if (!d) throw new Error(`The icon set has no "${name}"`);
  return put([solid(d, colour)], { x: -50, y: -50, scale: 0.195 });
}

type Setting = (figure: Art, palette: Palette) => Art;

/** Draws the named icon in a setting. `tint` is its colour where there is more than one ink. */
const set =
  (setting: Setting) =>
  (name: string, tint: keyof Palette = 'deep'): Drawing =>
  (palette) =>
    setting(silhouette(name, palette[tint]), palette);

const alone = set((figure) => put(figure, { scale: 0.96 }));

const underStars = set((figure, { gold }) => [...put(figure, { y: 9, scale: 0.8 }), starrySky(gold)]);

const amongFirs = set((figure, { green, gold }) => [
  solid(
    place(fir(6), { x: -41, y: 46, scale: 0.4 }) + place(fir(7), { x: 41, y: 46, scale: 0.36 }),
    green,
    0.75,
  ),
  ...put(figure, { y: 7, scale: 0.78 }),
  starrySky(gold),
]);

const inSprigs = set((figure, { green, gold }) => [
  ...put(figure, { y: -11, scale: 0.76 }),
  ...put(sprig(green), { x: 2, y: 45, turn: -88, scale: 0.86 }),
  ...put(sprig(green), { x: -2, y: 45, turn: 88, scale: 0.86, flip: true }),
  solid(twinkle(-45, -8, 4) + twinkle(45, -14, 4), gold),
]);

const crests = (count: number, y: number) =>
  repeat(count, (crest) => place('M0 0Q7 8 14 0', { x: (crest - count / 2) * 14, y }));

const overWaves = set((figure, { blue, gold }) => [
  ...put(figure, { y: -10, scale: 0.8 }),
  line(crests(6, 35) + crests(4, 44), 1.8, blue),
  solid(dot(-46, 18, 1.6) + dot(46, 12, 2) + dot(43, 22, 1.2), gold),
]);

export const figures = {
  reindeer: amongFirs('deer', 'rust'),
  snowman: underStars('snowman', 'blue'),
  gingerbread: underStars('gingerbread-man', 'rust'),
  'candy-canes': inSprigs('candy-canes', 'berry'),
  penguin: amongFirs('penguin'),
  'polar-bear': underStars('polar-bear', 'blue'),
  'ice-skate': underStars('ice-skate', 'berry'),
  dove: underStars('peace-dove', 'blue'),
  present: underStars('present', 'berry'),
  'winter-fox': amongFirs('fox', 'rust'),
  'snowy-owl': amongFirs('barn-owl', 'rust'),
  fox: inSprigs('fox', 'rust'),
  rabbit: inSprigs('rabbit', 'rust'),
  squirrel: inSprigs('squirrel', 'rust'),
  elephant: underStars('elephant', 'blue'),
  dinosaur: underStars('diplodocus'),
  unicorn: underStars('unicorn', 'rose'),
  koala: inSprigs('koala'),
  balloon: underStars('air-balloon', 'berry'),
  cat: inSprigs('cat'),
  dog: inSprigs('sitting-dog', 'rust'),
  hummingbird: inSprigs('hummingbird'),
  dragonfly: alone('dragonfly', 'blue'),
  swan: underStars('swan', 'blue'),
  feather: underStars('feather', 'blue'),
  lotus: underStars('lotus', 'rose'),
  'olive-branch': alone('olive'),
  sunflower: inSprigs('sunflower', 'gold'),
  sailboat: overWaves('sailboat', 'berry'),
  turtle: overWaves('sea-turtle'),
  seashell: overWaves('scallop', 'rose'),
  anchor: overWaves('anchor'),
  compass: alone('compass'),
  tent: underStars('camping-tent', 'rust'),
  bicycle: alone('dutch-bike', 'berry'),
  guitar: underStars('guitar', 'rust'),
  golf: inSprigs('golf-flag'),
  book: inSprigs('open-book'),
  teapot: inSprigs('teapot', 'blue'),
  chef: inSprigs('chef-toque'),
  cupcake: underStars('cupcake', 'rose'),
  rings: inSprigs('linked-rings', 'gold'),
  mortarboard: inSprigs('graduate-cap'),
} satisfies Record<string, Drawing>;
