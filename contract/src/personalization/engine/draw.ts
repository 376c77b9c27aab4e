import type { Design, Motif, PrintArea, Slot } from '../design';
import { type Ink, inkOf, plainInk } from '../inks';
import { parsePhotoValue } from '../photo';
import { defaultInk, exampleOf, fill, keysOf, membersOf, motifIdOf } from '../template';
import type { DesignValues } from '../values';
import { placeMembers } from './family';
import { drawPhoto, masked, type Photo } from './masks';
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
  const candidates = [template, ...keysOf(template).map((key) => `{${key}}`), '{ink}'];
  return candidates.map((candidate) => inkOf(fill(candidate, values) ?? '')).find(Boolean) ?? plainInk;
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
    return content ? masked(slot.mask, slot, id, content) : [];
  }

  const d = inscribe(slot, area, values, supplies.fonts)
    .map(({ lettering }) => lettering.d)
    .join('');
  const extent = slot.kind === 'arc' ? { ...area, x: 0, y: 0 } : slot;
  const text = d
    ? withInk(ink, extent, id, (paint) => ({ tag: 'path', attributes: { d, fill: paint } }))
    : [];
  if (slot.kind !== 'family') return text;
  const members = membersOf(slot, values);
  const motifs = placeMembers(slot, members.length).flatMap((place, index) =>
    motifAt(members[index]?.motif, place.motif, `${id}m${index}`),
  );
  return [...motifs, ...text];
}

const isLettering = (slot: Slot) => slot.kind === 'text' || slot.kind === 'arc' || slot.kind === 'monogram';

/** One print area, upright and centred on 0,0, as the workshop makes it. */
export function drawArea(area: PrintArea, values: DesignValues, supplies: Supplies): Shape[] {
  const prefix = supplies.idPrefix ?? 'art';
  const slots = area.slots.map((slot, index) =>
    group({}, drawSlot(slot, area, values, supplies, `${prefix}s${index}`)),
  );
  // Lettering never leaves its area, and a mask costs more to draw than the lettering does.
  if (area.slots.every(isLettering)) return slots;
  return masked(area.shape, { ...area, x: 0, y: 0 }, `${prefix}area`, group({}, slots));
}

/** The vector layer of a product picture, on the canvas. */
export function drawDesign(design: Design, values: DesignValues, supplies: Supplies): Shape[] {
  return design.areas.map((area, index) =>
    group(
      { transform: `translate(${area.x} ${area.y}) rotate(${area.rotation})` },
      drawArea(area, values, { ...supplies, idPrefix: `${supplies.idPrefix ?? 'art'}a${index}` }),
    ),
  );
}
