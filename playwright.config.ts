import { defineConfig } from '@playwright/test';
import { phone, launchOptions } from './e2e/support/browser';

export default defineConfig({
  testDir: 'e2e',
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { ...phone, launchOptions, actionTimeout: 15_000, screenshot: 'only-on-failure' },
});
