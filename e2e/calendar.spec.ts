import { expect, openApp, test } from './fixtures';

test('a Monday and the 13th in the days of Tashriq are forbidden, not recommended', async ({
  page,
}) => {
  await openApp(page, '/prayer/calendar', { now: '2027-05-12T09:00Z' });
  for (const date of ['2027-05-17', '2027-05-19']) {
    await expect(page.getByTestId(`calendar-day-${date}`)).toHaveAccessibleName(
      /May, Fasting is forbidden, Days of Tashriq$/,
    );
  }
  await expect(page.getByTestId('calendar-legend')).toContainText(
    'Recommended fast · 20 May – 21 May',
  );
});

test('a day’s sheet gives the reason, its source and the times', async ({
  page,
}) => {
  await openApp(page, '/prayer/calendar', { now: '2027-03-01T09:00Z' });
  await page.getByRole('button', { name: 'Next month' }).click();
  await page.getByTestId('calendar-day-2027-03-10').click();
  const sheet = page.getByRole('dialog', { name: '2 Shawwal 1448' });
  await expect(sheet).toContainText('any six days');
  await expect(sheet).toContainText('Muslim 1164');
  await expect(sheet.getByTestId(/^prayer-time-/)).toHaveCount(6);
});

test('the adjustment moves the date and its marker', async ({ page }) => {
  await openApp(page, '/prayer/calendar', {
    city: '',
    now: '2027-03-09T20:00Z',
  });
  const today = page.getByTestId('calendar-day-2027-03-09');
  await expect(today).toHaveAccessibleName(/^Today, 1 Shawwal.*Eid al-Fitr/);
  await page.getByRole('radio', { name: '−1 day' }).click();
  await expect(today).toHaveAccessibleName(
    /^Today, 29 Ramadan.*Obligatory fast/,
  );
});

test('the adjustment keeps the month that is being viewed', async ({
  page,
}) => {
  await openApp(page, '/prayer/calendar', { now: '2027-02-01T09:00Z' });
  await page.getByRole('button', { name: 'Next month' }).click();
  await page.getByRole('radio', { name: '−1 day' }).click();
  await expect(page.getByTestId('calendar-legend')).toContainText(
    '9 Feb – 9 Mar',
  );
  await expect(page.getByTestId('month-selector')).toContainText(
    'February – March 2027',
  );
});

test('the eve-of-fast switch reveals its time, and both are kept', async ({
  page,
}) => {
  await openApp(page, '/prayer/calendar');
  await page.getByTestId('fast-eve-switch').click();
  await page.getByTestId('fast-eve-time').click();
  await page.getByTestId('date-time-input').fill('21:30');
  await page.getByRole('button', { name: 'Done' }).click();
  await page.evaluate(() => window.devServices.persistence.flushWrites());
  await page.reload();
  await expect(page.getByTestId('fast-eve-time')).toContainText('21:30');
});
