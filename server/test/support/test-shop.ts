import { afterAll } from 'vitest';
import { openTestShop } from './open-test-shop';

/** One shop for a test file: call it once, at the top. Jobs run only when the test says so. */
export async function startTestShop(options = {}) {
  const opened = await openTestShop(options);
  afterAll(opened.close);
  return opened;
}
