import { HOME_ZONE } from '@test/support/clock';
import { openApp, whileAway } from '@test/support/screens';

test.each([
  ['America/New_York', ['Reload']],
  [HOME_ZONE, []],
])('a return to the app in %s asks iOS for %j', async (zone, calls) => {
  const phone = await openApp();

  await whileAway(phone, () => globalThis.setTimeZone(zone));

  expect(phone.systemCalls).toEqual(calls);
});
