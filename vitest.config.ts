import { defineConfig } from 'vitest/config';
import { TEST_WORKER_COUNT } from './test/support/worker-count.ts';

const sharedOptions = {
  testTimeout: 120_000,
  hookTimeout: 120_000,
  expect: { poll: { timeout: 50_000 } },
  setupFiles: ['test/support/seed-properties.ts'],
};

export default defineConfig({
  test: {
    maxWorkers: TEST_WORKER_COUNT,
    projects: [
      {
        test: {
          ...sharedOptions,
          name: 'node',
          include: ['test/node/**/*.test.ts'],
          isolate: false,
        },
      },
      { test: { ...sharedOptions, name: 'reference', include: ['test/reference/**/*.test.ts'] } },
    ],
  },
});
