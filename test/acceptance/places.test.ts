import { screen } from '@testing-library/react-native';

import { HOME, PIER } from '@test/support/examples';
import { newPhone } from '@test/support/phone';
import { button, dropPin, openApp, openTab, startTripToSaved, tap } from '@test/support/screens';

test('a fresh install has no saved places, and offers to add one', async () => {
  await openApp();

  await openTab('Places');

  expect(screen.getByText('No saved places yet')).toBeVisible();
  expect(button('Add')).toBeVisible();
});

test('a trip to Home says Home on the screen, the card and the alert, never its address', async () => {
  const phone = await openApp(newPhone({}, { places: [HOME] }));

  await startTripToSaved('Home');

  expect(screen.getByText('Home · arrive by 09:00')).toBeVisible();
  expect(screen.queryByText(/Elm/)).toBeNull();
  expect(phone.cards()[0].content.text.destination).toBe('Home');
  expect(phone.alerts.pending().map((alert) => alert.body)).toEqual([
    'Home · Leave at 08:20 · arrive by 09:00',
    'Home · Tap to check the traffic before you go.',
  ]);
});

describe('a pin saved as a favourite', () => {
  beforeEach(async () => {
    await openApp();
    await tap('Drop a pin');
    await dropPin(PIER);
    await tap('Save as favourite');
    await tap('Back');
  });

  test('appears in Places', async () => {
    await openTab('Places');

    expect(button('Near Santa Monica Pier, 200 Santa Monica Pier')).toBeVisible();
  });

  test('appears in the picker', async () => {
    await tap('Search for a place');

    expect(screen.getByText('Favourites')).toBeVisible();
    expect(button('Near Santa Monica Pier, 200 Santa Monica Pier')).toBeVisible();
  });
});
