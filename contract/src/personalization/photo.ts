/** Below this many pixels on the short side of the crop, the shopper is warned about print quality. */
const minPrintPixels = 800;
const maxZoom = 8;

export interface Size {
  width: number;
  height: number;
}

export interface Crop {
  /** The point of the upright photo, from 0 to 1, that lies at the centre of the mask. */
  x: number;
  y: number;
  /** 1 just covers the mask. */
  zoom: number;
  /** Degrees clockwise. */
  rotation: number;
}

export const wholePhoto: Crop = { x: 0.5, y: 0.5, zoom: 1, rotation: 0 };

export interface PhotoValue {
  key: string;
  crop: Crop;
}

const photoValue = /^(\w[\w.-]{0,79})(?:#([\d.]{1,8}),([\d.]{1,8}),([\d.]{1,8}),(-?[\d.]{1,8}))?$/;

/** Reads `key` or `key#x,y,zoom,rotation`. */
export function parsePhotoValue(value: string): PhotoValue | null {
  const [, key, ...numbers] = photoValue.exec(value) ?? [];
  if (!key) return null;
  if (numbers[0] === undefined) return { key, crop: wholePhoto };
  const [x = NaN, y = NaN, zoom = NaN, rotation = NaN] = numbers.map(Number);
  const inRange = x <= 1 && y <= 1 && zoom >= 1 && zoom <= maxZoom && Math.abs(rotation) <= 360;
  return inRange ? { key, crop: { x, y, zoom, rotation } } : null;
}

export function formatPhotoValue({ key, crop }: PhotoValue): string {
  const write = ({ x, y, zoom, rotation }: Crop) =>
    [x, y, zoom, ((rotation % 360) + 360) % 360].map((part) => Number(part.toFixed(4))).join(',');
  return write(crop) === write(wholePhoto) ? key : `${key}#${write(crop)}`;
}

const clamp = (value: number, least: number, most: number) => Math.min(Math.max(value, least), most);

/** The nearest crop that leaves no gap in the mask, and the mask units that one pixel then covers. */
export function fitCrop(crop: Crop, photo: Size, mask: Size): { crop: Crop; scale: number } {
  const angle = (crop.rotation * Math.PI) / 180;
  const [cos, sin] = [Math.abs(Math.cos(angle)), Math.abs(Math.sin(angle))];
  const across = (mask.width * cos + mask.height * sin) / photo.width;
  const down = (mask.width * sin + mask.height * cos) / photo.height;
  const zoom = clamp(crop.zoom, 1, maxZoom);
  const scale = zoom * Math.max(across, down);
  const [marginX, marginY] = [across / scale / 2, down / scale / 2];
  return {
    scale,
    crop: {
      x: clamp(crop.x, marginX, 1 - marginX),
      y: clamp(crop.y, marginY, 1 - marginY),
      zoom,
      rotation: crop.rotation,
    },
  };
}

/** The crop after the photo is dragged by `dx`, `dy` in the mask's units. */
export function moveCrop(crop: Crop, dx: number, dy: number, photo: Size, mask: Size): Crop {
  const { crop: start, scale } = fitCrop(crop, photo, mask);
  const angle = (crop.rotation * Math.PI) / 180;
  const x = start.x - (dx * Math.cos(angle) + dy * Math.sin(angle)) / scale / photo.width;
  const y = start.y - (dy * Math.cos(angle) - dx * Math.sin(angle)) / scale / photo.height;
  return fitCrop({ ...start, x, y }, photo, mask).crop;
}

export function isLowPrintQuality(crop: Crop, photo: Size, mask: Size): boolean {
  const { scale } = fitCrop(crop, photo, mask);
  return Math.round(Math.min(mask.width, mask.height) / scale) < minPrintPixels;
}
