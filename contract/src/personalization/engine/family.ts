import type { SlotOf } from '../design';
import type { TextBox } from './lettering';
import type { Box } from './shapes';

export interface MemberPlace {
  text: TextBox;
  motif: Box;
}

/** Members stand in one row until their cells would get narrower than this share of their height. */
const slimmestCell = 0.3;

function grid(slot: SlotOf<'family'>, count: number): MemberPlace[] {
  const slimmest = slot.motif ? slimmestCell : 2.4;
  let rows = 1;
  while (rows < count && slot.width / Math.ceil(count / rows) / (slot.height / rows) < slimmest) rows++;
  const columns = Math.ceil(count / rows);
  rows = Math.ceil(count / columns);
  const height = slot.height / rows;
  const width = Math.min(slot.width / columns, slot.motif ? Math.max(height, slot.size * 4) : Infinity);
  const textHeight = slot.motif ? Math.min(slot.size * 1.15, height * 0.3) : height * 0.9;
  const motifHeight = slot.motif ? Math.min(height * 0.94 - textHeight, width * 1.9) : 0;

  return Array.from({ length: count }, (_, index) => {
    const row = Math.floor(index / columns);
    const inRow = Math.min(columns, count - row * columns);
    const x = slot.x + ((index % columns) - (inRow - 1) / 2) * width;
    const y = slot.y + (row - (rows - 1) / 2) * height;
    return {
      motif: { x, y: y - textHeight / 2, width: width * 0.96, height: motifHeight },
      text: { x, y: y + motifHeight / 2, width: width * 0.9, height: textHeight, size: slot.size },
    };
  });
}

function list(slot: SlotOf<'family'>, count: number): MemberPlace[] {
  const columns = count > 4 && slot.width > slot.height * 1.2 ? 2 : 1;
  const rows = Math.ceil(count / columns);
  const height = Math.min(slot.height / rows, slot.size * 1.5);
  const width = slot.width / columns;
  const motifWidth = slot.motif ? Math.min(height, width * 0.3) : 0;

  return Array.from({ length: count }, (_, index) => {
    const x = slot.x + (Math.floor(index / rows) - (columns - 1) / 2) * width;
    const y = slot.y + ((index % rows) - (rows - 1) / 2) * height;
    const align = slot.motif ? 'left' : 'center';
    return {
      motif: { x: x - (width - motifWidth) / 2, y, width: motifWidth * 0.76, height: height * 0.86 },
      text: {
        x: x + motifWidth / 2,
        y,
        width: (width - motifWidth) * 0.96,
        height: height * 0.92,
        size: slot.size,
        align,
      },
    };
  });
}

export function placeMembers(slot: SlotOf<'family'>, count: number): MemberPlace[] {
  return slot.arrangement === 'grid' ? grid(slot, count) : list(slot, count);
}
