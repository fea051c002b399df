import { defineConfig } from '@playwright/test';
import browserTests from '../../playwright.config';

export default defineConfig(browserTests, {
  testDir: '.',
  timeout: 600_000,
  use: { contextOptions: { reducedMotion: 'reduce' } },
});
