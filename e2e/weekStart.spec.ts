import { expect, test } from './support/fixtures';

for (const [locale, day, firstCell] of [
  ['en-US', 'Sunday', 'Sunday 27 December'],
  ['en-GB', 'Monday', 'Monday 28 December'],
  ['ar-EG', 'Saturday', 'Saturday 26 December'],
]) {
  test.describe(`in ${locale}`, () => {
    test.use({ locale });

    test(`a new install starts its weeks on ${day}`, async ({ phone }) => {
      await phone.launch();
      await phone.tab('Calendar').click();
      await expect(phone.button(/^\w+day \d/).first()).toHaveAccessibleName(
        new RegExp(`^${firstCell}`),
      );
      await phone.openSettings();
      await expect(phone.button(`Week start: ${day}`)).toBeVisible();
      await expect(phone.button(/^Typed dates/)).toHaveCount(Number(locale === 'en-US'));
    });
  });
}
