import type { Design } from './design';
import { canvasSize } from './limits';
import type { Box } from './engine/shapes';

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
export function closeUpOf({ areas }: Design, aspect: number): Box {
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
