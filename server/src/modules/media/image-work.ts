import { availableParallelism } from 'node:os';
import sharp from 'sharp';
import { Refusal } from '../../shop/refusal';

// Many small pictures at once cost least on one thread each, and libvips's own cache never hits.
sharp.concurrency(1);
sharp.cache(false);

export const fineWebp = { quality: 84, effort: 2 };

/** Runs at most `limit` jobs at once and turns callers away once `mostWaiting` are in line. */
function lane(limit: number, mostWaiting: number) {
  const waiting: (() => void)[] = [];
  let running = 0;
  return {
    isIdle: () => running === 0,
    async run<Result>(job: () => Promise<Result>): Promise<Result> {
      if (waiting.length >= mostWaiting)
        throw new Refusal(429, 'tooManyRequests', 'The shop is busy. Try again in a moment.');
      if (running < limit) running++;
      else await new Promise<void>((start) => waiting.push(start));
      try {
        return await job();
      } finally {
        const next = waiting.shift();
        if (next) next();
        else running--;
      }
    },
  };
}

/** Catalogue pictures. Node has four worker threads, which files and passwords need too. */
export const pictureLane = lane(Math.min(availableParallelism(), 3), 500);

/** Uploads and workshop files, which can take hundreds of megabytes each. */
export const photoLane = lane(1, 24);
