import { screen } from '@testing-library/react-native';

import { at } from '@test/support/clock';
import { newPhone } from '@test/support/phone';
import { openApp, startTrip, tap } from '@test/support/screens';

describe('an unexpected error in a screen', () => {
  let phone;

  beforeEach(async () => {
    phone = await openApp();
    await startTrip();
    jest.spyOn(console, 'error').mockImplementation(() => {});
    jest.spyOn(phone.services, 'MapView').mockImplementation(() => {
      throw new Error('unexpected');
    });
    await tap('Plan another trip');
  });

  test('shows a calm screen, and keeps the alert', () => {
    expect(screen.getByText('Something went wrong')).toBeVisible();
    expect(phone.pendingDepartures()).toEqual([at('08:20')]);
  });

  test('leads back to the trip, even though the fault remains', async () => {
    await tap('Back to the app');

    expect(screen.getByText('at 08:20')).toBeVisible();
  });
});

test.each(['/picker', '/pin', '/no-such-screen'])(
  'a link to %s lands on the Trip tab',
  async (url) => {
    await openApp(newPhone(), url);

    expect(screen.getByText('Where do you need to be?')).toBeVisible();
  },
);
