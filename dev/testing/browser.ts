import { existsSync } from 'node:fs';
import path from 'node:path';

import type { BrowserContext, LaunchOptions, Page } from '@playwright/test';

import type { SignedIn } from '@/core/account';

function findChromium(): string {
  const folders = (process.env.PATH ?? '').split(path.delimiter);
  const found =
    process.env.CHROMIUM_PATH ??
    ['chromium', 'chromium-browser', 'google-chrome']
      .flatMap((name) => folders.map((folder) => path.join(folder, name)))
      .find((file) => existsSync(file));
  if (!found) throw new Error('Chromium is not on the PATH: install it, or set CHROMIUM_PATH.');
  return found;
}

export const chromiumOptions = (): LaunchOptions => ({
  executablePath: findChromium(),
  args: [
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
    '--disable-quic',
    '--disable-gpu',
  ],
});

export const PHONE = { width: 390, height: 844 };

/** The optimised web export with the stand-ins, which `npm run build:dev` writes. */
export const DEV_WEB_ROOT = 'dev/dist';

/** Makes a browser start out signed in. It does so once, so signing out lasts. */
export async function startSignedIn(
  context: BrowserContext,
  { token, account }: SignedIn,
): Promise<void> {
  await context.addInitScript(
    (signedIn) => {
      const mark = `test.signed-in.${signedIn.account.id}`;
      if (location.hostname !== 'localhost' || localStorage.getItem(mark)) return;
      localStorage.setItem(mark, 'yes');
      localStorage.setItem('sprigday.sign-in', JSON.stringify(signedIn));
    },
    { token, account },
  );
}

/** Waits until the app has fetched the code that it loads after its first screen. */
export async function waitUntilPreloaded(page: Page): Promise<void> {
  await page.locator('html[data-preloaded]').waitFor({ timeout: 60_000 });
}
