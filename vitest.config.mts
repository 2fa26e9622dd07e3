import { availableParallelism } from 'node:os';

import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': import.meta.dirname } },
  test: {
    // Each server test holds up to 36 of PostgreSQL's usual 100 connections.
    maxWorkers: Math.min(availableParallelism(), 3),
    // Files share their modules, so none may mock one or leave a global changed.
    isolate: false,
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['**/__tests__/**/*.test.ts'],
          exclude: ['**/node_modules', 'server', '**/*.{native,ios,android}.test.ts'],
          testTimeout: 30_000,
        },
      },
      {
        extends: true,
        test: {
          name: 'server',
          include: ['server/**/__tests__/**/*.test.ts'],
          testTimeout: 60_000,
          hookTimeout: 60_000,
          // No test crashes PostgreSQL, so no commit needs to wait for the disk.
          env: { PGOPTIONS: '-c synchronous_commit=off' },
        },
      },
    ],
  },
});
