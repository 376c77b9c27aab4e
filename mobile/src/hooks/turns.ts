import { useEffect, useState } from 'react';

/** A frame that starts this late follows one that had too much to do. */
const lateMs = 6;
/** On a device that is always late, those who wait must not starve. */
const maxSkippedFrames = 3;

const waiting = new Set<() => void>();
let running = false;

function nextFrame(skipped: number): void {
  requestAnimationFrame((dueAt) => {
    const [turn] = waiting;
    running = !!turn;
    if (!turn) return;
    const busy = skipped === 0 || performance.now() - dueAt > lateMs;
    if (busy && skipped < maxSkippedFrames) return nextFrame(skipped + 1);
    waiting.delete(turn);
    turn();
    nextFrame(waiting.size > 2 ? 1 : 0);
  });
}

/** Like `useDeferredValue`, but all who use it take turns, a frame each, so that their work never adds up. */
export function useValueInTurn<Value>(value: Value): Value {
  const [shown, setShown] = useState(value);
  useEffect(() => {
    if (value === shown) return;
    const turn = () => setShown(value);
    waiting.add(turn);
    if (!running) nextFrame(0);
    running = true;
    return () => void waiting.delete(turn);
  }, [value, shown]);
  return shown;
}
