import type { Design } from './design';
import { CANVAS } from './limits';
import type { Box } from './engine/shapes';

export const wholeCanvas: Box = { x: CANVAS / 2, y: CANVAS / 2, width: CANVAS, height: CANVAS };

/** Slides a view back onto the canvas. */
export function onCanvas(view: Box): Box {
  const within = (centre: number, length: number) =>
    Math.min(Math.max(centre, length / 2), CANVAS - length / 2);
  return { ...view, x: within(view.x, view.width), y: within(view.y, view.height) };
}

const MARGIN = 1.16;
/** Any closer, and the blank's pixels would show. */
const NARROWEST = 320;

/** A view of all the print areas, `aspect` times as wide as high unless the canvas is too narrow for that. */
export function closeUpOf({ areas }: Design, aspect: number): Box {
  const edges = areas.map(({ x, y, width, height, rotation }) => {
    const angle = (rotation * Math.PI) / 180;
    const [cos, sin] = [Math.abs(Math.cos(angle)), Math.abs(Math.sin(angle))];
    const [across, down] = [(width * cos + height * sin) / 2, (width * sin + height * cos) / 2];
    return { xs: [x - across, x + across], ys: [y - down, y + down] };
  });
  const span = (points: number[]) => {
    const [least, most] = [Math.min(...points), Math.max(...points)];
    return { centre: (least + most) / 2, length: (most - least) * MARGIN };
  };
  const across = span(edges.flatMap(({ xs }) => xs));
  const down = span(edges.flatMap(({ ys }) => ys));
  const height = Math.min(CANVAS, Math.max(down.length, Math.max(across.length, NARROWEST) / aspect));
  return onCanvas({ x: across.centre, y: down.centre, width: Math.min(CANVAS, height * aspect), height });
}
