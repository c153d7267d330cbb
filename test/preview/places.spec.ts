import { expect, test } from '@playwright/test';

import he from '../../src/core/i18n/locales/he.json';
import version1 from '../fixtures/stored-v1.json';

test('in Hebrew, the Delete button behind a swipe can be tapped', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 844 });
  await page.addInitScript((stored) => Object.assign(sessionStorage, stored), {
    places: JSON.stringify(version1.places),
    settings: JSON.stringify({ version: 2, data: { language: 'he' } }),
  });
  await page.goto('/places');
  const row = page.getByRole('button', { name: he.kind.work, exact: true });
  const y = (await row.boundingBox()).y + 20;

  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Input.synthesizeScrollGesture', {
    x: 100,
    y,
    xDistance: 150,
    gestureSourceType: 'touch',
  });
  await page.mouse.click(55, y);

  await expect(page.getByText(he.places.deleteTitle)).toBeVisible();
});

test('the picker opened from a link clears the status bar', async ({ page }) => {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 47 } });

  await page.goto('/picker?target=destination');

  const close = await page.getByRole('button', { name: 'Close' }).boundingBox();
  expect(close.y).toBeGreaterThanOrEqual(47);
});
