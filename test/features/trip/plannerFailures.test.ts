import { screen } from '@testing-library/react-native';

import { at, jumpTo } from '@test/support/clock';
import { HOME } from '@test/support/examples';
import { newPhone } from '@test/support/phone';
import {
  barColours,
  button,
  closeApp,
  openApp,
  planTrip,
  tap,
  turnWheel,
  wait,
} from '@test/support/screens';

async function planToHomeWhen(conditions) {
  const phone = await openApp(newPhone(conditions, { places: [HOME] }));
  await tap('Home');
  return phone;
}

test.each([
  ['unreachable', 'Can’t reach Apple Maps'],
  ['rateLimited', 'Apple Maps is busy'],
  ['noRoute', 'No driving route found'],
])('with no estimate, %s says "%s" and cannot start', async (mapFailure, title) => {
  await planToHomeWhen({ mapFailure });

  expect(screen.getByText(title)).toBeVisible();
  expect(button('Start countdown')).toBeDisabled();
});

test('a call that never answers gives up after 15 s', async () => {
  await planToHomeWhen({ mapDelayMs: 3_600_000 });
  await wait(13);
  expect(screen.getByText('Checking traffic…')).toBeVisible();

  await wait(1);

  expect(screen.getByText('Apple Maps is not answering')).toBeVisible();
});

test('Try again brings both the time and the bar', async () => {
  const phone = await planToHomeWhen({ mapFailure: 'unreachable' });
  phone.conditions.mapFailure = null;

  await tap('Try again');
  await wait(3);

  expect(screen.getByText('07:20')).toBeVisible();
  expect(barColours()).toBe('GGGGGAAGGGGARRRAG-GG');
});

test('a rate limit clears by itself once the minute has passed', async () => {
  const phone = await planToHomeWhen({ mapFailure: 'rateLimited' });
  await wait(59);

  phone.conditions.mapFailure = null;
  await wait(25);

  expect(button('Start countdown')).toBeEnabled();
  expect(barColours()).toBe('GGGGGAAGGGGARRRAG-GG');
});

test('edits that use up the minute’s requests say so, and then go through', async () => {
  await planToHomeWhen({});
  for (let hour = 10; hour <= 17; hour++) await turnWheel(`${hour}:00`);
  expect(screen.getByText('Apple Maps is busy')).toBeVisible();

  await wait(40);

  expect(button('Start countdown')).toBeEnabled();
  expect(screen.queryByText('Apple Maps is busy')).toBeNull();
});

test('a slow refresh leaves the figures on screen', async () => {
  const phone = await openApp();
  await planTrip();

  phone.conditions.mapDelayMs = 10_000;
  await turnWheel('10:00');

  expect(screen.getByText('09:20')).toBeVisible();
  expect(barColours()).toBe('GGGGGAAGGGGARRRAG-GG');
});

describe('offline after a relaunch, with an estimate from 15 minutes ago', () => {
  beforeEach(async () => {
    const phone = await openApp();
    await planTrip();
    closeApp(phone);
    jumpTo(at('07:15'));
    phone.conditions.mapFailure = 'unreachable';
    await openApp(phone);
  });

  test('the estimate is shown, flagged', () => {
    expect(screen.getByText('08:20')).toBeVisible();
    expect(screen.getByText('May be out of date')).toBeVisible();
    expect(screen.getByText('Can’t reach Apple Maps')).toBeVisible();
  });

  test('the countdown can start', () => {
    expect(button('Start countdown')).toBeEnabled();
  });

  test('the countdown cannot start for another arrival time', async () => {
    await turnWheel('17:00');

    expect(button('Start countdown')).toBeDisabled();
  });

  test('the bar claims nothing about traffic now', () => {
    expect(screen.getByText(/Traffic now: not available/)).toBeVisible();
  });
});
