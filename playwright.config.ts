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
  // Each holds about 1.5 GB.
  workers: Math.min(4, availableParallelism()),
  timeout: 240_000,
  expect: { timeout: 30_000 },
  use: { launchOptions: launchOptions(...KEEP_COMPILED), actionTimeout: 30_000 },
  projects: [
    { name: 'acceptance', testDir: '__tests__/acceptance' },
    { name: 'screens', testDir: '__tests__/screens', timeout: 600_000 },
  ],
});
