import { nextOccurrence } from '@/core/time';
import { baselineTime } from '@/features/traffic/domain/level';
import { canStart, planOf } from '@/features/trip/domain/plan';
import { wheelAt } from '@test/support/clock';
import { aDraft } from '@test/support/examples';

// A 30-minute drive with a 10-minute buffer. The instants follow tzdata 2025b.
// Name, zone, now, wheel, arrival, departure, whether it can start, and the 03:00 baseline.
// prettier-ignore
const CASES = [
  ['same morning', 'America/New_York', '2027-01-07T12:00Z', '09:00', '2027-01-07T14:00Z', '2027-01-07T13:20Z', true, '2027-01-08T08:00Z'],
  ['roll-over', 'America/New_York', '2027-01-07T14:01Z', '09:00', '2027-01-08T14:00Z', '2027-01-08T13:20Z', true, '2027-01-08T08:00Z'],
  ['current minute', 'America/New_York', '2027-01-07T14:00Z', '09:00', '2027-01-07T14:00Z', '2027-01-07T13:20Z', false, '2027-01-08T08:00Z'],
  ['midnight, new year', 'America/New_York', '2028-01-01T04:00Z', '00:00', '2028-01-01T05:00Z', '2028-01-01T04:20Z', true, '2028-01-01T08:00Z'],
  ['now = departAt', 'America/New_York', '2027-01-07T13:20Z', '09:00', '2027-01-07T14:00Z', '2027-01-07T13:20Z', false, '2027-01-08T08:00Z'],
  ['spring roll-over', 'America/New_York', '2027-03-14T03:00Z', '09:00', '2027-03-14T13:00Z', '2027-03-14T12:20Z', true, '2027-03-14T07:00Z'],
  ['skipped', 'America/New_York', '2027-03-14T03:00Z', '02:30', '2027-03-14T07:00Z', '2027-03-14T06:20Z', true, '2027-03-14T07:00Z'],
  ['drive spans gap', 'America/New_York', '2027-03-14T05:30Z', '03:15', '2027-03-14T07:15Z', '2027-03-14T06:35Z', true, '2027-03-15T07:00Z'],
  ['autumn roll-over', 'America/New_York', '2027-11-07T02:00Z', '09:00', '2027-11-07T14:00Z', '2027-11-07T13:20Z', true, '2027-11-07T08:00Z'],
  ['repeated, first', 'America/New_York', '2027-11-07T04:10Z', '01:30', '2027-11-07T05:30Z', '2027-11-07T04:50Z', true, '2027-11-08T08:00Z'],
  ['repeated, first passed', 'America/New_York', '2027-11-07T05:40Z', '01:30', '2027-11-07T06:30Z', '2027-11-07T05:50Z', true, '2027-11-08T08:00Z'],
  ['skipped', 'Europe/Berlin', '2027-03-27T21:00Z', '02:30', '2027-03-28T01:00Z', '2027-03-28T00:20Z', true, '2027-03-28T01:00Z'],
  ['departure in repeated hour', 'Europe/Berlin', '2027-10-30T20:00Z', '03:00', '2027-10-31T02:00Z', '2027-10-31T01:20Z', true, '2027-10-31T02:00Z'],
  ['03:00 skipped', 'Europe/Helsinki', '2027-03-27T10:00Z', '18:00', '2027-03-27T16:00Z', '2027-03-27T15:20Z', true, '2027-03-28T01:00Z'],
  ['03:00 repeated', 'Europe/Athens', '2027-10-30T09:00Z', '18:00', '2027-10-30T15:00Z', '2027-10-30T14:20Z', true, '2027-10-31T00:00Z'],
  ['+05:45, leave before midnight', 'Asia/Kathmandu', '2027-01-07T17:15Z', '00:15', '2027-01-07T18:30Z', '2027-01-07T17:50Z', true, '2027-01-07T21:15Z'],
] as const;

describe.each(CASES)(
  '%s in %s',
  (_name, zone, nowText, wheel, arrival, departure, starts, baseline) => {
    const now = new Date(nowText);
    const plan = () =>
      planOf(aDraft(new Date(arrival)), { fixStatus: 'found', defaultBufferMin: 10, now });

    beforeEach(() => globalThis.setTimeZone(zone));

    test('gives the arrival', () => {
      expect(nextOccurrence(wheelAt(wheel), now)).toEqual(new Date(arrival));
    });

    test('gives the departure', () => {
      expect(plan()).toMatchObject({ departAt: new Date(departure) });
    });

    test('starts only before the departure', () => {
      expect(canStart(plan())).toBe(starts);
    });

    test('gives the baseline time', () => {
      expect(baselineTime(now)).toEqual(new Date(baseline));
    });
  },
);
