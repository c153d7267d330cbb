import { useEffect, useReducer } from 'react';

import { MINUTE_MS } from '@/core/time';

import type { Conditions } from '../standIns/conditions';
import type { StandInPhone } from '../standIns/phone';
import { LiveActivitySketch } from './LiveActivitySketch';

const REDRAW_MS = 250;

const SWITCHES: { label: string; on: Partial<Conditions>; off: Partial<Conditions> }[] = [
  { label: 'Offline', on: { mapFailure: 'unreachable' }, off: { mapFailure: null } },
  { label: 'Deny location', on: { location: 'denied' }, off: { location: 'granted' } },
  {
    label: 'Deny notifications',
    on: { notifications: 'denied' },
    off: { notifications: 'granted' },
  },
  {
    label: 'Deny Live Activities',
    on: { areActivitiesEnabled: false },
    off: { areActivitiesEnabled: true },
  },
  { label: '12-hour clock', on: { uses24HourClock: false }, off: { uses24HourClock: true } },
];

/** Moves `Date.now` itself, so that React Query's cache ages along with the app. */
function moveClock(minutes: number) {
  const before = Date.now;
  Date.now = () => before() + minutes * MINUTE_MS;
}

export function Panel({ phone }: { phone: StandInPhone }) {
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(redraw, REDRAW_MS);
    return () => clearInterval(timer);
  }, []);

  /** As on a phone, the world changes while the app is away, and then the driver comes back. */
  function whileAway(change: () => void) {
    phone.lock();
    change();
    phone.unlock();
  }

  const now = phone.services.clock.now();

  return (
    <aside>
      <h2>Stand-in phone, {now.toLocaleTimeString('en-GB')}</h2>
      <div className="buttons">
        {[1, 10, 60].map((minutes) => (
          <button key={minutes} onClick={() => whileAway(() => moveClock(minutes))}>
            +{minutes} min
          </button>
        ))}
        <button disabled={!phone.backgroundTask.isRegistered} onClick={phone.backgroundTask.run}>
          Re-check
        </button>
      </div>
      {SWITCHES.map(({ label, on, off }) => (
        <label key={label}>
          <input
            type="checkbox"
            onChange={({ target }) =>
              whileAway(() => Object.assign(phone.conditions, target.checked ? on : off))
            }
          />{' '}
          {label}
        </label>
      ))}

      <section aria-label="Live Activity">
        <h2>Live Activity content</h2>
        {phone.cards().map(({ id, content, showsLeaveNow }) => (
          <LiveActivitySketch key={id} content={content} isDue={showsLeaveNow} now={now} />
        ))}
      </section>

      <section aria-label="Notifications">
        <h2>Delivered notifications</h2>
        {phone.alerts.delivered().map(({ at, title, body }, index) => (
          <p key={index}>
            {at.toLocaleTimeString('en-GB')} <b>{title}</b>
            <br />
            {body}
          </p>
        ))}
      </section>

      <h2>Handed to iOS</h2>
      {phone.systemCalls.map((call, index) => (
        <p key={index}>{call}</p>
      ))}
    </aside>
  );
}
