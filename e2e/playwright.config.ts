import {defineConfig} from '@playwright/test';
import {findChromium} from './support/findChromium';

const port = Number(process.env.PREVIEW_PORT ?? 4173);
const baseURL = `http://127.0.0.1:${port}`;
const viteOptions = '--config dev/vite.config.mts --logLevel warn';

export default defineConfig({
  projects: [
    {name: 'tests', testMatch: '**/*.spec.ts'},
    {name: 'screenshots', testMatch: 'captureScreenshots.ts'},
  ],
  outputDir: '../test-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: {timeout: 30_000},
  use: {
    baseURL,
    actionTimeout: 30_000,
    viewport: {width: 390, height: 844},
    hasTouch: true,
    locale: 'en-PH',
    timezoneId: 'Asia/Manila',
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
    launchOptions: {executablePath: findChromium()},
  },
  webServer: {
    command: `npx vite build ${viteOptions} && npx vite preview ${viteOptions} --port ${port} --strictPort`,
    cwd: '..',
    url: baseURL,
    timeout: 600_000,
  },
});
