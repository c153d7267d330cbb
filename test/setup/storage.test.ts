import { screen } from '@testing-library/react-native';

import { GYM, HOME } from '@test/support/examples';
import { launch } from '@test/support/headless';
import { newPhone } from '@test/support/phone';
import { button, openApp, pickBySearch, tap, whileAway } from '@test/support/screens';

async function setWork() {
  await tap('Set Work');
  await pickBySearch('Getty Center');
}

test('corrupt places do not cost the good ones', async () => {
  const { app } = await launch(
    newPhone({}, { places: [HOME, { ...GYM, lat: 'north' }, null, GYM] }),
  );

  expect(app.places.getState().list).toEqual([HOME, GYM]);
});

test('a setting out of range falls back to its default, and the others stay', async () => {
  const settings = { language: 'tlh', defaultBufferMin: 25, foregroundRecheckSec: 5 };

  const { app } = await launch(newPhone({}, { settings }));

  expect(app.settings.getState().preferences).toMatchObject({
    language: 'system',
    defaultBufferMin: 25,
    foregroundRecheckSec: 120,
  });
});

test.each([
  ['{"version":3,"data":{"places":[]}}', 'Your data is from a newer version'],
  ['{"version":1,"data":[{"id":"ho', 'Your saved data could not be read'],
  ['{"version":1,"data":"places"}', 'Your saved data could not be read'],
])('%s is reported, and never written over', async (text, message) => {
  const phone = newPhone();
  phone.disk.set('places', text);
  await openApp(phone);

  await setWork();

  expect(screen.getByText(message)).toBeVisible();
  expect(phone.disk.get('places')).toBe(text);
});

describe('storage that cannot be read', () => {
  let phone;
  let read;

  beforeEach(async () => {
    phone = newPhone({}, { places: [HOME] });
    read = jest.spyOn(phone.services.storage, 'getItem').mockRejectedValue(new Error('locked'));
    await openApp(phone);
  });

  test('is reported, and not written over', async () => {
    await setWork();

    expect(screen.getByText('Your saved data could not be read')).toBeVisible();
    expect(phone.stored('places')).toMatchObject([{ kind: 'home' }]);
  });

  test('is read again on return to the app', async () => {
    await whileAway(phone, () => read.mockRestore());

    expect(button('Home')).toBeVisible();
  });
});

describe('storage that cannot be written', () => {
  let phone;
  let write;

  beforeEach(async () => {
    phone = await openApp();
    write = jest.spyOn(phone.services.storage, 'setItem').mockRejectedValue(new Error('full'));
    await setWork();
  });

  test('is reported, and the change is kept in the meantime', () => {
    expect(screen.getByText('Your changes could not be saved')).toBeVisible();
    expect(button('Work')).toBeVisible();
  });

  test('gets the change on Try again', async () => {
    write.mockRestore();

    await tap('Try again');

    expect(phone.stored('places')).toMatchObject([{ kind: 'work' }]);
    expect(screen.queryByRole('alert')).toBeNull();
  });
});
