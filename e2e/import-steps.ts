/** Hands a file to the import screen, which must be open. */
export async function chooseCsv(page, text, name = 'history.csv') {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /Choose a CSV file|Import another file/ }).click();
  await (await chooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(text) });
}
