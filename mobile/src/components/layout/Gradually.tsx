import { Children, startTransition, useEffect, useState, type ReactNode } from 'react';

/** Draws its first children at once and as many again between frames, so that what is out of sight delays nothing. */
export function Gradually({ atOnce, children }: { atOnce: number; children: ReactNode }) {
  const parts = Children.toArray(children);
  const [drawn, setDrawn] = useState(atOnce);
  const next = drawn + atOnce < parts.length ? drawn + atOnce : Infinity;
  useEffect(() => startTransition(() => setDrawn(next)), [next]);
  return parts.slice(0, drawn);
}
