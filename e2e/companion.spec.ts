import { readFileSync } from 'node:fs';

import { addDays } from '@/core/dates';
import { put } from '@/core/records';
import { STAND_IN_REPLY } from '@/dev/ai';
import { waitUntilPreloaded } from '@/dev/testing/browser';
import { allowCompanion, heldReply, intervalRun, pdfOf } from '@/dev/testing/companion';
import { loggedDays } from '@/dev/testing/records';
import { testProfile } from '@/dev/testing/test-backend';
import { grantPremium } from '@/server/premium';

import { expect, expectAccessible, goOffline, openAs, returnToApp, test, today } from './fixtures';

const MB = 1024 * 1024;

const button = (page, name) => page.getByRole('button', { name, exact: true });
const field = (page) => page.getByLabel('Your question');
const questions = (page) => page.getByTestId('user-message');
const answers = (page) => page.getByTestId('assistant-message');

async function ask(page, text) {
  await field(page).fill(text);
  await button(page, 'Send').click();
}

async function choose(page, option, file) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: option }).click();
  await (await chooser).setFiles(file);
}

test.beforeEach(({ backend }) => void (backend.ai.received.length = 0));

test('acceptance 7: a 2 MB PDF is answered, and only its marker remains', async ({
  page,
  backend,
  user,
}) => {
  await grantPremium(backend.context, user.account.id);
  await openAs(page, user, '/companion');
  const pdf = { name: 'plan.pdf', mimeType: 'application/pdf', buffer: pdfOf('TAPER', 2 * MB) };

  await button(page, 'Attach a file').click();
  await choose(page, /^PDF/, { ...pdf, buffer: pdfOf('x', 10 * MB + 1) });
  await expect(page.getByText('That file is over 10 MB')).toBeVisible();
  await choose(page, /^PDF/, {
    name: 'a.zip',
    mimeType: 'application/zip',
    buffer: pdfOf('x', 20),
  });
  await expect(page.getByText('That is not a PDF or a text file')).toBeVisible();
  await expectAccessible(page);
  await choose(page, /^PDF/, pdf);
  await expect(page.getByText('2 MB, for this answer only')).toBeVisible();

  await ask(page, 'Does this plan fit my week?');
  await button(page, 'Not now').click();
  await button(page, 'Send').click();
  await expect(page.getByText('outside AI provider, 127.0.0.1')).toBeVisible();
  await expectAccessible(page);
  expect(backend.ai.received).toHaveLength(0);
  await button(page, 'Agree and continue').click();
  await expect(answers(page)).toContainText(STAND_IN_REPLY);
  const [{ file }] = backend.ai.received[0].messages.at(-1).content;
  expect(file.file_data.endsWith(pdf.buffer.toString('base64'))).toBe(true);

  await page.goto('/');
  await goOffline(page);
  await page.getByRole('tab', { name: 'Companion' }).click();
  await expect(questions(page)).toContainText(/Does this plan fit.*Attachment, not stored/);
  await expect(questions(page).locator('a, button, img')).toHaveCount(0);
  await expect(field(page)).toHaveValue('');
  expect(JSON.stringify((await user.api.get('/sync')).data)).not.toMatch(/TAPER|JVBER|plan\.pdf/);
});

test('a draft outlasts a refusal, a reload and being offline, and a lost reply doubles nothing', async ({
  page,
  backend,
  user,
}) => {
  await openAs(page, await allowCompanion(backend, user), '/companion');
  backend.ai.script({ refusal: 'No.' });
  await ask(page, 'How did I sleep?');
  await expect(page.getByRole('alert')).toContainText(/declined to answer.*Try again/);
  await page.reload();
  await goOffline(page);
  await button(page, 'Send').click();
  await expect(page.getByText("You're offline")).toBeVisible();
  await expect(field(page)).toHaveValue('How did I sleep?');

  await page.context().setOffline(false);
  await expect(button(page, 'Try again')).toBeVisible();
  expect(backend.ai.received).toHaveLength(1);
  await page.route('**/companion/messages', (route) => route.fetch().then(() => route.abort()));
  const lost = page.waitForEvent('requestfailed', (request) => request.method() === 'POST');
  await button(page, 'Try again').click();
  await lost;
  await returnToApp(page);
  await expect(answers(page)).toHaveCount(1);
  await expect(questions(page)).toHaveCount(1);
  await expect(field(page)).toHaveValue('');
  await expect(button(page, 'Try again')).toBeHidden();
  expect(backend.ai.received).toHaveLength(2);
});

