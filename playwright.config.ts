import { defineConfig } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';

const APP_PORT = Number(process.env.E2E_PORT || 8300);
/** The fake AI server takes the port after this one. */
const SERVER_PORT = APP_PORT + 1;

function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = ['chromium', 'chromium-browser'].flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const executablePath =
    process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
  if (!executablePath) throw new Error('Chromium is not on PATH and CHROMIUM_PATH is not set');
  return executablePath;
}

export default defineConfig({
  fullyParallel: true,
  workers: 2,
  // The first test waits for Metro to build the bundle.
  timeout: 240_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  projects: [
    { name: 'flows', testDir: 'e2e', testIgnore: 'gallery/**' },
    { name: 'screenshots', testDir: 'e2e/gallery', use: { deviceScaleFactor: 2 } },
    { name: 'timings', testDir: 'bench' },
  ],
  use: {
    baseURL: `http://localhost:${APP_PORT}`,
    actionTimeout: 15_000,
    viewport: { width: 390, height: 800 },
    hasTouch: true,
    locale: 'en-GB',
    permissions: ['clipboard-read', 'clipboard-write'],
    launchOptions: {
      executablePath: findChromium(),
      args: ['--use-fake-device-for-media-stream', '--disable-quic'],
    },
  },
  webServer: {
    command: `npm run dev -- --port ${APP_PORT} --no-dev --minify`,
    url: `http://localhost:${APP_PORT}/status`,
    env: { PORT: String(SERVER_PORT), EXPO_UNSTABLE_HEADLESS: '1' },
    reuseExistingServer: !process.env.CI,
  },
});
