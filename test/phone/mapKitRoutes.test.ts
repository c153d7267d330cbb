import { createMapKitRoutes } from '@/phone/mapKitRoutes';
import { at } from '@test/support/clock';
import { HOME, WORK } from '@test/support/examples';

function routesAnswering(reply) {
  return createMapKitRoutes({ search: reply, reverse: reply, routes: reply, travelTime: reply });
}

const failingWith = (code) =>
  routesAnswering(() =>
    Promise.reject(Object.assign(new Error('Directions Not Available'), { code })),
  );
const travelTimeFrom = (routes) => routes.travelTime(HOME, WORK, { arriveAt: at('09:00') });

test('MapKit is given coordinates and a time, and no name', async () => {
  const native = jest.fn(async () => ({ expectedTravelSec: 1, distanceM: 1 }));

  await travelTimeFrom(routesAnswering(native));

  expect(native).toHaveBeenCalledWith({
    origin: { lat: 34.1, lon: -118.4 },
    destination: { lat: 34.15, lon: -118.14 },
    arriveAtMs: at('09:00').getTime(),
  });
});

test('times and distances become whole numbers', async () => {
  const routes = routesAnswering(async () => ({ expectedTravelSec: 1799.6, distanceM: 20_000.2 }));

  expect(await travelTimeFrom(routes)).toEqual({ expectedTravelSec: 1800, distanceM: 20_000 });
});

test.each([
  ['ERR_THROTTLED', 'rateLimited'],
  ['ERR_NO_DIRECTIONS', 'noRoute'],
  ['ERR_NO_PLACEMARK', 'noRoute'],
  ['ERR_MAP_SERVICE', 'unreachable'],
  [undefined, 'unexpected'],
])('the native code %s means %s, whatever its text says', async (nativeCode, code) => {
  await expect(travelTimeFrom(failingWith(nativeCode))).rejects.toMatchObject({ code });
});

test.each([NaN, Infinity, -1, '1800', undefined])(
  'a travel time of %s is an error',
  async (expectedTravelSec) => {
    const routes = routesAnswering(async () => ({ expectedTravelSec, distanceM: 1 }));

    await expect(travelTimeFrom(routes)).rejects.toMatchObject({ code: 'unexpected' });
  },
);

test.each([
  [[], 'noRoute'],
  [[{ expectedTravelSec: 1, distanceM: 1, polyline: [] }], 'unexpected'],
])('the routes %j are %s', async (answer, code) => {
  const routes = routesAnswering(async () => answer);

  await expect(routes.estimate(HOME, WORK, at('09:00'))).rejects.toMatchObject({ code });
});

test('"placemark not found" from a search is no results', async () => {
  expect(await failingWith('ERR_NO_PLACEMARK').search('Atlantis', null)).toEqual([]);
});

test('a place’s address becomes one line, and an empty time zone null', async () => {
  const place = { name: 'Pier', address: '1 Quay\nPoole', lat: 50, lon: -2, timeZone: '' };

  expect(await routesAnswering(async () => [place]).reverse(50, -2)).toEqual({
    ...place,
    address: '1 Quay, Poole',
    timeZone: null,
  });
});
