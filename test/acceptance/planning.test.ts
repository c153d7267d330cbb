import { screen } from '@testing-library/react-native';

import { newPhone } from '@test/support/phone';
import { barColours, button, openApp, planTrip } from '@test/support/screens';

test('a 30-minute drive by 09:00 with a 10-minute buffer leaves at 08:20', async () => {
  await openApp();

  await planTrip('Union Station', '09:00');

  expect(screen.getByText('08:20')).toBeVisible();
  expect(screen.getByText('30 min drive')).toBeVisible();
});

test('an arrival too soon to make says to leave now, and cannot be started', async () => {
  await openApp(newPhone({ driveSec: 1200 }));

  await planTrip('Union Station', '07:01');

  expect(screen.getByText('You should already have left — leave now')).toHaveStyle({
    color: '#B3241A',
  });
  expect(screen.getByText('If you leave now, you will arrive at 07:20.')).toBeVisible();
  expect(button('Start countdown')).toBeDisabled();
});

test('the bar is green, amber and red by traffic, and grey where a part failed', async () => {
  await openApp();

  await planTrip();

  expect(barColours()).toBe('GGGGGAAGGGGARRRAG-GG');
});
