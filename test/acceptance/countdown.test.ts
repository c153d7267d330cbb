import { act, screen } from '@testing-library/react-native';

import { at, jumpTo } from '@test/support/clock';
import { openApp, startTrip, wait, whileAway } from '@test/support/screens';

test('the Lock Screen counts down to the departure', async () => {
  const phone = await openApp();
  await startTrip();

  act(phone.lock);

  expect(phone.cards()).toMatchObject([
    { content: { departAtMs: at('08:20').getTime() }, showsLeaveNow: false },
  ]);
});

test('at zero a locked phone shows the app’s name, and the notification arrives', async () => {
  const phone = await openApp();
  await startTrip();

  act(phone.lock);
  jumpTo(at('08:20'));

  expect(phone.cards()).toMatchObject([
    { content: { text: { appName: 'Go O’Clock' } }, showsLeaveNow: true },
  ]);
  expect(phone.alerts.delivered().at(-1)).toMatchObject({ title: 'Leave now', at: at('08:20') });
});

test('a drive that grows to 2,200 s warns, and moves the departure and its alert', async () => {
  const phone = await openApp();
  await startTrip();

  await wait(120);

  expect(screen.getByText('Traffic got worse')).toBeVisible();
  expect(screen.getByText('Leave at 08:13 instead of 08:20.')).toBeVisible();
  expect(phone.pendingDepartures()).toEqual([at('08:13')]);
});

test('a drive that grows to 1,900 s moves the departure without a warning', async () => {
  const phone = await openApp();
  await startTrip();

  phone.conditions.driveSec = 1900;
  await wait(120);

  expect(screen.getByText('at 08:18')).toBeVisible();
  expect(screen.queryByText('Traffic got worse')).toBeNull();
});

describe('in airplane mode', () => {
  async function returnAfter15Minutes() {
    const phone = await openApp();
    await startTrip();
    phone.conditions.mapFailure = 'unreachable';
    await whileAway(phone, () => jumpTo(at('07:15')));
    return phone;
  }

  test('the estimate is flagged as stale', async () => {
    await returnAfter15Minutes();

    expect(screen.getByText('May be out of date')).toBeVisible();
    expect(screen.getByText('Last checked 07:00')).toBeVisible();
  });

  test('the scheduled notification still fires', async () => {
    const phone = await returnAfter15Minutes();

    jumpTo(at('08:20'));

    expect(phone.deliveredDepartures()).toEqual([at('08:20')]);
  });
});
