import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{contract,server,admin,bench}/**/*.test.ts'],
    globalSetup: 'server/test/support/global-setup.ts',
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
