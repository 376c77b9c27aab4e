import { defineConfig } from 'vitest/config';

const limits = { testTimeout: 60_000, hookTimeout: 120_000 };
const apiTests = 'server/test/*.test.ts';

export default defineConfig({
  test: {
    globalSetup: 'server/test/support/global-setup.ts',
    projects: [
      {
        test: {
          ...limits,
          name: 'unit',
          include: ['{contract,server,admin,bench}/**/*.test.ts'],
          exclude: [apiTests, '**/node_modules/**'],
        },
      },
      // Each file has a shop of its own, so they can share the loaded server, which takes seconds to import.
      { test: { ...limits, name: 'api', include: [apiTests], isolate: false } },
    ],
  },
});
