import { screen } from '@testing-library/react-native';

import hebrew from '@/core/i18n/locales/he.json';
import { at } from '@test/support/clock';
import { newPhone } from '@test/support/phone';
import { directionAt, openApp, openTab, reopenApp, startTrip, tap } from '@test/support/screens';

test('the app opens in the first of the phone’s languages that it has', async () => {
  await openApp(newPhone({ languageTags: ['rm-CH', 'de-CH'] }));

  expect(screen.getByText('Einstellungen')).toBeVisible();
});

describe('choosing Hebrew during a trip', () => {
  let phone;

  const departureTitle = () => phone.alerts.pending().find(({ id }) => id === 'departure').title;

  beforeEach(async () => {
    phone = await openApp(newPhone({ driveSec: 1800 }));
    await startTrip();
    await openTab('Settings');
    await tap('Language, System');
    await tap('עברית', 'radio');
  });

  test('rewords the pending alert and the card', () => {
    expect(departureTitle()).toBe(hebrew.trip.leaveNow);
    expect(phone.cards()[0].content.text.leaveNow).toBe(hebrew.trip.leaveNow);
  });

  test('and then System rewords them back, and keeps the trip', async () => {
    await tap(hebrew.settings.system, 'radio');

    expect(departureTitle()).toBe('Leave now');
    expect(phone.cards()).toMatchObject([
      { id: 'card-1', content: { text: { leaveNow: 'Leave now' } } },
    ]);
    expect(phone.pendingDepartures()).toEqual([at('08:20')]);
  });

  test('flips the tabs and the bar, but not the countdown’s digits', async () => {
    await tap(hebrew.common.back);
    await openTab(hebrew.tabs.trip);

    expect(directionAt(screen.getByText(hebrew.tabs.places))).toBe('rtl');
    expect(directionAt(screen.getAllByTestId('traffic-part')[0])).toBe('rtl');
    expect(directionAt(screen.getByText('19'))).toBe('ltr');
  });

  test('sets the direction of native views for the next launch', () => {
    expect(phone.nativeDirection.getState()).toBe('rtl');
  });

  test('survives a relaunch', async () => {
    await reopenApp(phone);

    expect(screen.getByText(hebrew.trip.leftNow)).toBeVisible();
  });
});

test('in Hebrew a sheet and its text field run right to left', async () => {
  await openApp(newPhone({ languageTags: ['he-IL'] }));

  await tap(hebrew.picker.search);

  const field = screen.getByPlaceholderText(hebrew.picker.search);
  expect(directionAt(field)).toBe('rtl');
  expect(field).toHaveStyle({ textAlign: 'right' });
});
