import { at, jumpTo } from '@test/support/clock';
import { launch } from '@test/support/headless';
import { newPhone } from '@test/support/phone';

// What a released version stored. Never edit one: a new format adds a file, and a migration.
import version1 from '../fixtures/stored-v1.json';

const draft = version1.draft.data;
const { warnedTravelSec, ...trip } = version1.trip.data;

// A draft's copy of a place does not need that place's dates.
const asSpot = ({ createdAt, lastUsedAt, ...spot }) => spot;

test('everything stored in format 1 opens whole', async () => {
  const phone = newPhone();
  for (const [key, stored] of Object.entries(version1)) phone.disk.set(key, JSON.stringify(stored));
  phone.services.liveActivity.start({});
  phone.lock();
  jumpTo(at('07:30'));

  const { app } = await launch(phone);

  const opened = {
    settings: app.settings.getState().preferences,
    places: app.places.getState().list,
    draft: app.planner.getState().draft,
    trip: app.trip.getState().trip,
  };
  expect(JSON.parse(JSON.stringify(opened))).toMatchObject({
    settings: version1.settings.data,
    places: version1.places.data,
    draft: { ...draft, destination: asSpot(draft.destination), origin: asSpot(draft.origin) },
    trip: {
      ...trip,
      shortestTravelSec: 2200,
      warning: { reason: 'traffic', fromTravelSec: 1800, isSent: true },
    },
  });
});
