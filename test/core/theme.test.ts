import { hex as contrast } from 'wcag-contrast';

import { brand, palettes } from '@/core/theme/tokens';

const GROUNDS_FOR_TEXT = {
  text: ['page', 'card', 'fill', 'cautionTint'],
  secondary: ['page', 'card', 'fill'],
  action: ['page', 'card', 'fill', 'actionTint', 'cautionTint'],
  onAction: ['action'],
  caution: ['page', 'card', 'cautionTint'],
  danger: ['page', 'card', 'dangerTint'],
};

const pairs = (groundsByInk) =>
  Object.entries(groundsByInk).flatMap(([ink, grounds]) => grounds.map((ground) => [ink, ground]));

describe.each(Object.entries(palettes))('the %s palette meets WCAG AA', (_name, colors) => {
  test.each(pairs(GROUNDS_FOR_TEXT))('for %s on %s', (ink, ground) => {
    expect(contrast(colors[ink], colors[ground])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(Object.entries({ ...colors.traffic, outline: colors.outline }))(
    'for %s shapes',
    (_shape, color) => {
      expect(contrast(color, colors.page)).toBeGreaterThanOrEqual(3);
      expect(contrast(color, colors.card)).toBeGreaterThanOrEqual(3);
    },
  );
});

test.each(
  pairs({
    text: ['ground', 'raised', 'late'],
    warning: ['ground'],
    secondary: ['ground'],
    accent: ['ground'],
    onAccent: ['accent', 'accentRaised', 'warning'],
  }),
)('the brand’s %s on %s meets WCAG AA', (ink, ground) => {
  expect(contrast(brand[ink], brand[ground])).toBeGreaterThanOrEqual(4.5);
});
