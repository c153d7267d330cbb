import { notificationsFor } from '@/features/trip/domain/notifications';
import { at } from '@test/support/clock';
import { aTrip } from '@test/support/examples';

const SCHEDULED = { notifyAt: { departure: at('08:20'), headsUp: at('08:00') } };

// The trip leaves at 08:20. Description, its changes, now, then departure, heads-up and warning.
// prettier-ignore
test.each([
  ['a new trip', {}, '07:00', at('08:20'), at('08:00'), 'none'],
  ['a trip checked at 07:55', { lastCheckedAt: at('07:55') }, '07:55', at('08:20'), at('08:00'), 'none'],
  ['an app open at 07:55', { lastOpenAt: at('07:55') }, '07:55', at('08:20'), 'none', 'none'],
  ['a heads-up overtaken', { ...SCHEDULED, departAt: at('08:17') }, '07:58', at('08:17'), 'now', 'none'],
  ['a trip past its heads-up', SCHEDULED, '08:05', at('08:20'), 'delivered', 'none'],
  ['a new warning', { warning: { isSent: false } }, '07:00', at('08:20'), at('08:00'), 'now'],
  ['a warning already sent', { warning: { isSent: true } }, '07:00', at('08:20'), at('08:00'), 'delivered'],
  ['a due trip whose notification fired', SCHEDULED, '08:22', 'delivered', 'none', 'none'],
  ['a due trip that iOS never accepted', {}, '08:22', 'now', 'none', 'none'],
  ['a trip made due early', { ...SCHEDULED, state: 'due', dueAt: at('08:15') }, '08:15', 'now', 'none', 'none'],
  ['a trip that has run out', {}, '12:00', 'none', 'none', 'none'],
  ['a cancelled trip', { ...SCHEDULED, state: 'cancelled' }, '07:00', 'none', 'none', 'none'],
])('the notifications for %s', (_description, changes, now, departure, headsUp, warning) => {
  expect(notificationsFor(aTrip(changes), at(now))).toEqual({ departure, headsUp, warning });
});
