import type { Design, PrintArea, Slot } from './design';
import { placeMembers } from './engine/family';
import type { TextBox } from './engine/lettering';
import type { Box } from './engine/shapes';
import { canvasSize } from './limits';
import { keysOf, membersOf } from './template';
import type { DesignValues } from './values';

export const wholeCanvas: Box = {
  x: canvasSize / 2,
  y: canvasSize / 2,
  width: canvasSize,
  height: canvasSize,
};

/** Slides a view back onto the canvas. */
export function onCanvas(view: Box): Box {
  const within = (centre: number, length: number) =>
    Math.min(Math.max(centre, length / 2), canvasSize - length / 2);
  return { ...view, x: within(view.x, view.width), y: within(view.y, view.height) };
}

const margin = 1.16;
/** Any closer, and the blank's pixels would show. */
const narrowest = 320;

/** A view of all the print areas, `aspect` times as wide as high unless the canvas is too narrow for that. */
export function closeUpOf({ areas }: { areas: (Box & Pick<PrintArea, 'rotation'>)[] }, aspect: number): Box {
  const edges = areas.map(({ x, y, width, height, rotation }) => {
    const angle = (rotation * Math.PI) / 180;
    const [cos, sin] = [Math.abs(Math.cos(angle)), Math.abs(Math.sin(angle))];
    const [across, down] = [(width * cos + height * sin) / 2, (width * sin + height * cos) / 2];
    return { xs: [x - across, x + across], ys: [y - down, y + down] };
  });
  const span = (points: number[]) => {
    const [least, most] = [Math.min(...points), Math.max(...points)];
    return { centre: (least + most) / 2, length: (most - least) * margin };
  };
  const across = span(edges.flatMap(({ xs }) => xs));
  const down = span(edges.flatMap(({ ys }) => ys));
  const height = Math.min(canvasSize, Math.max(down.length, Math.max(across.length, narrowest) / aspect));
  return onCanvas({ x: across.centre, y: down.centre, width: Math.min(canvasSize, height * aspect), height });
}

/** Where a slot writes the value of `key` on straight lines. */
function textBoxOf(slot: Slot, key: string, values: DesignValues): TextBox | undefined {
  if (slot.kind === 'text' || slot.kind === 'monogram')
    return keysOf(slot.text).includes(key) ? slot : undefined;
  if (slot.kind !== 'family') return undefined;
  // The member has its place before its first letter.
  const members = membersOf(slot, { ...values, [key]: key });
  return placeMembers(slot, members.length)[members.findIndex(({ text }) => keysOf(text).includes(key))]
    ?.text;
}

/** In a strip above the keyboard, text can be proofread if about this many lines of it fill the height. */
const readableLines = 7;

/** The close-up, moved in on the text of `key` if that would be too small to proofread. */
export function readingViewOf(design: Design, aspect: number, key: string, values: DesignValues): Box {
  const whole = closeUpOf(design, aspect);
  for (const { x, y, rotation, slots } of design.areas) {
    const box = slots.map((slot) => textBoxOf(slot, key, values)).find(Boolean);
    if (!box) continue;
    const angle = (rotation * Math.PI) / 180;
    const text = {
      x: x + box.x * Math.cos(angle) - box.y * Math.sin(angle),
      y: y + box.x * Math.sin(angle) + box.y * Math.cos(angle),
      width: box.width,
      height: Math.max(box.height, (box.size * readableLines) / margin),
      rotation,
    };
    const closer = closeUpOf({ areas: [text] }, aspect);
    // A small gain is not worth losing sight of the rest.
    if (closer.height > whole.height * 0.7) continue;
    // Spare width goes to the text's neighbours rather than to the product's edge.
    const spare = Math.max(0, closer.width / margin - Math.hypot(box.width, box.height)) / 2;
    return onCanvas({ ...closer, x: text.x + Math.min(Math.max(x - text.x, -spare), spare) });
  }
  return whole;
}