test('a linked workout is disclosed and answered with its card, and an invented figure is marked', async ({
  page,
  backend,
  user,
}) => {
  const run = intervalRun(user.profileId, today(), [238, 245, 248, 254]);
  const old = intervalRun(user.profileId, addDays(today(), -120), [245, 245]);
  await user.seed([put('workout', run), put('workout', old)]);
  await allowCompanion(backend, user);
  await openAs(page, user, `/companion?workoutId=${old.id}&date=${old.date}`);
  await expect(page.getByText('That workout is older than 90 days')).toBeVisible();
  await waitUntilPreloaded(page);

  await button(page, 'Link a workout').click();
  await page.getByTestId('workout-row').click();
  await button(page, 'What is sent').click();
  const fact = await page.getByText(/On target: 2 of 4 reps/).textContent();
  await button(page, 'Back').click();

  await button(page, 'Attach a file').click();
  const buffer = Buffer.concat([readFileSync('assets/favicon.png'), Buffer.from('GPS 52N 13E')]);
  await choose(page, /^Photo/, { name: 'watch.png', mimeType: 'image/png', buffer });
  backend.ai.script({ content: `Rep 4 was 4:14/km, after 8.4 km.${'\nAnd more.'.repeat(40)}` });
  await button(page, 'Did I hit the reps?').click();
  await expect(page.getByText('8.4 km', { exact: true })).toBeInViewport();
  await expect(page.getByText('Not from your journal: 8.4 km', { exact: true })).toBeVisible();
  await expectAccessible(page);

  const [system, { content }] = backend.ai.received[0].messages;
  expect(system.content).toContain(fact);
  const [type, photo] = content[0].image_url.url.split(',');
  expect([type, atob(photo).includes('GPS 52N')]).toEqual(['data:image/jpeg;base64', false]);

  await page
    .getByRole('log')
    .getByText(/4 × 1 km/)
    .first()
    .click();
  await expect(page).toHaveURL(new RegExp(`/workouts/${run.id}`));
  await button(page, 'Back').click();

  await button(page, 'Delete the conversation').click();
  await button(page, 'Delete conversation').click();
  await expect(answers(page)).toHaveCount(0);
});

test('an answer under way lands in the profile that asked, and the other sees none of it', async ({
  page,
  backend,
  user,
}) => {
  await user.seed([put('profile', testProfile({ name: 'Billie' }))]);
  await openAs(page, await allowCompanion(backend, user));
  async function openChatOf(name) {
    await button(page, name).click();
    await page.getByRole('tab', { name: 'Companion' }).click();
  }
  async function switchTo(name) {
    await page.getByRole('tab', { name: 'Today' }).click();
    await page.getByRole('button', { name: /^Switch profile/ }).click();
    await openChatOf(name);
  }
  const held = heldReply();
  backend.ai.script({ ...held, content: 'An answer for the first profile.' });
  await openChatOf('Alex');
  await ask(page, 'A private question');
  await expect.poll(() => backend.ai.received.length).toBe(1);

  await switchTo('Billie');
  await expect(field(page)).toHaveValue('');
  held.release();
  await expect.poll(() => user.stored('chatMessage')).toHaveLength(2);
  await ask(page, 'And me?');
  await expect(answers(page)).toHaveText([/development stand-in/]);
  expect(JSON.stringify(backend.ai.received[1])).not.toMatch(/private question|first profile/);

  await switchTo('Alex');
  await expect(answers(page)).toHaveText([/An answer for the first profile/]);
  await expect(field(page)).toHaveValue('');
});

test("Insight's AI card is for Premium, calls the AI only on a tap, and Settings withdraws consent", async ({
  page,
  backend,
  user,
}) => {
  await user.seed([
    ...loggedDays(user.profileId, 'sleep', today(), Array(14).fill(450)),
    ...loggedDays(user.profileId, 'steps', today(), [7654]),
  ]);
  await openAs(page, user, '/insight?series=metric:sleep');
  await expect(page.getByTestId('chart-readout')).toBeVisible();
  await expect(page.getByText('AI insight')).toBeHidden();

  await allowCompanion(backend, user);
  await returnToApp(page);
  await expect(button(page, 'Explain with AI')).toBeVisible();
  expect(backend.ai.received).toHaveLength(0);
  await button(page, 'Explain with AI').click();
  await expect(page.getByText(STAND_IN_REPLY)).toBeVisible();
  expect(JSON.stringify(backend.ai.received)).toContain('Sleep: mean 7 h 30 min');
  expect(JSON.stringify(backend.ai.received)).not.toContain('7654');

  await page.goto('/settings');
  await page.getByRole('switch', { name: 'AI consent', checked: true }).click();
  await expect(page.getByText('Nothing goes to the AI provider')).toBeVisible();
  expect((await user.api.get('/sync')).data.account.aiConsent).toBe(false);
});
