import { createLiveActivity } from 'expo-widgets';

import { createCountdownActivity } from '@/phone/liveActivity';
import { at } from '@test/support/clock';

jest.mock('expo-widgets', () => ({ createLiveActivity: jest.fn() }));

const content = { departAtMs: at('08:20').getTime(), isDue: false };

function setUp() {
  const card = { getId: () => 'card', update: jest.fn(), end: jest.fn() };
  const factory = { start: jest.fn(() => card), getInstances: () => [card] };
  jest.mocked(createLiveActivity).mockReturnValue(factory);
  return { card, factory, activity: createCountdownActivity({}) };
}

test('a card starts with its link, and goes stale at the departure', () => {
  const { factory, activity } = setUp();

  activity.start(content);

  expect(factory.start).toHaveBeenCalledWith(content, 'gooclock://countdown', at('08:20'));
});

test('an update repeats the stale date', async () => {
  const { card, activity } = setUp();

  await activity.update('card', content);

  expect(card.update).toHaveBeenCalledWith(content, at('08:20'));
});

test('an ended card leaves the Lock Screen at once', async () => {
  const { card, activity } = setUp();

  await activity.end('card');

  expect(card.end).toHaveBeenCalledWith('immediate');
});
