import type { ProductCard as Card } from '@giftshop/contract/catalog/schemas';

/** One item of the grid's list. */
export type Block = Card[] | 'interlude';

/** The list renders and measures itself for each item that it recycles, so an item holds several rows. */
export const rowsInBlock = 3;
const blocksBeforeInterlude = 2;

export function inBlocks(cards: Card[], columns: number): Block[] {
  const size = columns * rowsInBlock;
  return Array.from({ length: Math.ceil(cards.length / size) }, (_, at) =>
    cards.slice(at * size, (at + 1) * size),
  );
}

/** A short list has it at its end, where no last card or two would seem to belong to it. */
export function withInterlude(blocks: Block[], goesOn: boolean): Block[] {
  if (blocks.length === 0) return blocks;
  const at = goesOn || blocks.length > blocksBeforeInterlude + 1 ? blocksBeforeInterlude : blocks.length;
  return [...blocks.slice(0, at), 'interlude', ...blocks.slice(at)];
}
