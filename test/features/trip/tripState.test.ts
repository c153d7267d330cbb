import { tripAt } from '@/features/trip/domain/tripState';
import { at } from '@test/support/clock';
import { aTrip } from '@test/support/examples';

test.each([
  ['08:20', '08:19:59', 'active'],
  ['08:20', '08:20', 'due'],
  ['08:20', '08:49:59', 'due'],
  ['08:20', '08:50', 'departed'],
  ['08:20', '12:00', 'departed'],
  ['08:30', '09:00', 'departed'],
  ['08:45', '08:59:59', 'due'],
  ['08:45', '09:00', 'expired'],
  ['08:45', '12:00', 'expired'],
])('a trip leaving at %s for 09:00 is, at %s, %s', (departure, now, state) => {
  expect(tripAt(aTrip({ departAt: at(departure) }), at(now)).state).toBe(state);
});

test('the 30 minutes count from when the trip became due', () => {
  const trip = aTrip({ state: 'due', departAt: at('08:00'), dueAt: at('08:15') });

  expect(tripAt(trip, at('08:44')).state).toBe('due');
});

test('a due trip stays due when the clock is set back', () => {
  expect(tripAt(aTrip({ state: 'due', dueAt: at('08:20') }), at('07:00')).state).toBe('due');
});

test('a cancelled trip stays cancelled', () => {
  expect(tripAt(aTrip({ state: 'cancelled' }), at('08:30')).state).toBe('cancelled');
});
