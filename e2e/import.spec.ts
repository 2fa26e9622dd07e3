import { expect, expectAccessible, goOffline, openAs, returnToApp, test } from './fixtures';
import { chooseCsv } from './import-steps';

const HAND_KEPT = `My numbers;;;
;;;
Date;Weight;Sleep;Headache
02/04/2024;72,4;7:30;2
03/04/2024;0;6:45;0
04/04/2024;71,9;--;3
Average;72,15;;
`;

test('a hand-kept sheet is asked about, imported offline, not imported twice, and undone', async ({
  page,
  user,
}) => {
  const button = (name) => page.getByRole('button', { name, exact: true });
  const radio = (name) => page.getByRole('radio', { name, exact: true });
  await openAs(page, user, '/import');
  await goOffline(page);

  await chooseCsv(page, 'Date,Exercise,Weight,Reps\n2024-04-02,Squat,80,5', 'gym.csv');
  await expect(page.getByRole('alert')).toContainText('It is a gym log');

  await chooseCsv(page, HAND_KEPT, 'numbers.csv');
  await expect(page.getByRole('heading', { name: '2 questions first' })).toBeVisible();
  await expect(button('Import')).toBeDisabled();
  await radio('Day first: 2 Apr 2024').click();
  await radio('kg').click();
  await expect(page.getByText('72,4 is read as 72.4 kg')).toBeVisible();
  await page.getByRole('button', { name: /not measured/ }).click();
  await expect(page.getByText('Row 5, “Weight”: 0')).toBeVisible();
  await expectAccessible(page);

  await button('Headache').click();
  const sheet = page.getByRole('dialog');
  await radio('Rating').click();
  await sheet.getByRole('radio', { name: '0 to 3' }).click();
  await expect(sheet.getByText('2 is read as 2 of 3')).toBeVisible();
  await expectAccessible(page);
  await button('Done').click();

  await button('Import 7 readings').click();
  await expect(page.getByRole('heading', { name: '7 readings imported' })).toBeVisible();
  await page.context().setOffline(false);
  await returnToApp(page);
  const stored = async (type) =>
    (await user.stored(type)).map(({ date, value }) => `${date} ${value}`).sort();
  await expect.poll(() => stored('measurement')).toEqual(['2024-04-02 72.4', '2024-04-04 71.9']);
  expect(await stored('entry')).toEqual([
    '2024-04-02 2',
    '2024-04-02 450',
    '2024-04-03 0',
    '2024-04-03 405',
    '2024-04-04 3',
  ]);
  expect(await user.stored('metric')).toMatchObject([{ name: 'Headache', scaleMax: 3 }]);

  await chooseCsv(page, HAND_KEPT);
  await radio('Day first: 2 Apr 2024').click();
  await radio('kg').click();
  await expect(page.getByText('7 already in your journal')).toBeVisible();
  await expect(button('Nothing new to import')).toBeDisabled();
  await button('Close this file').click();

  await button('Undo the import of numbers.csv').click();
  await button('Undo import').click();
  await expect(page.getByText('Your imports')).toBeHidden();
  for (const type of ['measurement', 'entry', 'metric', 'fileImport']) {
    await expect.poll(() => user.stored(type)).toEqual([]);
  }
});
