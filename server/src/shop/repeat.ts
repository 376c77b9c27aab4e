import type { Shop } from './shop';

/** Runs `step` again and again with a pause between, never twice at once, and answers how to stop. */
export function repeat(
  shop: Pick<Shop, 'log'>,
  pauseMs: number,
  step: () => Promise<unknown>,
): () => Promise<void> {
  let stopped = false;
  let running = Promise.resolve();
  const timer = setTimeout(() => {
    running = step()
      .catch((err: unknown) => shop.log.warn({ err }, 'A background step failed'))
      .then(() => void (stopped || timer.refresh()));
  }, pauseMs);
  return () => {
    stopped = true;
    clearTimeout(timer);
    return running;
  };
}
