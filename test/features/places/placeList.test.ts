import {
  recentSpots,
  withoutSaved,
  withRecent,
  withSaved,
} from '@/features/places/domain/placeList';
import { foundSpot, recognise } from '@/features/places/domain/spot';
import { aPlace, GYM, HOME, metresNorth, WORK } from '@test/support/examples';

const recent = (id, metres) => aPlace({ ...metresNorth(GYM, metres), id, kind: 'recent' });
const idsOf = (places) => places.map(({ id }) => id);

test.each([
  [49, ['new']],
  [51, ['new', 'old']],
])('a trip to %i m from a recent leaves the recents %j', (metres, ids) => {
  expect(idsOf(withRecent([recent('old', 0)], recent('new', metres)))).toEqual(ids);
});

test('the 21st recent pushes out the oldest, and no saved place', () => {
  const twenty = Array.from({ length: 20 }, (_, index) => recent(`r${index}`, 1000 * (index + 1)));

  const places = withRecent([HOME, ...twenty], recent('new', 0));

  expect(idsOf(places)).toEqual(['home', 'new', ...idsOf(twenty.slice(0, 19))]);
});

test('a second Home takes the first one’s place', () => {
  expect(idsOf(withSaved([HOME, WORK], aPlace({ id: 'flat', kind: 'home' })))).toEqual([
    'work',
    'flat',
  ]);
});

test.each([
  [49, 'home'],
  [51, 'found'],
])('a search result %i m from Home counts as %s', (metres, kind) => {
  expect(recognise(foundSpot(metresNorth(HOME, metres)), [HOME]).kind).toBe(kind);
});

test('a favourite next door to Home keeps its own name', () => {
  const neighbour = aPlace({ lat: HOME.lat, lon: HOME.lon });

  expect(recognise(neighbour, [HOME, neighbour])).toBe(neighbour);
});

test('recents on either side of Work show as Work, once', () => {
  const recents = [40, -40].map((metres) => ({
    ...metresNorth(WORK, metres),
    id: `r${metres}`,
    kind: 'recent',
  }));

  expect(recentSpots([WORK, ...recents])).toEqual([WORK]);
});

test('with Home and Work 40 m apart, a trip to Work shows as Work', () => {
  const work = { ...metresNorth(HOME, 40), id: 'work', kind: 'work' };

  expect(recentSpots([HOME, work, { ...work, id: 'recent', kind: 'recent' }])).toEqual([work]);
});

test('a recent follows its place through a move and a rename', () => {
  const pool = { ...metresNorth(GYM, 25_000), name: 'Pool' };

  expect(recentSpots(withSaved([GYM, recent('recent', 0)], pool))).toEqual([pool]);
});

test('a recent loses the name of a place that is deleted', () => {
  expect(withoutSaved([GYM, recent('recent', 0)], GYM)).toMatchObject([
    { name: '615 S Flower St' },
  ]);
});
