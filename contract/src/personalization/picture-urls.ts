import type { Artwork } from './schemas';

export const pictureWidths = [200, 400, 600, 1000] as const;
export type PictureWidth = (typeof pictureWidths)[number];

/** `detail` is a close-up. `base` is `front` without the slots that "Shop for someone" fills. */
export const pictureViews = ['front', 'detail', 'base'] as const;
export type PictureView = (typeof pictureViews)[number];

export const blankLayers = ['blank', 'lighting'] as const;
export type BlankLayer = (typeof blankLayers)[number];

/** Marks the preset's entries in a picture's query string. */
export const presetPrefix = '_';

// A page of cards has hundreds of these, and most need no escape.
const encode = (text: string) =>
  /^[\w/-]*$/.test(text)
    ? text
    : encodeURIComponent(text).replace(/%20|%2F/g, (escape) => (escape === '%20' ? '+' : '/'));

const parameter = (name: string, value: string) => `${encode(name)}=${encode(value)}`;

/** The address says all that the picture shows, so a list needs no query to give it and it never changes. */
export function pictureUrl(artwork: Artwork, view: PictureView = 'front', width: PictureWidth = 400): string {
  const preset = Object.keys(artwork.preset)
    .sort()
    .map((key) => parameter(presetPrefix + key, artwork.preset[key] ?? ''));
  const query = [parameter('design', artwork.designId), parameter('blank', artwork.blank), ...preset];
  return `/api/v1/pictures/${view}/${width}?${query.join('&')}`;
}

/** A style's gallery. */
export function pictureUrls(artwork: Artwork): string[] {
  return [pictureUrl(artwork, 'front', 1000), pictureUrl(artwork, 'detail', 1000)];
}

/** The layers below and above the vector art of a preview. */
export function layerUrl(blank: string, layer: BlankLayer, width: PictureWidth = 1000): string {
  return `/api/v1/layers/${layer}/${width}?${parameter('blank', blank)}`;
}
