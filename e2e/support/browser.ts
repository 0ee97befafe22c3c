import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const findOnPath = (program: string) =>
  (process.env.PATH ?? '')
    .split(delimiter)
    .map((folder) => join(folder, program))
    .find(existsSync);

/** The whole browser, as people have it. */
export const launchOptions = {
  executablePath: process.env.CHROMIUM ?? findOnPath('chromium'),
  args: ['--disable-quic', '--use-fake-device-for-media-stream'],
};

/** The same engine without its windows. A test's page is closed before optimising its code would pay. */
export const leanLaunchOptions = {
  executablePath:
    process.env.CHROMIUM ?? findOnPath('chromium-headless-shell') ?? launchOptions.executablePath,
  args: [
    ...launchOptions.args,
    '--js-flags=--no-maglev --no-turbofan --single-threaded-gc --min-semi-space-size=64',
  ],
};

// Far from the centres' zone, so that any conversion in the app would show.
export const phone = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  timezoneId: 'America/Los_Angeles',
};
