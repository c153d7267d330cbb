import { screen } from '@testing-library/react-native';

import { STORE_URL } from '@/core/identity';
import { directionAt, openApp, openTab, tap, wait } from '@test/support/screens';

describe('choosing Hebrew on an English phone', () => {
  beforeEach(async () => {
    await openApp();
    await openTab('Settings');
    await tap('Language, System');
    await tap('עברית', 'radio');
  });

  test('turns the app right to left in Hebrew, with no restart', () => {
    expect(directionAt(screen.getByRole('heading', { name: 'שפה' }))).toBe('rtl');
  });

  test('is undone by choosing System', async () => {
    await tap('שפת המערכת', 'radio');

    expect(directionAt(screen.getByRole('heading', { name: 'Language' }))).toBe('ltr');
  });
});

test('Share shows its label, then opens the share sheet with the store link', async () => {
  const phone = await openApp();
  await openTab('Settings');

  await tap('Share app');
  expect(screen.getByText('Share app')).toBeVisible();
  expect(phone.systemCalls).toEqual([]);

  await wait(1);
  expect(phone.systemCalls).toEqual([`Share ${STORE_URL}`]);
});
