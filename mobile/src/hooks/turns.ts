import { useEffect, useState } from 'react';

/** A frame that starts this late follows one that had too much to do. */
const lateMs = 6;
/** On a device that is always late, or in a fast fling, nobody waits longer than this. */
const patienceMs = 130;

/** Each turn, with the time at which it began to wait. */
const waiting = new Map<() => void, number>();
let running = false;

/** The frame after a change has to paint it, so it takes no turn unless one is overdue. */
function nextFrame(afterChange: boolean): void {
  requestAnimationFrame((dueAt) => {
    const now = performance.now();
    const hasRoom = !afterChange && now - dueAt < lateMs;
    const turns = [...waiting].filter(
      ([, since], index) => (hasRoom && index === 0) || now - since > patienceMs,
    );
    for (const [turn] of turns) {
      waiting.delete(turn);
      turn();
    }
    running = waiting.size > 0;
    if (running) nextFrame(turns.length > 0);
  });
}

/** Like `useDeferredValue`, but all who use it take turns, a frame each, so that their work never adds up. */
export function useValueInTurn<Value>(value: Value): Value {
  const [shown, setShown] = useState(value);
  useEffect(() => {
    if (value === shown) return;
    const turn = () => setShown(value);
    waiting.set(turn, performance.now());
    if (!running) nextFrame(true);
    running = true;
    return () => void waiting.delete(turn);
  }, [value, shown]);
  return shown;
}
