import { screen } from '@testing-library/react-native';

import { passSeconds } from '@test/support/clock';
import { HOME } from '@test/support/examples';
import { launch } from '@test/support/headless';
import { never, newPhone } from '@test/support/phone';
import { openApp, tap } from '@test/support/screens';

test('a permission read that never answers does not hold up the launch', async () => {
  const phone = newPhone();
  jest.spyOn(phone.services.notifier, 'permission').mockImplementation(never);

  await openApp(phone);

  expect(screen.getByText('Where do you need to be?')).toBeVisible();
});

test('storage that never answers is reported after 5 s', async () => {
  const phone = newPhone();
  jest.spyOn(phone.services.storage, 'getItem').mockImplementation(never);

  const { app } = await launch(phone);
  await passSeconds(4);

  expect(app.storage.getState().problems.places).toBe('unreadable');
});

describe('a fault in the app’s own code', () => {
  const cause = new TypeError('undefined is not a function');
  let phone;

  beforeEach(async () => {
    phone = await openApp(newPhone({}, { places: [HOME] }));
    jest.spyOn(phone.services.routes, 'travelTime').mockRejectedValue(cause);
    await tap('Home');
  });

  test('is not blamed on the connection', () => {
    expect(screen.getByText('Something went wrong')).toBeVisible();
  });

  test('is logged with its step', () => {
    expect(phone.logged).toContainEqual({ step: 'driveTime', cause });
  });
});
