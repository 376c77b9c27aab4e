import { useRef } from 'react';
import { rowsInBlock } from './blocks';
import type { KeepPlace } from './useKeptPlace';

/** The row at the top of the screen. */
interface Place {
  block: number;
  row: number;
  cardId: string | undefined;
  columns: number;
  y: number;
  offset: number;
}

/**
 * In a browser FlashList would correct from the last offset that it heard of, and so jerk a moving list.
 * This also follows a gift into another number of columns, as when the phone is turned.
 */
export const useKeptPlace: KeepPlace = (list, blocks, columns) => {
  const kept = useRef<Place>(undefined);

  function yOf(block: number, row: number) {
    const { y = 0, height = 0 } = list.current?.getLayout(block) ?? {};
    return y + (height * row) / rowsInBlock;
  }

  function placeAt(offset: number): Place | undefined {
    const top = offset - (list.current?.getFirstItemOffset() ?? 0);
    const block = list.current?.getFirstVisibleIndex() ?? 0;
    const [cards, layout] = [blocks[block], list.current?.getLayout(block)];
    if (top <= 0 || !cards || !layout) return undefined;
    const row = Math.floor(((top - layout.y) / layout.height) * rowsInBlock);
    const card = cards === 'interlude' ? blocks[block + 1]?.[0] : cards[row * columns];
    return {
      block,
      row,
      cardId: typeof card === 'object' ? card.id : undefined,
      columns,
      y: yOf(block, row),
      offset,
    };
  }

  function inOtherColumns({ cardId }: Place) {
    for (const [block, cards] of blocks.entries()) {
      const at = cards === 'interlude' ? -1 : cards.findIndex(({ id }) => id === cardId);
      if (at >= 0) return { block, row: Math.floor(at / columns) };
    }
    return undefined;
  }

  function returnToPlace() {
    const was = kept.current;
    const now = was && (was.columns === columns ? was : inOtherColumns(was));
    if (!now || !blocks[now.block]) return;
    const y = yOf(now.block, now.row);
    if (now === was && Math.abs(y - was.y) < 1) return;
    const scroller = list.current?.getScrollableNode() as HTMLElement;
    // A list that has just become shorter has already lost its offset.
    const offset = (now === was ? scroller.scrollTop : was.offset) + y - was.y;
    scroller.scrollTop = offset;
    kept.current = { ...was, ...now, columns, y, offset };
  }

  return {
    maintainVisibleContentPosition: { disabled: true },
    onScroll: ({ nativeEvent }) => void (kept.current = placeAt(nativeEvent.contentOffset.y)),
    onCommitLayoutEffect: returnToPlace,
  };
};
