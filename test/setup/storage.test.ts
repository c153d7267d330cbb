import { screen } from '@testing-library/react-native';

import { GYM, HOME } from '@test/support/examples';
import { launch } from '@test/support/headless';
import { newPhone } from '@test/support/phone';
import {
  button,
  openApp,
  pickBySearch,
  reopenApp,
  startTrip,
  tap,
  whileAway,
} from '@test/support/screens';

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

test('a newer format is reported, and never written over', async () => {
  const text = '{"version":3,"data":{"places":[]}}';
  const phone = newPhone();
  phone.disk.set('places', text);
  await openApp(phone);

  await setWork();

  expect(screen.getByText('Your data is from a newer version')).toBeVisible();
  expect(phone.disk.get('places')).toBe(text);
});

describe.each([
  ['text that is cut short', '{"version":1,"data":[{"id":"ho'],
  ['a list that is not one', '{"version":2,"data":"places"}'],
  ['a Home with a bad latitude', JSON.stringify({ version: 1, data: [{ ...HOME, lat: 'north' }] })],
  ['a Home with a bad icon', JSON.stringify({ version: 2, data: [{ ...HOME, icon: 5 }] })],
])('%s', (_damage, text) => {
  let phone;

  beforeEach(() => {
    phone = newPhone();
    phone.disk.set('places', text);
  });

  test('is copied aside, and the app saves again', async () => {
    await openApp(phone);

    await setWork();

    expect(phone.disk.get('places.damaged.2027-01-07T15:00:00.000Z')).toBe(text);
    expect(phone.stored('places').at(-1)).toMatchObject({ kind: 'work' });
  });

  test('is reported once', async () => {
    await openApp(phone);
    expect(screen.getByText('Some saved data was damaged')).toBeVisible();

    await reopenApp(phone);

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

test('damaged text that cannot be copied aside is not written over', async () => {
  const phone = newPhone();
  phone.disk.set('places', '{"vers');
  jest.spyOn(phone.services.storage, 'setItem').mockRejectedValueOnce(new Error('full'));
  await openApp(phone);

  await setWork();

  expect(phone.disk.get('places')).toBe('{"vers');
});

describe('a running trip that is damaged', () => {
  let phone;

  beforeEach(async () => {
    phone = await openApp();
    await startTrip();
    phone.disk.set('trip', phone.disk.get('trip').slice(0, 80));
    await reopenApp(phone);
  });

  test('is reported at each launch, and keeps its alert', async () => {
    await reopenApp(phone);

    expect(screen.getByText('Your trip could not be read')).toBeVisible();
    expect(phone.pendingDepartures()).toHaveLength(1);
  });

  test('can be cleared', async () => {
    await tap('Clear');

    expect([...phone.alerts.pending(), ...phone.cards()]).toEqual([]);
  });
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
