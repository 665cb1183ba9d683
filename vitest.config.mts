import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

// Sharing modules between files saves loading the server once per file.
const serverTestOptions = {
  isolate: false,
  setupFiles: ['test/support/api-test-setup.ts'],
};

export default defineConfig({
  resolve: {
    alias: { '@/': fileURLToPath(new URL('app/src/', import.meta.url)) },
  },
  test: {
    // Server tests mostly wait for the emulators, so this suits two cores too.
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 120_000,
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: [
            '{app,admin,functions,packages/*}/src/**/*.test.ts',
            'dev/**/*.test.ts',
            'test/{config,support}/**/*.test.ts',
          ],
        },
      },
      {
        extends: true,
        test: {
          ...serverTestOptions,
          name: 'api',
          include: ['test/{api,rules}/**/*.test.ts'],
        },
      },
      {
        extends: true,
        test: {
          ...serverTestOptions,
          name: 'faults',
          include: ['test/faults/**/*.test.ts'],
        },
      },
    ],
  },
});
