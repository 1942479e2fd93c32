import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { KEEP_COMPILED } from './__tests__/support/phones';
import { launchOptions } from './dev/harness/browser';

export default defineConfig({
  globalSetup: ['./dev/emulators.ts', './dev/harness/webBuild.ts'],
  outputDir: '.cache/test-results',
  reporter: 'list',
  forbidOnly: true,
  fullyParallel: true,
  // Each waits for a third of its time, and holds about 1 GB.
  workers: Math.min(5, availableParallelism() + 1),
  timeout: 240_000,
  expect: { timeout: 30_000 },
  use: { launchOptions: launchOptions(...KEEP_COMPILED), actionTimeout: 30_000 },
  projects: [
    { name: 'acceptance', testDir: '__tests__/acceptance' },
    { name: 'screens', testDir: '__tests__/screens', timeout: 600_000 },
  ],
});
