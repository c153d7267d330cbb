import { act, fireEvent, screen } from '@testing-library/react-native';

import { at } from '@test/support/clock';
import { aPlace, FAMILY_EMOJI, GYM, PIER } from '@test/support/examples';
import { newPhone } from '@test/support/phone';
import {
  button,
  map,
  openApp,
  openTab,
  pickBySearch,
  reopenApp,
  startTripToSaved,
  tap,
  type,
} from '@test/support/screens';

async function openPlaces(places = [GYM]) {
  const phone = await openApp(newPhone({}, { places }));
  await openTab('Places');
  return phone;
}

async function renameGym(name) {
  await tap(/Gym/);
  type('Name', name);
  await tap('Save');
}

test('Add saves a search result under a tidied name and an emoji', async () => {
  const phone = await openPlaces([]);
  await tap('Add');
  await pickBySearch('Central Library');

  type('Name', '  Book   club ');
  type('Emoji (optional)', '📚');
  await tap('Save');

  expect(button('Book club, 630 W 5th St')).toBeVisible();
  expect(phone.stored('places')).toMatchObject([
    { kind: 'favourite', name: 'Book club', icon: '📚' },
  ]);
});

test('a place can be moved, and keeps its name', async () => {
  const phone = await openPlaces();
  await tap(/Gym/);

  await tap(/Change location/);
  await pickBySearch('Santa Monica Pier');
  await tap('Save');

  expect(phone.stored('places')).toMatchObject([{ id: 'gym', name: 'Gym', lat: PIER.lat }]);
});

test.each([
  ['   ', 'Enter a name.'],
  ['a'.repeat(41), 'Use 40 characters or fewer.'],
])('the name "%s" is refused with a reason, and stays as typed', async (name, reason) => {
  const phone = await openPlaces();

  await renameGym(name);

  expect(screen.getByText(reason)).toBeVisible();
  expect(screen.getByLabelText('Name').props.value).toBe(name);
  expect(phone.stored('places')).toMatchObject([{ name: 'Gym' }]);
});

test('39 letters and a family emoji are saved whole, and survive a relaunch', async () => {
  const name = 'a'.repeat(39) + FAMILY_EMOJI;
  const phone = await openPlaces();
  await renameGym(name);

  await reopenApp(phone);

  expect(button(name)).toBeVisible();
});

describe.each(["Mum & Dad's <b>{{x}} $t(y)", '$& {{place}} {{time}} $t(kind.home)'])(
  'the name %s',
  (name) => {
    test('is shown exactly so on the screen, the card and the alert', async () => {
      const phone = await openPlaces();
      await renameGym(name);
      await openTab('Trip');

      await startTripToSaved(name);

      expect(screen.getByText(`${name}\narrive by 09:00`)).toBeVisible();
      expect(phone.cards()[0].content.text.destination).toBe(name);
      expect(phone.alerts.pending()[0].body).toContain(name);
    });

    test('is shown exactly so as a start point', async () => {
      await openApp(
        newPhone({}, { places: [GYM, aPlace({ id: 'other', name, address: '', lat: 34.2 })] }),
      );
      await tap('Gym');

      await tap('Starting from: Current location');
      await tap(name);

      expect(screen.getByText(`Starting from: ${name}`)).toBeVisible();
    });
  },
);

describe('going back from unsaved changes', () => {
  beforeEach(async () => {
    await openPlaces();
    await tap(/Gym/);
    type('Name', 'Pool');
    await tap('Back');
  });

  test('keeps them if the driver thinks again', async () => {
    await tap('Cancel');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Pool');
  });

  test('drops them on Discard', async () => {
    await tap('Discard');

    expect(button(/Gym/)).toBeVisible();
  });
});

describe('a place is deleted', () => {
  test('by the button behind a swipe', async () => {
    const phone = await openPlaces();

    await act(async () =>
      fireEvent.press(screen.getByText('Delete', { includeHiddenElements: true })),
    );
    expect(screen.getByText('Delete this place?')).toBeVisible();
    await tap('Delete');

    expect(phone.stored('places')).toEqual([]);
  });

  test('by a VoiceOver action', async () => {
    const phone = await openPlaces();

    await act(async () =>
      fireEvent(button(/Gym/), 'accessibilityAction', { nativeEvent: { actionName: 'delete' } }),
    );
    await tap('Delete');

    expect(phone.stored('places')).toEqual([]);
  });

  test('from the editor, which leaves a trip to it running', async () => {
    const phone = await openApp(newPhone({}, { places: [GYM] }));
    await startTripToSaved('Gym');
    await openTab('Places');
    await tap(/Gym/);

    await tap('Delete');
    await tap('Delete');

    expect(screen.getByText('No saved places yet')).toBeVisible();
    expect(phone.pendingDepartures()).toEqual([at('08:20')]);
  });
});

test.each([
  ['Clear', ['gym']],
  ['Cancel', ['gym', 'recent']],
])('Clear recents asks first, and honours %s', async (answer, ids) => {
  const phone = await openPlaces([GYM, aPlace({ id: 'recent', kind: 'recent' })]);

  await tap('Clear recents');
  await tap(answer);

  expect(phone.stored('places').map(({ id }) => id)).toEqual(ids);
});

test('a found name reaches the editor as it is, whatever its characters', async () => {
  const name = '100% A%20B & "C" #1?=+ 東京 🎒';
  const phone = await openPlaces([]);
  jest.spyOn(phone.services.routes, 'search').mockResolvedValue([{ ...PIER, name }]);
  await tap('Add');

  await pickBySearch('100');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue(name);
});

test('a link to a place that is gone lands on Places', async () => {
  await openApp(newPhone(), '/place?id=gone');

  expect(screen.getByText('No saved places yet')).toBeVisible();
});

describe('a favourite saved under the map’s name', () => {
  let phone;

  beforeEach(async () => {
    phone = await openPlaces([]);
    await tap('Add');
    await pickBySearch('Central Library');
    await tap('Save');
  });

  test('takes the new name when it is moved', async () => {
    await tap(/Central Library/);

    await tap(/Change location/);
    await pickBySearch('Getty Center');
    await tap('Save');

    expect(phone.stored('places')).toMatchObject([{ name: 'Getty Center' }]);
  });

  test('is opened when it is added again', async () => {
    await tap('Add');

    await pickBySearch('Central Library');

    expect(screen.getByText('Edit place')).toBeVisible();
  });
});

test('the pin map for a move opens on the place, with its pin', async () => {
  await openPlaces();
  await tap(/Gym/);
  await tap(/Change location/);

  await tap('Drop a pin');

  expect(map().props).toMatchObject({
    destination: { lat: GYM.lat, lon: GYM.lon },
    frame: [{ lon: GYM.lon }, { lon: GYM.lon }],
  });
});
