import { expect, test } from '@playwright/test';

import de from '../../src/core/i18n/locales/de.json';
import en from '../../src/core/i18n/locales/en.json';

const PHONES = [
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  { width: 375, height: 667, insets: { top: 20 } },
];

for (const [language, words] of Object.entries({ en, de })) {
  for (const { width, height, insets } of PHONES) {
    test(`no message moves the wheel or the buffer at ${width}×${height} in ${language}`, async ({
      page,
    }) => {
      const app = page.getByRole('main');
      const hour = app.getByLabel('Hour', { exact: true });
      const lessBuffer = app.getByRole('button', {
        name: words.common.decrease.replace('{{name}}', words.plan.buffer),
      });
      const positions = () => Promise.all([hour.boundingBox(), lessBuffer.boundingBox()]);

      await page.setViewportSize({ width, height });
      const devTools = await page.context().newCDPSession(page);
      await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
      await page.clock.install({ time: new Date('2027-01-07T07:25-08:00') });
      await page.addInitScript(
        (settings) => sessionStorage.setItem('settings', settings),
        JSON.stringify({ version: 2, data: { language } }),
      );
      await page.goto('/');
      await app.getByRole('button', { name: words.picker.search }).click();
      await app.getByRole('searchbox').fill('union');
      await expect(app.getByText('Union Station')).toBeVisible();

      // With the clock stopped, the map service does not answer.
      await page.clock.pauseAt(new Date('2027-01-07T07:30-08:00'));
      await app.getByText('Union Station').click();
      await expect(hour).toBeVisible();
      await expect(app.getByRole('progressbar')).toBeVisible();
      const whileLoading = await positions();
      await page.clock.resume();

      async function expectSteadyWith(message) {
        await expect(app.getByText(message)).toBeInViewport({ ratio: 1 });
        await expect(lessBuffer).toBeInViewport({ ratio: 1 });
        expect(await positions()).toEqual(whileLoading);
      }

      await expectSteadyWith(words.plan.disclaimer);

      await app.getByLabel('Minute', { exact: true }).fill('5');
      await expectSteadyWith(words.plan.late);

      // The panel is hidden on a narrow page.
      await page.getByLabel('Offline').dispatchEvent('click');
      await hour.fill('12');
      await expectSteadyWith(words.failure.unreachable.title);
    });
  }
}
