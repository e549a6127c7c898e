import { defineConfig } from '@playwright/test';
import { getLocalAddress } from './dev/ports';
import { findChromium } from './dev/servers/prerequisites';

const { host, ports } = getLocalAddress();

/** Returns a zone in which it is now 14:00 to 14:59. Today looks different just after midnight. */
function getAfternoonTimeZone(): string {
  // The sign of an Etc zone is the opposite of its UTC offset's.
  const hoursBehindUtc = new Date().getUTCHours() - 14;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}

export default defineConfig({
  timeout: 240_000,
  expect: { timeout: 30_000 },
  workers: '50%',
  reporter: 'list',
  use: {
    baseURL: `http://${host}:${ports.app}`,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/Los_Angeles',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-gpu',
        '--disable-quic',
        '--autoplay-policy=no-user-gesture-required',
        `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${host}`,
      ],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'tests/e2e' },
    {
      name: 'screenshots',
      testDir: 'tests/screenshots',
      testMatch: '*.screens.ts',
      use: { deviceScaleFactor: 2, timezoneId: getAfternoonTimeZone() },
    },
  ],
});
