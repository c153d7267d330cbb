import { levelOf } from '@/features/traffic/domain/level';
import { summarise } from '@/features/traffic/domain/summary';

const taking = (expectedTravelSec, distanceM = 1000) => ({ expectedTravelSec, distanceM });

test.each([
  [80, 100, 'green'],
  [114, 100, 'green'],
  [115, 100, 'amber'],
  [149, 100, 'amber'],
  [150, 100, 'red'],
  [5, 3, 'green'],
  [6, 3, 'red'],
  [60, 0, 'unknown'],
])('%i s now against %i s at night is %s', (current, baseline, level) => {
  expect(levelOf({ lengthM: 1000, current: taking(current), baseline: taking(baseline) })).toBe(
    level,
  );
});

test('a segment with no baseline is unknown', () => {
  expect(levelOf({ lengthM: 1000, current: taking(100), baseline: null })).toBe('unknown');
});

test.each([
  [1000, 1499, 'green'],
  [1000, 1500, 'unknown'],
  [100, 249, 'green'],
  [100, 250, 'unknown'],
])('a segment of %i m that the service drove in %i m is %s', (lengthM, drivenM, level) => {
  expect(levelOf({ lengthM, current: taking(100, drivenM), baseline: taking(100, lengthM) })).toBe(
    level,
  );
});

test.each([
  ['GGGGGGGGGGGGGGGGGGGG', 'flowing'],
  ['GGGGGGGGGG--GGGGGGGG', 'flowingWhereKnown'],
  ['--------------------', 'unknown'],
  ['GGGRR...............', 'loading'],
  ['GAAGGGGGGGGGGGGGGGGG', 'slow.nearStart'],
  ['GGGGAAAAGGGGGGGGGGGG', 'slow.beforeHalfway'],
  ['GGGGGGGGRRRRGGGGGGGG', 'congested.midway'],
  ['GGGGGAAGGGGARRRAG-GG', 'congested.pastHalfway'],
  ['GGGGGGGGGGGGGGGGGRRR', 'congested.nearEnd'],
  ['GRGGGGGGGGGGGGGGGGRG', 'congested.inPlaces'],
  ['AAAAAAAAAAAGGGGGGGGG', 'slow.mostly'],
])('%s is summed up as %s', (letters, summary) => {
  const statuses = { G: 'green', A: 'amber', R: 'red', '-': 'unknown', '.': 'loading' };

  expect(summarise([...letters].map((letter) => statuses[letter]))).toBe(summary);
});
