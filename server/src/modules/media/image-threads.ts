/**
 * By default libvips retires a thread after 15 idle seconds. A job that arrives at that instant is handed to the
 * retiring thread and waits until some other job comes, which blocks its lane. A pool of fixed size retires none.
 * libvips reads this when it loads, so call it before anything imports sharp.
 */
export function fixImageThreads(): void {
  // Node runs a job on each of its own threads, and a job that stages a large photo holds six of libvips's.
  process.env.VIPS_MAX_THREADS ??= String(6 * Number(process.env.UV_THREADPOOL_SIZE ?? 4));
}
