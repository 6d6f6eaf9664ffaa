import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.{ts,tsx}'],
    globalSetup: 'test/support/global-setup.ts',
    // A forked import worker inherits this, and needs it to load TypeScript.
    execArgv: ['--import', 'tsx'],
    // Each worker holds a connection pool, and PostgreSQL allows 100 connections by default.
    maxWorkers: 4,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000 } },
  },
});
