import { hashPin } from '@/core/profiles';
import { put } from '@/core/records';
import { loggedDays } from '@/dev/testing/records';
import { testProfile } from '@/dev/testing/test-backend';

import { today } from './fixtures';

export const SAMS_PIN = '2468';

/** Gives Alex 330 ml of water today, and adds Sam, who has a PIN and 770 ml. */
export async function addSam(user) {
  const sam = testProfile({ name: 'Sam', pinHash: hashPin(SAMS_PIN, 'salt') });
  await user.seed([
    put('profile', sam),
    ...loggedDays(user.profileId, 'water', today(), [330]),
    ...loggedDays(sam.id, 'water', today(), [770]),
  ]);
  return sam;
}

export const button = (scope, name) => scope.getByRole('button', { name });
export const pinField = (page) => page.getByLabel('PIN', { exact: true });
export const waterCard = (page) => page.getByRole('group', { name: 'Water', exact: true });
export const water = (page) => waterCard(page).getByTestId('day-value');

export async function openSettings(page) {
  await page.getByRole('tab', { name: 'More' }).click();
  await button(page, /^Settings/).click();
}

/** All that the app keeps in this browser, as text. */
export async function keptInBrowser(page) {
  const { origins } = await page.context().storageState({ indexedDB: true });
  return JSON.stringify(origins);
}
