import { startTransition, useEffect, useState } from 'react';

/** A frame that starts this late follows one that had too much to do. */
const lateMs = 6;
/** On a device that is always late, nobody waits longer than this. */
const patienceMs = 400;
/** Rows of cards. In a fast fling any more would come into sight while they wait. */
const mostWaiting = 6;

interface Turn {
  since: number;
  take: () => void;
  begun?: boolean;
}

/** Oldest first. A turn stays until its change has been rendered. */
const turns = new Set<Turn>();
let running = false;
/** The frame after a change has to paint it, and so has no room for a turn. */
let unpainted = false;

function nextFrame(): void {
  requestAnimationFrame((dueAt) => {
    const now = performance.now();
    const hasRoom = !unpainted && now - dueAt < lateMs;
    unpainted = false;
    [...turns].forEach((turn, place, all) => {
      if (now - turn.since > patienceMs || place < all.length - mostWaiting) turn.take();
      else if (hasRoom && place === 0 && !turn.begun) {
        turn.begun = true;
        startTransition(turn.take);
      }
    });
    running = turns.size > 0;
    if (running) nextFrame();
  });
}

/** Like `useDeferredValue`, but all who use it take turns, so that their work does not add up in one frame. */
export function useValueInTurn<Value>(value: Value): Value {
  const [shown, setShown] = useState(value);
  useEffect(() => {
    if (value === shown) return;
    const turn = { since: performance.now(), take: () => setShown(value) };
    turns.add(turn);
    unpainted = true;
    if (!running) nextFrame();
    running = true;
    return () => {
      turns.delete(turn);
      unpainted = true;
    };
  }, [value, shown]);
  return shown;
}
