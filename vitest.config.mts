import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const WIRED = 'test/functions/**/*.wired.test.ts';

const folder = (name: string): string => fileURLToPath(new URL(name, import.meta.url));

export default defineConfig({
  cacheDir: '.cache/vite',
  resolve: { alias: { '@domain': folder('domain'), '@': folder('src') } },
  test: {
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 60_000, interval: 100 } },
    silent: 'passed-only',
    projects: [
      { extends: true, test: { name: 'unit', include: ['test/unit/**/*.test.ts'] } },
      { extends: true, test: { name: 'rules', include: ['test/rules/**/*.test.ts'] } },
      {
        extends: true,
        test: { name: 'functions', include: ['test/functions/**/*.test.ts'], exclude: [WIRED] },
      },
      // These share the one project in which the emulated functions run, so they take turns.
      { extends: true, test: { name: 'wired', include: [WIRED], fileParallelism: false } },
    ],
  },
});
