import { readFileSync } from 'node:fs';

import { LANGUAGES } from '@/core/i18n/languages';
import { nameProblem } from '@/features/places/domain/name';
import { liveActivityContent } from '@/features/trip/application/liveActivityContent';
import { countdownLayout } from '@/phone/countdownLayout';
import { at, tomorrowAt } from '@test/support/clock';
import { aTrip } from '@test/support/examples';
import {
  loadInWidgetRuntime,
  modifierOf,
  nodesOf,
  textsOf,
  timerOf,
} from '@test/support/widgetRuntime';
import { wordingIn } from '@test/support/wording';

const WITH_TIMER = ['banner', 'bannerSmall', 'compactTrailing', 'expandedBottom'];

const WARNED = { departAt: at('08:13'), warning: { reason: 'traffic', fromTravelSec: 1800 } };

let render;

beforeAll(() => {
  render = loadInWidgetRuntime(countdownLayout);
});

const draw = (changes = {}, isStale = false) =>
  render(liveActivityContent(aTrip(changes), wordingIn('en'), at('07:00')), {
    colorScheme: 'dark',
    isStale,
  });

describe('before zero', () => {
  test('the Lock Screen shows the destination, the departure, the drive and its age', () => {
    expect(textsOf(draw().banner)).toEqual([
      'Union Station',
      'Leave at',
      '08:20',
      '30 min drive · arrive by 09:00',
      'Checked 07:00',
    ]);
  });

  test.each(WITH_TIMER)('%s has a system timer that ends at the departure', (presentation) => {
    expect(timerOf(draw()[presentation]).props).toMatchObject({
      countsDown: true,
      timerInterval: { lower: at('07:00').getTime(), upper: at('08:20').getTime() },
    });
  });

  test('a warning says how much earlier', () => {
    expect(textsOf(draw(WARNED).banner)).toContain('7 min earlier');
  });

  test('a warning tints the Dynamic Island', () => {
    const { compactLeading, compactTrailing, minimal } = draw(WARNED);

    for (const view of [compactLeading, compactTrailing, minimal]) {
      expect(JSON.stringify(view)).toContain('#FFA79E');
    }
  });

  test('the minimal form is a ring that empties over the last hour', () => {
    expect(timerOf(draw().minimal)).toMatchObject({
      type: 'ProgressView',
      props: { timerInterval: { lower: at('07:20').getTime(), upper: at('08:20').getTime() } },
    });
  });

  test('the timer is given more room for hours', () => {
    const widthFor = (departAt) => modifierOf(timerOf(draw({ departAt }).banner), 'frame').width;

    expect([at('07:59'), at('08:20'), tomorrowAt('05:15')].map(widthFor).map(Math.round)).toEqual([
      105, 139, 163,
    ]);
  });

  test('a long name is kept to one line', () => {
    const destLabel = 'W'.repeat(40);
    const name = nodesOf(draw({ destLabel }).banner).find((node) => node.props.text === destLabel);

    expect(modifierOf(name, 'lineLimit')).toMatchObject({ limit: 1 });
  });

  test('VoiceOver can read the bar and the minimal view', () => {
    const { banner, minimal } = draw();
    const labels = [...nodesOf(banner), minimal].flatMap(
      (node) => modifierOf(node, 'accessibilityLabel')?.label ?? [],
    );

    expect(labels).toEqual(['Traffic now: flowing all the way.', 'Leave at 08:20']);
  });
});

describe.each([
  ['gone stale with the app suspended', () => draw({}, true)],
  ['told by the app', () => draw({ state: 'due' })],
])('at zero, %s,', (_how, drawAtZero) => {
  test.each(['banner', 'bannerSmall', 'expandedBottom'])(
    '%s shows the app’s name and "Leave now"',
    (presentation) => {
      expect(textsOf(drawAtZero()[presentation])).toEqual(
        expect.arrayContaining(['Go O’Clock', 'Leave now']),
      );
    },
  );

  test('the compact island says "Go"', () => {
    expect(textsOf(drawAtZero().compactTrailing)).toEqual(['Go']);
  });

  test('the Lock Screen turns yellow', () => {
    expect(modifierOf(drawAtZero().banner, 'activityBackgroundTint').color).toBe('#FFCB2E');
  });

  test('a system timer counts down the buffer', () => {
    expect(timerOf(drawAtZero().banner).props.timerInterval).toEqual({
      lower: at('08:20').getTime(),
      upper: at('08:30').getTime(),
    });
  });
});

test('at zero with no buffer, no timer is left', () => {
  expect(Object.values(draw({ bufferMin: 0 }, true)).filter(timerOf)).toEqual([]);
});

test('the mini bar has 20 segments, taller where traffic is worse', () => {
  const levels = ['unknown', 'amber', 'red', ...Array(17).fill('green')];
  const segments = nodesOf(draw({ levels }).banner).filter(
    ({ type }) => type === 'RoundedRectangleView',
  );

  expect(segments.map((segment) => modifierOf(segment, 'frame').height)).toEqual([
    3,
    9.75,
    13.5,
    ...Array(17).fill(6),
  ]);
});

test('the extension’s Swift knows every view and modifier that the layout uses', () => {
  const swift = [
    'expo-widgets/ios/Widgets/DynamicView.swift',
    'expo-widgets/ios/Widgets/WidgetModifiers.swift',
    '@expo/ui/ios/Modifiers/ViewModifierRegistry.swift',
  ]
    .map((file) => readFileSync(`node_modules/${file}`, 'utf8'))
    .join();
  const nodes = [draw(), draw(WARNED), draw({}, true)].flatMap(Object.values).flatMap(nodesOf);
  const names = nodes.flatMap(({ type, props }) => [
    type,
    ...(props.modifiers ?? []).map(({ $type }) => $type),
  ]);

  expect(names.filter((name) => !swift.includes(`"${name}"`))).toEqual([]);
});

test('the content fits 4 KB with the heaviest name allowed, in every language', () => {
  const destLabel = `東${'\u20D7'.repeat(15)}`.repeat(40);
  const trip = aTrip({
    ...WARNED,
    destLabel,
    arriveAt: tomorrowAt('19:59'),
    currentTravelSec: 40_000,
  });
  const bytesIn = (language) => {
    const props = JSON.stringify(
      liveActivityContent(trip, wordingIn(language, false), new Date('2027-01-06')),
    );
    return Buffer.byteLength(
      JSON.stringify({ name: 'Countdown', url: 'gooclock://countdown', props }),
    );
  };

  expect(nameProblem(destLabel)).toBeNull();
  expect(Math.max(...LANGUAGES.map(bytesIn))).toBeLessThan(4000);
});
