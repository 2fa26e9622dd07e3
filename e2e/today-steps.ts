import { expect } from '@playwright/test';

export const metricCard = (page, name) => page.getByRole('group', { name, exact: true });

export const expectValue = (page, name, text) =>
  expect(metricCard(page, name).getByTestId('day-value')).toHaveText(text);

export const press = (scope, name) => scope.getByRole('button', { name, exact: true }).click();

export const choose = (scope, name) => scope.getByRole('radio', { name }).click();

/** Opens a metric's sheet, in which a value is typed or cleared. */
export const editValue = (page, name) =>
  page.getByRole('button', { name: `Edit ${name}:` }).click();
