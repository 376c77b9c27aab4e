import { drawings } from './drawings';
import { materials } from './finishes';
import { isDark } from './paint/colour';
import { seeded } from './paint/random';
import { backdrops, type BackdropId } from './scenes';
import { shapes, type ShapeId } from './shapes';
import { stages } from './stages';

const isShape = (id: string): id is ShapeId => Object.hasOwn(shapes, id);
const isBackdrop = (id: string): id is BackdropId => Object.hasOwn(backdrops, id);

function accentFor(colour: string, backdrop: BackdropId, festive: boolean): string {
  if (backdrops[backdrop].dark || isDark(colour)) return '#c9a45c';
  return festive ? materials.red.colour : '#5f7d68';
}

/** The layers of a blank as SVG content, or null where the key names no blank. */
export async function composeBlank(key: string): Promise<{ base: string; lighting?: string } | null> {
  const [, shape = '', finishId, mood, backdrop = ''] =
    /^([a-z-]+)\/([a-z-]+)\/(festive|everyday)-([a-z]+)$/.exec(key) ?? [];
  if (!isShape(shape) || !isBackdrop(backdrop)) return null;
  const colour = shapes[shape].finishes.find(({ id }) => id === finishId)?.colour;

  if (!colour) return null;

  const festive = mood === 'festive';
  // Neither seed holds the finish, so a change of colour moves no fold and no prop.
  const { stage, body, lighting } = await drawings[shape]({
    colour,
    accent: accentFor(colour, backdrop, festive),
    festive,
    random: seeded(shape),
  });
  const scene = await stages[stage]({
    backdrop: backdrops[backdrop],
    festive,
    random: seeded(shape + backdrop),
  });
  return { base: scene + body, lighting };
}
