import { defineConfig } from '@playwright/test';
import { leanLaunchOptions, phone } from './e2e/support/browser';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/prepare.ts',
  // More than the cores, since a test spends much of its time waiting for the app's timers.
  workers: '125%',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { ...phone, launchOptions: leanLaunchOptions, actionTimeout: 15_000, screenshot: 'only-on-failure' },
});
