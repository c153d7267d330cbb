import { at, jumpTo } from '@test/support/clock';
import { launch } from '@test/support/headless';
import { newPhone } from '@test/support/phone';

// What a released version stored. Never edit one: a new format adds a file, and a migration.
import version1 from '../fixtures/stored-v1.json';

test('everything stored in format 1 opens whole', async () => {
  const phone = newPhone();
  for (const [key, stored] of Object.entries(version1)) phone.disk.set(key, JSON.stringify(stored));
  phone.services.liveActivity.start({});
  phone.lock();
  jumpTo(at('07:30'));

  const { app, planner, countdown } = await launch(phone);

  const opened = {
    settings: app.settings.preferences.get(),
    places: app.places.list.get(),
    draft: planner.draft.get(),
    trip: countdown.trip.get(),
  };
  expect(JSON.parse(JSON.stringify(opened))).toEqual({
    settings: version1.settings.data,
    places: version1.places.data,
    draft: version1.draft.data,
    trip: version1.trip.data,
  });
});
