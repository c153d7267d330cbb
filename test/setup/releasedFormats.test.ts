import { at, jumpTo } from '@test/support/clock';
import { launch } from '@test/support/headless';
import { newPhone } from '@test/support/phone';

// What released versions stored. Never edit one: a new format adds a file, and a migration.
import version1 from '../fixtures/stored-v1.json';
import version2 from '../fixtures/stored-v2.json';

/** Launches in the background, where nothing changes what was read. */
async function open(fixture) {
  const phone = newPhone();
  for (const [key, stored] of Object.entries(fixture)) phone.disk.set(key, JSON.stringify(stored));
  phone.lock();
  jumpTo(at('07:30'));

  const { app } = await launch(phone);
  const opened = {
    settings: app.settings.getState().preferences,
    places: app.places.getState().list,
    draft: app.planner.getState().draft,
    trip: app.trip.getState().trip,
    upcoming: app.upcoming.getState().trips,
    errors: phone.logged,
  };
  return JSON.parse(JSON.stringify(opened));
}

// A plan's copy of a place does not need that place's dates.
const asSpot = ({ createdAt, lastUsedAt, ...spot }) => spot;
const asPlan = (plan) => ({
  ...plan,
  destination: asSpot(plan.destination),
  origin: plan.origin && asSpot(plan.origin),
});

test('everything stored in format 1 opens whole', async () => {
  const { warnedTravelSec, ...trip } = version1.trip.data;

  expect(await open(version1)).toMatchObject({
    settings: version1.settings.data,
    places: version1.places.data,
    draft: asPlan(version1.draft.data),
    trip: {
      ...trip,
      shortestTravelSec: 2200,
      warning: { reason: 'traffic', fromTravelSec: 1800, isSent: true },
    },
    errors: [],
  });
});

test('everything stored in format 2 opens whole', async () => {
  expect(await open(version2)).toEqual({
    settings: version2.settings.data,
    places: version2.places.data,
    draft: asPlan(version2.draft.data),
    trip: version2.trip.data,
    upcoming: version2.upcoming.data.map(asPlan),
    errors: [],
  });
});
