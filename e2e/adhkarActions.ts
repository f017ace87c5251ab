import type { Page } from '@playwright/test';
import { getTranslator } from '../libs/localization';
import { expect } from './fixtures';

const english = getTranslator('en');

async function submitSheet(
  page: Page,
  valuesByLabel: Record<string, string>,
  submitLabel: string,
) {
  const sheet = page.getByRole('dialog');
  for (const [name, value] of Object.entries(valuesByLabel)) {
    await sheet.getByRole('textbox', { name, exact: true }).fill(value);
  }
  await sheet.getByRole('button', { name: submitLabel, exact: true }).click();
  await expect(sheet).toBeHidden();
}

/** Starts on Lists and ends in the new list's editor. */
export async function createList(page: Page, name: string, t = english) {
  await page.getByRole('button', { name: t('lists.newList') }).click();
  await submitSheet(page, { [t('lists.name')]: name }, t('lists.create'));
}

/** Starts and ends in a list's editor. */
export async function addCustomDhikr(
  page: Page,
  text: string,
  target: string,
  source = '',
) {
  await page.getByRole('button', { name: 'Write a dhikr' }).click();
  await submitSheet(
    page,
    { Text: text, 'Target count': target, 'Source (optional)': source },
    'Add',
  );
}

/** Starts and ends in a list's editor. */
export async function addFreeCounter(page: Page, name: string, t = english) {
  await page.getByRole('button', { name: t('listEditor.add.counter') }).click();
  await submitSheet(page, { [t('lists.name')]: name }, t('common.add'));
}
