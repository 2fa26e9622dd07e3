import AxeBuilder from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';

import { localDateOf } from '@/core/dates';
import { signInToDemo } from '@/dev/demo';
import { DEV_WEB_ROOT, startSignedIn, waitUntilPreloaded } from '@/dev/testing/browser';
import { startTestBackend, testEmail } from '@/dev/testing/test-backend';

export { expect };

export const today = () => localDateOf(Date.now());

/** Opens the app at a path, signed in as a user. */
export async function openAs(page, user, path = '/') {
  await startSignedIn(page.context(), user);
  await page.goto(path);
}

/** Cuts the network of an app that has finished loading. */
export async function goOffline(page) {
  await waitUntilPreloaded(page);
  await page.context().setOffline(true);
}

/** Makes the app sync now, as it does when the person returns to it. */
export const returnToApp = (page) =>
  page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

export async function accessibilityFaults(page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)} ${failureSummary}`),
    );
}

export const expectAccessible = async (page) => expect(await accessibilityFaults(page)).toEqual([]);

export const test = base.extend({
  /** The real server and the stand-ins, in this worker's process and on its own database. */
  backend: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
    async ({}, provide) => {
      const backend = await startTestBackend({ webRoot: DEV_WEB_ROOT });
      await provide(backend);
      await backend.stop();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ backend }, provide) => provide(backend.url),
  /** A new account with the profile Alex and nothing logged. */
  user: async ({ backend }, provide) => provide(await backend.createUser()),
  /** A new account that holds the demo's year. */
  demoUser: async ({ backend }, provide) =>
    provide(await signInToDemo(backend.context, today(), testEmail())),
  /** Any uncaught exception or console error fails the test, bar the browser's note of a failed request. */
  pageErrors: [
    async ({ context }, provide) => {
      const errors = [];
      context.on('weberror', (event) => errors.push(event.error().stack));
      context.on('console', (message) => {
        if (message.type() === 'error' && !message.text().startsWith('Failed to load resource'))
          errors.push(message.text());
      });
      await provide(errors);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
});
