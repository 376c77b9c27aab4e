import type { Design, Motif, PrintArea, Slot } from '../design';
import { type Ink, inkOf, plainInk } from '../inks';
import { parsePhotoValue } from '../photo';
import { defaultInk, exampleOf, fill, keysOf, keysReadBy, membersOf, motifIdOf } from '../template';
import type { DesignValues } from '../values';
import { placeMembers } from './family';
import { drawPhoto, maskOf, type Photo } from './masks';
import { drawMotif, withInk } from './paint';
import type { Fonts } from './run';
import { type Box, group, type Shape } from './shapes';
import { inscribe } from './text-slots';

/** Whatever is not loaded yet is left out of the drawing; `needsOf` says what to load. */
export interface Supplies {
  fonts: Fonts;
  motifs: Readonly<Record<string, Motif | undefined>>;
  /** By media key. */
  photos?: Readonly<Record<string, Photo | undefined>>;
  /** Starts the ids of gradients and masks, which must be unique within a web page. */
  idPrefix?: string;
}

/** An option that only the shop knows, such as the material "Oak", falls back to the style's ink. */
function inkFor(template = defaultInk, values: DesignValues): Ink {
  const inkIn = (candidate: string) => inkOf(fill(candidate, values) ?? '');
  return (
    inkIn(template) ?? [...keysOf(template), 'ink'].map((key) => inkIn(`{${key}}`)).find(Boolean) ?? plainInk
  );
}

function drawSlot(
  slot: Slot,
  area: PrintArea,
  values: DesignValues,
  supplies: Supplies,
  id: string,
): Shape[] {
  const ink = inkFor(slot.kind === 'photo' ? undefined : slot.ink, values);
  const motifAt = (template: string | undefined, box: Box, motifId: string, fit?: typeof Math.max) => {
    const motif = supplies.motifs[motifIdOf(template, values) ?? ''];
    return motif?.paths ? [drawMotif(motif, box, ink, motifId, fit)] : [];
  };

  if (slot.kind === 'motif') return motifAt(slot.motif, slot, id);
  if (slot.kind === 'photo') {
    const value = parsePhotoValue(fill(slot.photo, values) ?? '');
    const photo = value && supplies.photos?.[value.key];
    const [content] = photo
      ? [drawPhoto(photo, value.crop, slot)]
      : motifAt(exampleOf(slot, values), slot, `${id}e`, Math.max);
    return content ? maskOf(slot.mask, slot, id)([content]) : [];
  }

  const outlines = inscribe(slot, area, values, supplies.fonts).flatMap(({ lettering }) => lettering.d || []);
  const extent = slot.kind === 'arc' ? { ...area, x: 0, y: 0 } : slot;
  const write = (paint: string) =>
    outlines.map((d): Shape => ({ tag: 'path', attributes: { d, fill: paint } }));
  const text = outlines.length > 0 ? withInk(ink, extent, id, write) : [];
  if (slot.kind !== 'family') return text;
  const members = membersOf(slot, values);
  const motifs = placeMembers(slot, members.length).flatMap((place, index) =>
    motifAt(members[index]?.motif, place.motif, `${id}m${index}`),
  );
  return [...motifs, ...text];
}

const isLettering = (slot: Slot) => slot.kind === 'text' || slot.kind === 'arc' || slot.kind === 'monogram';

/** Gives the very same shape until a value that the slot reads has changed, so that renderers can skip it too. */
function prepareSlot(slot: Slot, area: PrintArea, supplies: Supplies, id: string) {
  let keys: string[] | undefined;
  let last: { values: DesignValues; shape: Shape } | undefined;
  return (values: DesignValues): Shape => {
    if (!last || (keys ??= keysReadBy(slot)).some((key) => values[key] !== last?.values[key]))
      last = { values, shape: group({}, drawSlot(slot, area, values, supplies, id)) };
    return last.shape;
  };
}

function prepareArea(area: PrintArea, supplies: Supplies, id: string) {
  const slots = area.slots.map((slot, index) => prepareSlot(slot, area, supplies, `${id}s${index}`));
  const drawSlots = (values: DesignValues) => slots.map((draw) => draw(values));
  // Lettering never leaves its area, and a mask costs more to draw than the lettering does.
  if (area.slots.every(isLettering)) return drawSlots;
  const masked = maskOf(area.shape, { ...area, x: 0, y: 0 }, `${id}area`);
  return (values: DesignValues) => masked(drawSlots(values));
}

/** One print area, upright and centred on 0,0, as the workshop makes it. */
export const drawArea = (area: PrintArea, values: DesignValues, supplies: Supplies): Shape[] =>
  prepareArea(area, supplies, supplies.idPrefix ?? 'art')(values);

/** For drawing one design again and again: each call redraws only the slots whose values differ. */
export function prepareDesign(design: Design, supplies: Supplies): (values: DesignValues) => Shape[] {
  const areas = design.areas.map((area, index) => ({
    place: { transform: `translate(${area.x} ${area.y}) rotate(${area.rotation})` },
    draw: prepareArea(area, supplies, `${supplies.idPrefix ?? 'art'}a${index}`),
  }));
  return (values) => areas.map(({ place, draw }) => group(place, draw(values)));
}

/** The vector layer of a product picture, on the canvas. */
export const drawDesign = (design: Design, values: DesignValues, supplies: Supplies): Shape[] =>
  prepareDesign(design, supplies)(values);
