import { drawings } from './drawings';
import { materials } from './finishes';
import { isDark } from './paint/colour';
import { seeded } from './paint/random';
import { sharedDrawing } from './paint/shared';
import { backdrops, type BackdropId } from './scenes';
import { shapes, type ShapeId } from './shapes';
import { stages } from './stages';

const isShape = (id: string): id is ShapeId => Object.hasOwn(shapes, id);
const isBackdrop = (id: string): id is BackdropId => Object.hasOwn(backdrops, id);

function accentFor(colour: string, backdrop: BackdropId, festive: boolean): string {
  if (backdrops[backdrop].dark || isDark(colour)) return '#c9a45c';
  return festive ? materials.red.colour : '#5f7d68';
}

/** A blank's base and, if it has one, its lighting, as SVG content. None where the key names no blank. */
export function composeBlank(key: string): string[] {
  const [, shape = '', finishId, mood, backdrop = ''] =
    /^([a-z-]+)\/([a-z-]+)\/(festive|everyday)-([a-z]+)$/.exec(key) ?? [];
  if (!isShape(shape) || !isBackdrop(backdrop)) return [];
  const colour = shapes[shape].finishes.find(({ id }) => id === finishId)?.colour;
  if (!colour) return [];

  const festive = mood === 'festive';
  // The seed does not hold the finish, so a change of colour moves no fold.
  const { stage, body, lighting } = drawings[shape]({
    colour,
    accent: accentFor(colour, backdrop, festive),
    festive,
    random: seeded(shape),
  });
  const sceneKey = `${stage} ${backdrop} ${mood}`;
  const scene = sharedDrawing(sceneKey, 'opaque', () =>
    stages[stage]({ backdrop: backdrops[backdrop], festive, random: seeded(sceneKey) }),
  );
  return lighting ? [scene + body, lighting] : [scene + body];
}
