import { expect, test } from '@playwright/test';

test('a driver plans a trip, starts it, and is told when to leave', async ({ page }) => {
  const errors = [];
  page.on('pageerror', (error) => errors.push(error));
  const app = page.getByRole('main');
  const liveActivity = page.getByRole('region', { name: 'Live Activity' });
  const click = (name) => page.getByRole('button', { name }).click();

  await page.clock.install({ time: new Date('2027-01-07T07:25-08:00') });
  await page.goto('/');

  await click('Search for a place');
  await app.getByRole('searchbox').fill('union');
  await click('Union Station');
  await app.getByLabel('Hour', { exact: true }).fill('9');
  await app.getByLabel('Minute', { exact: true }).fill('0');
  await expect(app.getByText('08:20')).toBeVisible();
  await expect(app.getByText('Traffic now: congested past halfway.')).toBeVisible();

  await click('Start countdown');
  await expect(app.getByRole('timer')).toBeVisible();
  await expect(liveActivity).toContainText('Leave at 08:20');

  await page.getByLabel('Lock', { exact: true }).check();
  await page.getByLabel('Drive time').fill('45');
  await click('Grant a wake');
  await expect(liveActivity).toContainText('Leave at 08:05 15 min earlier');

  await click('+60 min');
  await page.reload();
  await expect(app.getByText('Leave now', { exact: true })).toBeVisible();
  await expect(liveActivity).toContainText('Go O’Clock');
  await expect(page.getByRole('region', { name: 'Delivered notifications' })).toContainText(
    '08:05:00 Leave now',
  );

  await click('Left now');
  await expect(liveActivity).not.toContainText('Union Station');
  expect(errors).toEqual([]);
});
