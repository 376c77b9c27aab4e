import { createElement, useEffect } from 'react';
import { View, type ViewProps } from 'react-native';
import type { ListKeys } from './useListKeys';

const Cell = (props: ViewProps) => createElement(View, { ...props, testID: 'list-cell' });
const cellSelector = '[data-testid=list-cell]';

/** Tab follows the page's order, in which a recycled cell keeps its old place. The focused one may not move. */
function sortAround(focused: Element): void {
  const own = focused.closest<HTMLElement>(cellSelector);
  if (!own?.parentElement) return;
  const cells = [...own.parentElement.children] as HTMLElement[];
  const sorted = [...cells].sort((a, b) => a.offsetTop - b.offsetTop);
  if (sorted.every((cell, place) => cell === cells[place])) return;
  own.before(...sorted.slice(0, sorted.indexOf(own)));
  own.after(...sorted.slice(sorted.indexOf(own) + 1));
}

export const useListKeys: ListKeys = (list) => {
  useEffect(() => {
    const scroller = list.current?.getScrollableNode() as HTMLElement;
    const listening = new AbortController();
    const on = (type: 'focusin' | 'focusout', handle: (target: Element) => unknown) =>
      scroller.addEventListener(type, ({ target }) => handle(target as Element), {
        signal: listening.signal,
      });
    on('focusin', (target) => target.matches(':focus-visible') && sortAround(target));
    // A control that is recycled away leaves the focus with the list, so that Page Down goes on.
    scroller.tabIndex = -1;
    on(
      'focusout',
      (target) => target.checkVisibility?.() === false && scroller.focus({ preventScroll: true }),
    );
    return () => listening.abort();
  }, [list]);
  return { CellRendererComponent: Cell };
};
