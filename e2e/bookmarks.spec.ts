import { expect, openApp, pressButton, seedRecords, test } from './fixtures';
import { swipeRow } from './gestures';
import { expectPage, openAyatAlKursiSheet } from './quranActions';

test('acceptance check 12: a bookmark of 2:255 opens at that ayah', async ({
  page,
}) => {
  await openApp(page, '/quran/page/42');
  await openAyatAlKursiSheet(page);
  await pressButton(page, 'Bookmark');
  await expect(page.getByTestId('bookmark-ribbon')).toBeInViewport();
  await pressButton(page, 'Next page');
  await expectPage(page, 43);
  await pressButton(page, 'Back');
  await pressButton(page, 'Bookmarks');
  await expect(page.getByTestId('bookmark')).toContainText(
    'there is no deity except Him',
  );
  await page.getByText('Al-Baqarah 2:255').click();
  await expectPage(page, 42);
  await expect(page.getByTestId('highlighted-ayah').last()).toContainText(
    '٢٥٥',
  );
});

test('a note bookmarks its ayah, and is edited without losing typed text', async ({
  page,
}) => {
  const noteField = page.getByRole('textbox', { name: 'Note' });
  await openApp(page, '/quran/page/42');
  await openAyatAlKursiSheet(page);
  await pressButton(page, 'Add a note');
  await noteField.fill('After <b>every</b> prayer');
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');
  await pressButton(page, 'Bookmarks');
  await expect(page.getByTestId('bookmark')).toContainText(
    'After <b>every</b> prayer',
  );

  await pressButton(page, 'Edit bookmark 2:255');
  await noteField.fill('x'.repeat(2001));
  await pressButton(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('2000 characters');
  await noteField.fill('قبل النوم');
  await pressButton(page, 'Close');
  await pressButton(page, 'Keep editing');
  await pressButton(page, 'Save');
  await expect(page.getByTestId('bookmark').getByText('قبل النوم')).toHaveCSS(
    'direction',
    'rtl',
  );
});

test('a deleted bookmark comes back with its note on undo', async ({
  page,
}) => {
  await seedRecords(page, [
    {
      type: 'bookmark',
      id: 'a',
      data: {
        surah: 18,
        ayah: 10,
        note: 'Friday',
        createdAt: '2027-01-01T00:00:00.000Z',
      },
    },
  ]);
  await openApp(page, '/quran/bookmarks');
  await swipeRow(page.getByTestId('bookmark'));
  await expect(page.getByText('No bookmarks yet')).toBeVisible();
  await pressButton(page, 'Undo');
  await expect(page.getByTestId('bookmark')).toContainText('Friday');
  await pressButton(page, 'Edit bookmark 18:10');
  await pressButton(page, 'Delete bookmark');
  await pressButton(page, 'Open the mushaf');
  await expectPage(page, 1);
});
