import type { Mask } from '../design';
import { type Crop, fitCrop, type Size } from '../photo';
import { type Box, group, round, type Shape } from './shapes';

/** An upright photo, and where the renderer finds it. */
export interface Photo extends Size {
  href: string;
}

export function maskPath(mask: Mask, { x, y, width, height }: Box): string {
  const at = (across: number, down: number) =>
    `${round(x + (across - 0.5) * width)} ${round(y + (down - 0.5) * height)}`;
  const arc = (across: number, down: number) => `A${round(across * width)} ${round(down * height)} 0 0 1 `;
  switch (mask) {
    case 'rect':
      return `M${at(0, 0)}L${at(1, 0)}L${at(1, 1)}L${at(0, 1)}Z`;
    case 'ellipse':
      return `M${at(0, 0.5)}${arc(0.5, 0.5)}${at(1, 0.5)}${arc(0.5, 0.5)}${at(0, 0.5)}Z`;
    case 'arch': {
      const rise = Math.min(width / 2 / height, 1);
      return `M${at(0, 1)}L${at(0, rise)}${arc(0.5, rise)}${at(1, rise)}L${at(1, 1)}Z`;
    }
    case 'rounded': {
      const radius = Math.min(width, height) * 0.09;
      const [u, v] = [radius / width, radius / height];
      const corner = arc(u, v);
      return `M${at(u, 0)}L${at(1 - u, 0)}${corner}${at(1, v)}L${at(1, 1 - v)}${corner}${at(1 - u, 1)}L${at(u, 1)}${corner}${at(0, 1 - v)}L${at(0, v)}${corner}${at(u, 0)}Z`;
    }
    case 'heart':
      return [
        `M${at(0.5, 1)}`,
        `C${at(0.22, 0.78)} ${at(0, 0.58)} ${at(0, 0.31)}`,
        `C${at(0, 0.12)} ${at(0.12, 0)} ${at(0.27, 0)}`,
        `C${at(0.38, 0)} ${at(0.46, 0.06)} ${at(0.5, 0.16)}`,
        `C${at(0.54, 0.06)} ${at(0.62, 0)} ${at(0.73, 0)}`,
        `C${at(0.88, 0)} ${at(1, 0.12)} ${at(1, 0.31)}`,
        `C${at(1, 0.58)} ${at(0.78, 0.78)} ${at(0.5, 1)}Z`,
      ].join('');
  }
}

/** Gives a function that cuts shapes to the mask. */
export function maskOf(mask: Mask, box: Box, id: string): (content: readonly Shape[]) => Shape[] {
  const clip: Shape = {
    tag: 'clipPath',
    attributes: { id },
    children: [{ tag: 'path', attributes: { d: maskPath(mask, box) } }],
  };
  const definition: Shape = { tag: 'defs', attributes: {}, children: [clip] };
  const clipped = { clipPath: `url(#${id})` };
  return (content) => [definition, group(clipped, content)];
}

export function drawPhoto(photo: Photo, wanted: Crop, box: Box): Shape {
  const { crop, scale } = fitCrop(wanted, photo, box);
  const [width, height] = [photo.width * scale, photo.height * scale];
  return group({ transform: `translate(${box.x} ${box.y}) rotate(${crop.rotation})` }, [
    {
      tag: 'image',
      attributes: {
        href: photo.href,
        x: round(-crop.x * width),
        y: round(-crop.y * height),
        width: round(width),
        height: round(height),
        preserveAspectRatio: 'none',
      },
    },
  ]);
}
