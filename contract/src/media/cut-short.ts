const jpeg = { start: [0xff, 0xd8], scan: [0xff, 0xda], end: [0xff, 0xd9] };
const png = { start: [0x89, 0x50, 0x4e, 0x47], end: [0x49, 0x45, 0x4e, 0x44, 0xae, 0x42, 0x60, 0x82] };

const standsAt = (bytes: Uint8Array, at: number, mark: number[]) =>
  mark.every((byte, offset) => bytes[at + offset] === byte);

/** The end need not be the last bytes: phones append videos and depth maps. */
function holds(bytes: Uint8Array, mark: number[], from = 0): boolean {
  const last = mark.at(-1) ?? 0;
  for (let at = bytes.indexOf(last, from); at >= 0; at = bytes.indexOf(last, at + 1))
    if (standsAt(bytes, at + 1 - mark.length, mark)) return true;
  return false;
}

/** Skips the segments before a JPEG's pixels, which can hold a thumbnail with an end of its own. */
function scanOf(bytes: Uint8Array): number {
  let at = jpeg.start.length;
  while (bytes[at] === 0xff && !standsAt(bytes, at, jpeg.scan))
    at += bytes[at + 1] === 0xff ? 1 : 2 + (bytes[at + 2] ?? 0) * 256 + (bytes[at + 3] ?? 0);
  return at;
}

/** Decoders leave the missing part of such a photo blank, and compressing it would hide that from the server. */
export function isCutShort(bytes: Uint8Array): boolean {
  if (standsAt(bytes, 0, jpeg.start)) return !holds(bytes, jpeg.end, scanOf(bytes));
  return standsAt(bytes, 0, png.start) && !holds(bytes, png.end);
}
