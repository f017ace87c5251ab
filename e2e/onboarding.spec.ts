import { expect, openApp, test } from './fixtures';

const DIYANET_TIMES = {
  fajr: '06:51',
  sunrise: '08:22',
  dhuhr: '13:15',
  asr: '15:37',
  maghrib: '17:58',
  isha: '19:24',
};

test.beforeEach(({ page }) => openApp(page, '/', { city: undefined }));

test('acceptance check 1: with location denied, Istanbul and the Turkey method give six times and a countdown', async ({
  page,
}) => {
  const nextButton = page.getByTestId('onboarding-next');
  await page.evaluate(() => window.devDevice.locationPromptAnswer.set('deny'));
  await nextButton.click();
  await page.getByTestId('use-my-location').click();
  await page.getByTestId('search-input').fill('Istanbul');
  await page.getByTestId('search-result').first().click();
  await page.getByTestId('method-row').click();
  await page
    .getByRole('radio', { name: /^Turkey \(Diyanet\)/ })
    .first()
    .click();
  await nextButton.click();
  await expect(page.getByRole('radio', { name: /^Vibrate/ })).toBeChecked();
  await nextButton.click();

  for (const [prayer, time] of Object.entries(DIYANET_TIMES)) {
    await expect(page.getByTestId(`prayer-time-${prayer}`)).toContainText(time);
  }
  await expect(page.getByTestId('next-prayer')).toContainText(
    /Dhuhr in3:1\d:\d\d/,
  );
  await page.reload();
  await expect(page.getByTestId('prayer-time-fajr')).toContainText('06:51');
});

test('onboarding goes back, and finishes without a location', async ({
  page,
}) => {
  const nextButton = page.getByTestId('onboarding-next');
  await nextButton.click();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('Welcome to Wird')).toBeVisible();
  await nextButton.click();
  await nextButton.click();
  await page.evaluate(() => window.devDevice.pressBack());
  await expect(nextButton).toHaveText('Continue without a location');
  await nextButton.click();
  await nextButton.click();
  await expect(
    page.getByText('Times unavailable – set a location'),
  ).toBeVisible();
});

test('choosing Urdu mirrors the layout without a restart', async ({ page }) => {
  await page.getByRole('radio', { name: 'اردو' }).click();
  await page.getByTestId('onboarding-next').click();
  const backButtonBox = await page
    .getByRole('button', { name: 'واپس' })
    .boundingBox();
  expect(backButtonBox.x).toBeGreaterThan(300);
});
