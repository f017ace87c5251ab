import {
  expect,
  openApp,
  pickDateTime,
  pressButton,
  setDeviceTime,
  test,
} from './fixtures';

async function startThirtyDayPlan(page) {
  await page.getByRole('radio', { name: 'Finish date' }).click();
  await page.getByRole('button', { name: 'Finish date' }).click();
  await pickDateTime(page, '2027-02-05');
  await pressButton(page, 'Start plan');
}

test.beforeEach(({ page }) => openApp(page, '/quran/plan'));

test('acceptance check 9: 604 pages in 30 days are 21 a day, and Mark read gives a streak of 1', async ({
  page,
}) => {
  await startThirtyDayPlan(page);
  await expect(page.getByTestId('plan-pace')).toContainText('21');
  await expect(page.getByTestId('plan-range')).toHaveText('Pages 1–21');
  await pressButton(page, 'Mark read');
  await expect(page.getByTestId('plan-streak')).toContainText('1 day');
  await page.getByTestId('tab-today').click();
  await page.getByRole('button', { name: /Today’s portion is read/ }).click();
  await pressButton(page, 'Undo the last mark');
  await expect(page.getByTestId('plan-streak').first()).toContainText('0 days');
});

test('the range opens the mushaf, where a page can be marked as read', async ({
  page,
}) => {
  await page.getByLabel('Start from page').fill(' ٢٩٣ ');
  await pressButton(page, 'Start plan');
  await pressButton(page, 'Read');
  await expect(page.getByTestId('mushaf-page-293')).toBeVisible();
  await pressButton(page, 'Read up to this page');
  await pressButton(page, 'Back');
  await expect(page.getByTestId('plan-range')).toHaveText('Pages 294–296');
});

test('an overdue plan offers a new date at its original pace', async ({
  page,
}) => {
  await startThirtyDayPlan(page);
  await setDeviceTime(page, '2027-02-07T07:00:00Z');
  await pressButton(page, 'Choose a new date');
  await pressButton(page, 'Done');
  await expect(page.getByTestId('plan-range')).toHaveText('Pages 1–21');
});

test('a bad number is refused, replacing confirms, and the last page completes the plan', async ({
  page,
}) => {
  await pressButton(page, 'Start plan');
  await pressButton(page, 'Start a new plan');
  await page.getByLabel('Start from page').fill('605');
  await pressButton(page, 'Start plan');
  await expect(
    page.getByText('Enter a whole number from 1 to 604.'),
  ).toBeVisible();
  await page.getByLabel('Start from page').fill('603');
  await pressButton(page, 'Start plan');
  await pressButton(page, 'Replace plan');
  await pressButton(page, 'Mark read');
  await expect(
    page.getByRole('heading', { name: 'Plan completed' }),
  ).toBeVisible();
});
